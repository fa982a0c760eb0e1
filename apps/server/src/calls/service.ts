import { createError, createFieldError } from "@longlead/shared/api/errors";
import { resolveCallIdentity } from "@longlead/shared/rules/identity";
import type { Call, CallInput, DeviceCallResult } from "@longlead/shared/schemas/calls";
import type { Member } from "@longlead/shared/schemas/practices";

import { writePractice } from "../changes/service";
import { getClient, listClientsByMobile } from "../clients/queries";
import type { PracticeScope, Transaction } from "../context";
import { connectProvider } from "../practices/providerAccounts";
import { getPractice } from "../practices/queries";
import { toCallOutcome } from "../providers/telephony/statuses";
import { TelephonyError } from "../providers/telephony/types";
import { buildWebhookUrl } from "../providers/telephony/webhookUrl";
import { closeCallLog, estimateResult, openCallLog } from "./callLog";
import { parseDialableNumber } from "./guards";
import { findCall, getCall, setCallNote, setProviderCallId } from "./queries";

/** Runs `change` on a call under the practice's lock, and returns the updated call. */
function changeCall(
  scope: PracticeScope,
  callId: string,
  change: (transaction: Transaction, call: Call) => Promise<unknown>,
): Promise<Call> {
  return writePractice(scope, async (transaction) => {
    await change(transaction, await getCall(transaction, callId));
    return getCall(transaction, callId);
  });
}

async function logOutgoingCall(
  transaction: Transaction,
  member: Member,
  input: CallInput,
): Promise<Call> {
  const typedNumber = input.clientId
    ? (await getClient(transaction, input.clientId)).mobileE164
    : input.to;
  if (!typedNumber) throw createFieldError("to", "Enter a number to call.");
  const identity = resolveCallIdentity(await getPractice(transaction), member, input.fromDevice);
  const usesProvider = identity.route === "provider";
  const remoteE164 = await parseDialableNumber(transaction, typedNumber, {
    field: "to",
    usesProvider,
  });
  if (input.callerIdShown && input.callerIdShown !== identity.callerIdShown)
    throw createError("identity_changed");
  if (usesProvider && !member.mobileConfirmed) throw createError("mobile_required");

  const [client] = await listClientsByMobile(transaction, [remoteE164]);
  return openCallLog(transaction, {
    ...identity,
    id: input.id,
    conversationId: client?.conversationId ?? null,
    memberId: member.id,
    direction: "out",
    remoteE164,
    providerCallId: null,
  });
}

/** Never repeated: after an uncertain failure, the callbacks or the reconciliation job decide. */
async function ringMember(scope: PracticeScope, call: Call, mobileE164: string): Promise<Call> {
  const { account, telephony } = await connectProvider(scope);
  try {
    const providerCallId = await telephony.createCall({
      from: account.lineE164,
      to: mobileE164,
      answerUrl: buildWebhookUrl(scope, "bridge/answer", { call: call.id }),
      callbackUrl: buildWebhookUrl(scope, "bridge/member-status", { call: call.id }),
    });
    return await changeCall(scope, call.id, (transaction) =>
      setProviderCallId(transaction, call.id, providerCallId),
    );
  } catch (error) {
    if (!(error instanceof TelephonyError)) throw error;
    scope.logger.warn({ error, callId: call.id }, "call request failed");
    if (error.kind === "interrupted" || error.kind === "timed_out") return getCall(scope, call.id);
    const outcome = toCallOutcome("failed", error.providerCode) ?? "failed";
    return changeCall(scope, call.id, (transaction) =>
      closeCallLog(transaction, call, { outcome, durationSec: 0, isFinal: true }),
    );
  }
}

export async function placeCall(
  scope: PracticeScope,
  member: Member,
  input: CallInput,
): Promise<Call> {
  await scope.rateLimiter.consumePoint("callsPerMember", member.id);
  const { call, isNew } = await writePractice(scope, async (transaction) => {
    const existing = await findCall(transaction, input.id);
    if (existing && existing.memberId !== member.id) throw createError("id_conflict");
    return {
      call: existing ?? (await logOutgoingCall(transaction, member, input)),
      isNew: !existing,
    };
  });
  return isNew && call.route === "provider" && member.mobileE164
    ? ringMember(scope, call, member.mobileE164)
    : call;
}

export async function hangUpCall(
  scope: PracticeScope,
  memberId: string,
  callId: string,
): Promise<Call> {
  const call = await getCall(scope, callId);
  if (call.memberId !== memberId) throw createError("author_required");
  if (call.route === "device")
    throw createError("wrong_state", { message: "End this call on your phone." });
  if (call.outcome) return call;

  if (call.providerCallId) {
    const { telephony } = await connectProvider(scope);
    await telephony
      .hangUpCall(call.providerCallId, call.direction === "out" && !call.dialedAt)
      .catch(() => Promise.reject(createError("provider_unavailable")));
  }
  return changeCall(scope, callId, (transaction, current) => {
    const result = current.connectedAt
      ? estimateResult(current, transaction.now)
      : ({ outcome: "cancelled", durationSec: 0 } as const);
    return closeCallLog(transaction, current, { ...result, isFinal: false });
  });
}

export function reportDeviceCall(
  scope: PracticeScope,
  memberId: string,
  callId: string,
  result: DeviceCallResult,
): Promise<Call> {
  return changeCall(scope, callId, (transaction, call) => {
    if (call.memberId !== memberId) throw createError("author_required");
    if (call.route !== "device")
      throw createError("wrong_state", { message: "The provider reports how this call went." });
    return closeCallLog(transaction, call, { ...result, isFinal: true });
  });
}

export function saveCallNote(scope: PracticeScope, callId: string, note: string): Promise<Call> {
  return changeCall(scope, callId, (transaction) => setCallNote(transaction, callId, note));
}
