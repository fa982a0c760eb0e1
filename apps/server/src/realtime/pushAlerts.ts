import { listStaffAlerts } from "@longlead/shared/rules/alerts";
import type { ChangeSet } from "@longlead/shared/schemas/changes";

import { listPushTokens } from "../auth/queries";
import type { Context } from "../context";

export async function pushStaffAlerts(
  { db, clock, push }: Context,
  practiceId: string,
  changes: ChangeSet,
): Promise<void> {
  if (!push) return;
  for (const alert of listStaffAlerts(changes)) {
    await push.notifyStaff(await listPushTokens({ db, practiceId }, clock.getDate()), {
      ...alert,
      practiceId,
    });
  }
}
