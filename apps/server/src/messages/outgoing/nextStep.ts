import { HOUR_MS, MINUTE_MS } from "@longlead/shared/durations";
import { resolveTextIdentity } from "@longlead/shared/rules/identity";
import type { FailureReason } from "@longlead/shared/schemas/messages";
import { addMilliseconds } from "date-fns/addMilliseconds";

import { getConversationClient } from "../../clients/queries";
import type { Transaction } from "../../context";
import { getPractice } from "../../practices/queries";
import { PROVIDER_TIMEOUT_MS } from "../../providers/telephony/types";
import { getMessage } from "../queries";
import {
  type Attempt,
  findOldestQueuedText,
  getAttempt,
  getOutgoingText,
  insertAttempt,
  type OutgoingText,
  setAttemptCheck,
} from "./queries";
import { changeMessageStatus, scheduleDispatch } from "./status";

/** How long one worker owns a step. If it crashes, another takes over after this time. */
const LEASE_MS = PROVIDER_TIMEOUT_MS + 1500;
const MAX_OUTAGE_MS = HOUR_MS;
const MAX_LOOKUP_MS = 2 * MINUTE_MS;

export interface DispatchStep {
  action: "send" | "look_up";
  text: OutgoingText;
  attempt: Attempt;
}

async function failText(
  transaction: Transaction,
  text: OutgoingText,
  failureReason: FailureReason,
): Promise<null> {
  await changeMessageStatus(transaction, await getMessage(transaction, text.id), {
    status: "failed",
    failureReason,
  });
  return null;
}

/** Consent and identity are checked again, because either can change while a text waits. */
async function beginAttempt(
  transaction: Transaction,
  text: OutgoingText,
  firstStartedAt: Date,
): Promise<DispatchStep | null> {
  const client = await getConversationClient(transaction, text.conversationId);
  const { fromE164 } = resolveTextIdentity(await getPractice(transaction));
  if (client.deletedAt) return failText(transaction, text, "client_deleted");
  if (client.optOutKeyword) return failText(transaction, text, "opted_out");
  if (!fromE164 || fromE164 !== text.fromE164)
    return failText(transaction, text, "identity_changed");
  if (transaction.now > addMilliseconds(firstStartedAt, MAX_OUTAGE_MS))
    return failText(transaction, text, "provider_unavailable");

  const nextCheckAt = addMilliseconds(transaction.now, LEASE_MS);
  const attempt = await insertAttempt(transaction, {
    messageId: text.id,
    fromE164,
    toE164: client.mobileE164,
    firstStartedAt,
    nextCheckAt,
  });
  await scheduleDispatch(transaction, text.conversationId, nextCheckAt);
  return { action: "send", text, attempt };
}

/** Decides what to do for a conversation's oldest queued text, and leases that step to the caller. */
export async function claimNextStep(
  transaction: Transaction,
  conversationId: string,
): Promise<DispatchStep | null> {
  const head = await findOldestQueuedText(transaction, conversationId);
  if (!head) return null;
  const text = await getOutgoingText(transaction, head.id);
  if (!text.currentAttemptId) return beginAttempt(transaction, text, transaction.now);

  const attempt = await getAttempt(transaction, text.currentAttemptId);
  if (attempt.nextCheckAt > transaction.now) {
    await scheduleDispatch(transaction, conversationId, attempt.nextCheckAt);
    return null;
  }
  if (attempt.isUnsent) return beginAttempt(transaction, text, attempt.firstStartedAt);

  const nextCheckAt = addMilliseconds(transaction.now, LEASE_MS);
  await setAttemptCheck(transaction, attempt.id, { nextCheckAt, isUnsent: false });
  await scheduleDispatch(transaction, conversationId, nextCheckAt);
  return { action: "look_up", text, attempt };
}

export function hasLookupExpired(attempt: Attempt, now: Date): boolean {
  return now > addMilliseconds(attempt.startedAt, MAX_LOOKUP_MS);
}
