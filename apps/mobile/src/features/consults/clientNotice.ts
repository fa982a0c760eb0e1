import { resolveMessageRoute } from "@longlead/shared/rules/identity";
import type { Client } from "@longlead/shared/schemas/clients";
import type { Practice } from "@longlead/shared/schemas/practices";

import { describeRoute } from "@/features/thread/routeLabels";
import { t } from "@/i18n";

/** Says how the server will tell the client about a booking, and from which number. */
export function describeClientNotice(client: Client, practice: Practice): string {
  const name = client.firstName;
  if (client.companionLinked) return t("schedule.noticeByApp", { name });
  if (client.optOutKeyword) return t("schedule.noticeImpossible", { name });
  return t("schedule.noticeByText", {
    name,
    route: describeRoute(resolveMessageRoute(practice, client, "sms"), practice).label,
  });
}
