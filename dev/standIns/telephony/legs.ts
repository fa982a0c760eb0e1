import { once } from "node:events";

import { createSid, type Leg, type LegStatus, type TelephonyState } from "./state";

export type PhoneAction =
  "answer" | "send_to_voicemail" | "press_1" | "leave_voicemail" | "hang_up";

export function isOver(leg: Leg): boolean {
  return leg.status !== "ringing" && leg.status !== "in-progress";
}

export function addLeg(
  state: TelephonyState,
  fields: Pick<Leg, "accountId" | "from" | "to"> & Partial<Leg>,
): Leg {
  const leg: Leg = {
    sid: createSid("CA"),
    parentSid: null,
    phone: fields.to,
    status: "ringing",
    answeredAt: null,
    durationSec: 0,
    spokenLines: [],
    prompt: null,
    input: null,
    isVoicemail: false,
    ...fields,
  };
  state.legs.push(leg);
  return leg;
}

export function endLeg(state: TelephonyState, leg: Leg, unansweredStatus: LegStatus): void {
  if (isOver(leg)) return;
  leg.status = leg.answeredAt ? "completed" : unansweredStatus;
  leg.durationSec = leg.answeredAt
    ? Math.max(1, Math.round((state.getDate().getTime() - leg.answeredAt) / 1000))
    : 0;
  leg.prompt = null;
  state.legEvents.emit("change");
}

export function applyPhoneAction(state: TelephonyState, leg: Leg, action: PhoneAction): void {
  if (action === "hang_up") return endLeg(state, leg, "no-answer");
  if (action === "press_1") leg.input = "1";
  else if (action === "leave_voicemail") leg.input = "recorded";
  else if (leg.status === "ringing") {
    Object.assign(leg, {
      status: "in-progress",
      answeredAt: state.getDate().getTime(),
      isVoicemail: action === "send_to_voicemail",
    });
  }
  state.legEvents.emit("change");
}

/** Resolves when `isDone` returns true, or after the timeout. */
export async function waitForLegs(
  state: TelephonyState,
  isDone: () => boolean,
  timeoutSeconds: number,
): Promise<void> {
  const signal = AbortSignal.timeout(timeoutSeconds * 1000);
  while (!isDone() && !signal.aborted)
    await once(state.legEvents, "change", { signal }).catch(() => undefined);
}

export function getLegFields(leg: Leg): Record<string, string> {
  return {
    CallSid: leg.sid,
    From: leg.from,
    To: leg.to,
    CallStatus: leg.status,
    ...(isOver(leg) && { CallDuration: String(leg.durationSec) }),
  };
}
