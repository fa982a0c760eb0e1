import { SECOND_MS } from "@longlead/shared/durations";
import type { FailureReason } from "@longlead/shared/schemas/messages";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { subSeconds } from "date-fns/subSeconds";

import { writePractice } from "../../changes/service";
import type { PracticeScope } from "../../context";
import type { JobInput } from "../../jobs/queue";
import { buildProviderMediaUrl } from "../../media/service";
import { connectProvider } from "../../practices/providerAccounts";
import { toFailureReason } from "../../providers/telephony/statuses";
import { type Telephony, TelephonyError } from "../../providers/telephony/types";
import { buildWebhookUrl } from "../../providers/telephony/webhookUrl";
import { getMessage } from "../queries";
import { claimNextStep, type DispatchStep, hasLookupExpired } from "./nextStep";
import { listKnownProviderIds, setAttemptCheck } from "./queries";
import { applyReceipt } from "./receipts";
import { changeMessageStatus, scheduleDispatch } from "./status";

const RECHECK_DELAY_MS = 2 * SECOND_MS;
/** After a timeout the provider may still be processing the request, so the wait is longer. */
const TIMEOUT_RECHECK_DELAY_MS = 20 * SECOND_MS;
/** A text may be missing from the provider's list for this long after it was accepted. */
const LIST_LAG_MS = 9 * SECOND_MS;
const MAX_CLOCK_SKEW_SECONDS = 60;

function postponeStep(
  scope: PracticeScope,
  { text, attempt }: DispatchStep,
  delayMs: number,
  isUnsent: boolean,
): Promise<void> {
  return writePractice(scope, async (transaction) => {
    await setAttemptCheck(transaction, attempt.id, {
      nextCheckAt: addMilliseconds(transaction.now, delayMs),
      isUnsent,
    });
    await scheduleDispatch(transaction, text.conversationId);
  });
}

/** A callback that arrived in the meantime takes precedence. */
function markUnconfirmed(scope: PracticeScope, { text }: DispatchStep): Promise<void> {
  return writePractice(scope, async (transaction) => {
    const message = await getMessage(transaction, text.id);
    if (message.status === "queued")
      await changeMessageStatus(transaction, message, {
        status: "failed",
        failureReason: "unconfirmed",
      });
  });
}

function getRejectionReason({ httpStatus, providerCode }: TelephonyError): FailureReason {
  return httpStatus === 401 || httpStatus === 404
    ? "account_problem"
    : toFailureReason(providerCode);
}

async function sendAttempt(
  scope: PracticeScope,
  telephony: Telephony,
  step: DispatchStep,
): Promise<void> {
  const { text, attempt } = step;
  try {
    const accepted = await telephony.sendText({
      from: attempt.fromE164,
      to: attempt.toE164,
      body: text.body,
      mediaUrl: text.mediaId ? buildProviderMediaUrl(scope, text.mediaId) : undefined,
      callbackUrl: buildWebhookUrl(scope, "message-status", { attempt: attempt.id }),
    });
    await applyReceipt(scope, attempt.id, accepted);
  } catch (error) {
    if (!(error instanceof TelephonyError)) throw error;
    scope.logger.warn({ error, attemptId: attempt.id }, "text attempt failed");
    if (error.kind === "rejected") {
      await applyReceipt(scope, attempt.id, {
        providerId: null,
        receipt: { status: "failed", failureReason: getRejectionReason(error) },
      });
    } else {
      await postponeStep(
        scope,
        step,
        error.kind === "timed_out" ? TIMEOUT_RECHECK_DELAY_MS : RECHECK_DELAY_MS,
        error.kind === "not_sent",
      );
    }
  }
}

/** A text is sent again only when the provider's list proves that the attempt did not go. */
async function lookUpAttempt(
  scope: PracticeScope,
  telephony: Telephony,
  step: DispatchStep,
): Promise<void> {
  const { text, attempt } = step;
  const remainingLagMs = Math.max(
    0,
    attempt.startedAt.getTime() + LIST_LAG_MS - scope.clock.getDate().getTime(),
  );
  try {
    const since = subSeconds(attempt.startedAt, MAX_CLOCK_SKEW_SECONDS);
    const { texts, isComplete } = await telephony.listTexts({
      from: attempt.fromE164,
      to: attempt.toE164,
      since,
    });
    const knownIds = await listKnownProviderIds(
      scope,
      texts.map(({ providerId }) => providerId),
    );
    const candidates = texts.filter(({ providerId }) => !knownIds.includes(providerId));
    const match = candidates.find(({ body }) => body.trim() === text.body.trim());

    if (match) await applyReceipt(scope, attempt.id, match);
    else if (isComplete && candidates.length === 0)
      await postponeStep(scope, step, remainingLagMs, remainingLagMs === 0);
    // A provider may rewrite a body, so an unexplained text to this client could be ours.
    else await markUnconfirmed(scope, step);
  } catch (error) {
    if (!(error instanceof TelephonyError)) throw error;
    if (error.kind === "rejected" || hasLookupExpired(attempt, scope.clock.getDate()))
      await markUnconfirmed(scope, step);
    else await postponeStep(scope, step, RECHECK_DELAY_MS, false);
  }
}

/** Advances a conversation's oldest queued text by one step, so texts leave in order. */
export async function dispatchText(
  scope: PracticeScope,
  { conversationId }: JobInput<"dispatchText">,
): Promise<void> {
  const { telephony } = await connectProvider(scope);
  const step = await writePractice(scope, (transaction) =>
    claimNextStep(transaction, conversationId),
  );
  if (step?.action === "send") await sendAttempt(scope, telephony, step);
  if (step?.action === "look_up") await lookUpAttempt(scope, telephony, step);
}
