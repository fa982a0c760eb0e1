// An incoming call rings members' mobiles. Only a recorded key press makes it answered.
import { randomUUID } from "node:crypto";

import { formatClientName } from "@longlead/shared/format/names";

import { writePractice } from "../changes/service";
import { getConversationClient } from "../clients/queries";
import { findOrCreateSender } from "../clients/unknownClients";
import type { PracticeScope } from "../context";
import { listActiveMembers } from "../practices/memberQueries";
import { getPractice } from "../practices/queries";
import { parseRemoteNumber } from "../providers/telephony/statuses";
import type { ProviderAccount } from "../providers/telephony/types";
import { buildSay, HANGUP, renderKeyPrompt, renderResponse } from "../providers/telephony/voiceXml";
import { buildWebhookUrl } from "../providers/telephony/webhookUrl";
import type { CallEvent } from "../providers/telephony/wireSchemas";
import { closeCallLog, openCallLog } from "./callLog";
import type { CallStep } from "./callStep";
import { findIncomingCall, insertPickup, listPickups, markCallConnected } from "./queries";
import { offerVoicemail } from "./voicemail";

const MAX_RUNG_MOBILES = 10;
const MEMBER_RING_SECONDS = 20;

/** Rings everyone who takes calls, except mobiles that picked up in an earlier round. */
async function ringMembers(step: CallStep): Promise<string> {
  const { transaction, account, call, dialRound } = step;
  const earlierPickups = (await listPickups(transaction, call.id)).filter(
    (pickup) => pickup.dialRound < dialRound,
  );
  const members = (await listActiveMembers(transaction))
    .filter(
      (member) =>
        member.takesCalls &&
        member.mobileConfirmed &&
        !member.hasLapsed &&
        member.mobileE164 !== call.remoteE164,
    )
    .filter((member) => !earlierPickups.some((pickup) => pickup.memberId === member.id))
    .slice(0, MAX_RUNG_MOBILES);
  if (members.length === 0) return offerVoicemail(step);

  const practice = await getPractice(transaction);
  const practiceCallerId =
    (practice.callerValidated && practice.practiceNumberE164) || account.lineE164;
  const query = { call: call.id, round: String(dialRound) };
  return renderResponse({
    name: "Dial",
    attributes: {
      answerOnBridge: true,
      timeout: MEMBER_RING_SECONDS,
      callerId: call.remoteE164 ?? practiceCallerId,
      action: buildWebhookUrl(transaction, "incoming/result", query),
      method: "POST",
    },
    content: members.map((member) => ({
      name: "Number",
      attributes: {
        url: account.supportsWhisper
          ? buildWebhookUrl(transaction, "incoming/whisper", { ...query, member: member.id })
          : null,
      },
      content: member.mobileE164 ?? "",
    })),
  });
}

export function receiveCall(
  scope: PracticeScope,
  account: ProviderAccount,
  event: CallEvent,
): Promise<string> {
  return writePractice(scope, async (transaction) => {
    const existing = await findIncomingCall(transaction, event.providerCallId);
    const remoteE164 = parseRemoteNumber(event.from);
    const call =
      existing ??
      (await openCallLog(transaction, {
        id: randomUUID(),
        conversationId:
          remoteE164 && (await findOrCreateSender(transaction, remoteE164)).conversationId,
        memberId: null,
        direction: "in",
        route: "provider",
        remoteE164,
        callerIdShown: "practice",
        callerIdE164: null,
        providerCallId: event.providerCallId,
      }));
    return ringMembers({ transaction, account, call, event, memberId: undefined, dialRound: 1 });
  });
}

/** The client's name is withheld until the key press, so that no personal voicemail records it. */
export async function playWhisper({
  transaction,
  call,
  memberId,
  dialRound,
}: CallStep): Promise<string> {
  if (!memberId || call.outcome) return renderResponse(HANGUP);
  await insertPickup(transaction, call.id, memberId, dialRound);
  const { name } = await getPractice(transaction);
  return renderKeyPrompt(
    `Call for ${name}. Press 1 to answer.`,
    buildWebhookUrl(transaction, "incoming/accept", { call: call.id, member: memberId }),
  );
}

export async function acceptCall({
  transaction,
  call,
  event,
  memberId,
}: CallStep): Promise<string> {
  const hasPickedUp = (await listPickups(transaction, call.id)).some(
    (pickup) => pickup.memberId === memberId,
  );
  if (!memberId || !hasPickedUp || !event.isAccepted) return renderResponse(HANGUP);
  const isConnected =
    (await markCallConnected(transaction, call.id, memberId)) || call.memberId === memberId;
  if (!isConnected) return renderResponse(HANGUP);

  const client = call.conversationId
    ? await getConversationClient(transaction, call.conversationId)
    : null;
  return renderResponse(
    buildSay(
      `Connecting ${client && !client.isUnknown ? formatClientName(client) : "an unknown caller"}.`,
    ),
  );
}

export async function recordRingResult(step: CallStep): Promise<string> {
  const { transaction, account, call, event, dialRound } = step;
  const pickups = await listPickups(transaction, call.id);
  // A repeated callback of an earlier round must not end the call that a later round connected.
  if (pickups.some((pickup) => pickup.memberId === call.memberId && pickup.dialRound > dialRound))
    return renderResponse();
  // Without a whisper there is no key press, so a member cannot be told from their voicemail.
  const isUnverifiedPickup = !account.supportsWhisper && event.dialedLeg.outcome === "completed";
  const hasCallerHungUp = event.leg.outcome !== null;

  if (call.connectedAt || isUnverifiedPickup || hasCallerHungUp) {
    const missedOutcome = isUnverifiedPickup ? "unverified" : "no_answer";
    await closeCallLog(transaction, call, {
      outcome: call.connectedAt ? "completed" : missedOutcome,
      durationSec: event.dialedLeg.durationSec,
      isFinal: true,
    });
    return renderResponse(HANGUP);
  }
  // Any pick-up cancels the other legs, so those members have not had their chance to answer.
  const hadPickup = pickups.some((pickup) => pickup.dialRound === dialRound);
  return hadPickup ? ringMembers({ ...step, dialRound: dialRound + 1 }) : offerVoicemail(step);
}
