import { callPractice } from "@longlead/dev/standIns/telephony/calls";
import { applyPhoneAction, isOver, type PhoneAction } from "@longlead/dev/standIns/telephony/legs";
import type { Leg, MediaPart } from "@longlead/dev/standIns/telephony/state";
import { sendTextToPractice } from "@longlead/dev/standIns/telephony/texts";

import type { TestPractice } from "./actors";
import type { Stack } from "./stack";
import { waitUntil } from "./wait";

/** Operates one handset of the stand-in provider. Each action waits until it is possible. */
export function getPhone(stack: Stack, { mobileE164 }: { mobileE164: string }) {
  const { state } = stack.telephony;
  const listTexts = () => state.texts.filter((text) => text.to === mobileE164);
  const listLegs = () => state.legs.filter((leg) => leg.phone === mobileE164);

  async function performAction(action: PhoneAction, isReady: (leg: Leg) => boolean): Promise<Leg> {
    const leg = await waitUntil(() => listLegs().findLast(isReady));
    applyPhoneAction(state, leg, action);
    return leg;
  }

  const isRinging = (leg: Leg) => leg.status === "ringing";
  return {
    listTexts,
    listLegs,
    waitForText: (pattern = /(?:)/) =>
      waitUntil(() =>
        listTexts().findLast((text) => text.status === "delivered" && pattern.test(text.body)),
      ),
    sendText: (practice: TestPractice, body: string, media?: MediaPart[]) =>
      sendTextToPractice(state, { from: mobileE164, to: practice.lineE164, body, media }),
    callPractice: (practice: TestPractice, isWithheld = false) =>
      callPractice(state, { from: mobileE164, to: practice.lineE164, isWithheld }),
    answerCall: () => performAction("answer", isRinging),
    divertToVoicemail: () => performAction("send_to_voicemail", isRinging),
    leaveVoicemail: () => performAction("leave_voicemail", (leg) => leg.prompt === "recording"),
    endCall: () => performAction("hang_up", (leg) => !isOver(leg)),
    async acceptCall() {
      await performAction("answer", isRinging);
      return performAction("press_1", (leg) => leg.prompt === "key");
    },
  };
}

export function extractLinkCode(inviteText: string): string {
  return /code (\w{8})/.exec(inviteText)![1]!;
}
