// An outgoing call rings the member's mobile first, and dials the client once they press 1.
import type { CallLeg } from "../providers/telephony/types";
import {
  HANGUP,
  renderKeyPrompt,
  renderResponse,
  type VoiceVerb,
} from "../providers/telephony/voiceXml";
import { buildWebhookUrl } from "../providers/telephony/webhookUrl";
import { closeCallLog, estimateResult } from "./callLog";
import type { CallStep } from "./callStep";
import { markCallConnected, markCallDialed, setProviderCallId } from "./queries";

const CLIENT_RING_SECONDS = 40;

export async function promptMember({ transaction, call, event }: CallStep): Promise<string> {
  await setProviderCallId(transaction, call.id, event.providerCallId);
  if (call.outcome) return renderResponse(HANGUP);
  return renderKeyPrompt(
    "Press 1 to call your client.",
    buildWebhookUrl(transaction, "bridge/connect", { call: call.id }),
  );
}

export async function dialClient({ transaction, call, event }: CallStep): Promise<string> {
  if (!event.isAccepted || call.outcome || !call.remoteE164) return renderResponse(HANGUP);
  await markCallDialed(transaction, call.id);
  const clientLeg: VoiceVerb = {
    name: "Number",
    attributes: {
      statusCallback: buildWebhookUrl(transaction, "bridge/client-status", { call: call.id }),
      statusCallbackEvent: "answered completed",
    },
    content: call.remoteE164,
  };
  return renderResponse({
    name: "Dial",
    attributes: {
      callerId: call.callerIdE164,
      timeout: CLIENT_RING_SECONDS,
      action: buildWebhookUrl(transaction, "bridge/result", { call: call.id }),
      method: "POST",
    },
    content: [clientLeg],
  });
}

/** The member's leg says only that the call is over: its `completed` is not the client's answer. */
export async function recordMemberStatus({ transaction, call, event }: CallStep): Promise<string> {
  await setProviderCallId(transaction, call.id, event.providerCallId);
  if (event.leg.outcome && !call.outcome) {
    const hasFailedEarly =
      !call.dialedAt &&
      (event.leg.outcome === "failed" || event.leg.outcome === "caller_id_refused");
    const result = hasFailedEarly
      ? { outcome: event.leg.outcome, durationSec: 0 }
      : estimateResult(call, transaction.now);
    await closeCallLog(transaction, call, { ...result, isFinal: false });
  }
  return renderResponse();
}

async function applyClientLeg(
  { transaction, call }: CallStep,
  { outcome, durationSec }: CallLeg,
  isFinal: boolean,
): Promise<void> {
  if (!outcome) return;
  // Only some callbacks carry the error code that explains a failure.
  const isExplainedFailure = outcome === "failed" && call.outcome === "caller_id_refused";
  await closeCallLog(transaction, call, {
    outcome: isExplainedFailure ? "caller_id_refused" : outcome,
    durationSec,
    isFinal,
  });
}

export async function recordClientStatus(step: CallStep): Promise<string> {
  if (step.event.isInProgress)
    await markCallConnected(step.transaction, step.call.id, step.call.memberId);
  await applyClientLeg(step, step.event.leg, false);
  return renderResponse();
}

export async function recordDialResult(step: CallStep): Promise<string> {
  await applyClientLeg(step, step.event.dialedLeg, step.event.dialedLeg.outcome !== "failed");
  return renderResponse(HANGUP);
}
