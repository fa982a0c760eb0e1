import type { Call } from "@longlead/shared/schemas/calls";
import { addHours } from "date-fns/addHours";
import { addSeconds } from "date-fns/addSeconds";
import { differenceInSeconds } from "date-fns/differenceInSeconds";

import { getConversationClient } from "../clients/queries";
import type { Transaction, WriteScope } from "../context";
import { recordActivity } from "../conversations/queries";
import { enqueueJob } from "../jobs/queue";
import { replyAfterHours } from "../messages/afterHours";
import { type CallResult, getCall, insertCall, type NewCall, setCallResult } from "./queries";

const POLL_INTERVAL_SECONDS = 20;
export const MAX_CALL_HOURS = 4;

export function scheduleReconciliation(
  scope: WriteScope,
  { id, route }: Pick<Call, "id" | "route">,
): Promise<void> {
  const runAt =
    route === "provider"
      ? addSeconds(scope.now, POLL_INTERVAL_SECONDS)
      : addHours(scope.now, MAX_CALL_HOURS);
  return enqueueJob(scope, "reconcileCall", { callId: id }, { key: id, runAt });
}

export async function openCallLog(transaction: Transaction, call: NewCall): Promise<Call> {
  const createdAt = call.conversationId
    ? await recordActivity(transaction, call.conversationId, {
        preview: { kind: "call", memberId: call.memberId },
        effect: "neutral",
      })
    : transaction.now;
  await insertCall(transaction, call, createdAt);
  await scheduleReconciliation(transaction, call);
  return getCall(transaction, call.id);
}

/** Does nothing once a final result is stored, so repeated callbacks are harmless. */
export async function closeCallLog(
  transaction: Transaction,
  call: Call,
  result: CallResult,
): Promise<void> {
  const isAnswered = result.outcome === "completed";
  const durationSec = isAnswered ? result.durationSec : 0;
  const isStored = await setCallResult(transaction, call.id, { ...result, durationSec });
  if (!isStored || !call.conversationId || call.outcome === result.outcome) return;

  if (isAnswered) {
    await recordActivity(transaction, call.conversationId, {
      preview: { kind: "call", memberId: call.memberId },
      effect: "reply",
    });
  } else if (call.direction === "in") {
    await recordActivity(transaction, call.conversationId, {
      preview: { kind: "missed_call" },
      effect: "incoming",
      unreadAt: call.createdAt,
    });
    await replyAfterHours(
      transaction,
      await getConversationClient(transaction, call.conversationId),
      "sms",
    );
  }
}

/** The best result that our own records support, for a call that is known to be over. */
export function estimateResult(call: Call, now: Date): Omit<CallResult, "isFinal"> {
  if (call.outcome) return { outcome: call.outcome, durationSec: call.durationSec };
  if (call.connectedAt)
    return {
      outcome: "completed",
      durationSec: Math.max(0, differenceInSeconds(now, call.connectedAt)),
    };
  return {
    outcome: call.direction === "in" || call.dialedAt ? "no_answer" : "member_no_answer",
    durationSec: 0,
  };
}
