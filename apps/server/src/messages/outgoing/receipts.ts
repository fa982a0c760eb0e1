import { isForwardReceipt, type Receipt } from "@longlead/shared/rules/messageState";
import { addMinutes } from "date-fns/addMinutes";

import { writePractice } from "../../changes/service";
import { listClientsByMobile, saveTextConsent, touchClient } from "../../clients/queries";
import type { PracticeScope, Transaction, WriteScope } from "../../context";
import { enqueueJob, type JobInput } from "../../jobs/queue";
import { connectProvider } from "../../practices/providerAccounts";
import { getMessage } from "../queries";
import { getAttempt, setAttemptProviderId } from "./queries";
import { changeMessageStatus } from "./status";

/** Receipts get lost, so a text that stays `sent` is looked up after each of these delays. */
const POLL_DELAYS_MINUTES = [1, 10, 60, 360];
const ACCEPTED: Receipt = { status: "sent", failureReason: null };

async function schedulePoll(
  scope: WriteScope,
  attemptId: string,
  pollIndex: number,
): Promise<void> {
  const delayMinutes = POLL_DELAYS_MINUTES[pollIndex];
  if (delayMinutes === undefined) return;
  await enqueueJob(
    scope,
    "pollTextStatus",
    { attemptId, pollIndex },
    { key: attemptId, runAt: addMinutes(scope.now, delayMinutes), maxAttempts: 8 },
  );
}

/** The provider keeps its own opt-out list, which may know of a STOP that never reached us. */
async function recordProviderOptOut(
  transaction: Transaction,
  mobileE164: string,
  attemptedAt: Date,
): Promise<void> {
  await saveTextConsent(transaction, mobileE164, "STOP", attemptedAt);
  for (const client of await listClientsByMobile(transaction, [mobileE164]))
    await touchClient(transaction, client.id);
}

/** Applies what the provider reported about one attempt. Reports may repeat or arrive in any order. */
export function applyReceipt(
  scope: PracticeScope,
  attemptId: string,
  report: { providerId: string | null; receipt: Receipt | null },
): Promise<void> {
  return writePractice(scope, async (transaction) => {
    const attempt = await getAttempt(transaction, attemptId);
    if (report.providerId && !attempt.providerId) {
      await setAttemptProviderId(transaction, attemptId, report.providerId);
      await schedulePoll(transaction, attemptId, 0);
    }
    // An unknown status still proves that the provider has the text.
    const receipt = report.receipt ?? ACCEPTED;
    const message = await getMessage(transaction, attempt.messageId);
    if (!attempt.isCurrent || !isForwardReceipt(message, receipt)) return;

    await changeMessageStatus(transaction, message, receipt, report.providerId);
    if (receipt.failureReason === "opted_out")
      await recordProviderOptOut(transaction, attempt.toE164, attempt.startedAt);
  });
}

export async function pollTextStatus(
  scope: PracticeScope,
  { attemptId, pollIndex }: JobInput<"pollTextStatus">,
): Promise<void> {
  const attempt = await getAttempt(scope, attemptId);
  if (
    !attempt.isCurrent ||
    !attempt.providerId ||
    (await getMessage(scope, attempt.messageId)).status !== "sent"
  )
    return;
  const { telephony } = await connectProvider(scope);
  await applyReceipt(scope, attemptId, await telephony.getText(attempt.providerId));
  await schedulePoll({ ...scope, now: scope.clock.getDate() }, attemptId, pollIndex + 1);
}
