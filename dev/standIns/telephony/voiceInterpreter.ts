// Runs the XML that the server answers, verb by verb, as a provider does.
import { DOMParser, type Element, onWarningStopParsing } from "@xmldom/xmldom";

import { createWavTone } from "../../samples/media";
import { addLeg, endLeg, getLegFields, isOver, waitForLegs } from "./legs";
import {
  getAccountUrl,
  type Leg,
  type StandInAccount,
  storeMedia,
  type TelephonyState,
} from "./state";
import { sendWebhook } from "./webhooks";

const MAX_CALL_SECONDS = 4 * 3600;
const VOICEMAIL_SECONDS = 4;

interface CallRun {
  state: TelephonyState;
  account: StandInAccount;
  leg: Leg;
}

/** The fields to post to the verb's `action`, or null to continue with the next verb. */
type VerbResult = Record<string, string> | null;

export function isCallerIdAllowed(account: StandInAccount, callerId: string): boolean {
  return [...account.hostedNumbers, ...account.validatedNumbers].includes(callerId);
}

async function waitForInput(
  { state, leg }: CallRun,
  prompt: Leg["prompt"],
  timeoutSeconds: number,
): Promise<string | null> {
  Object.assign(leg, { prompt, input: null });
  await waitForLegs(
    state,
    () => leg.input !== null || leg.isVoicemail || isOver(leg),
    timeoutSeconds,
  );
  leg.prompt = null;
  return leg.input;
}

async function runGather(run: CallRun, verb: Element): Promise<VerbResult> {
  run.leg.spokenLines.push(verb.textContent ?? "");
  // The timeout starts once the prompt has been spoken, at about ten characters a second.
  const speechSeconds = Math.ceil((verb.textContent ?? "").length / 10);
  const digits = await waitForInput(
    run,
    "key",
    speechSeconds + Number(verb.getAttribute("timeout") ?? 5),
  );
  return digits ? { Digits: digits } : null;
}

async function runRecord(run: CallRun, verb: Element): Promise<VerbResult> {
  const { state, account, leg } = run;
  if (!(await waitForInput(run, "recording", Number(verb.getAttribute("maxLength"))))) return null;
  const media = storeMedia(state, {
    bytes: createWavTone(VOICEMAIL_SECONDS),
    contentType: "audio/x-wav",
  });
  const fields = {
    RecordingUrl: `${getAccountUrl(state, account)}/Media/${media.sid}`,
    RecordingDuration: String(VOICEMAIL_SECONDS),
  };
  const callbackUrl = verb.getAttribute("recordingStatusCallback");
  if (callbackUrl)
    void sendWebhook(state, account, callbackUrl, {
      ...fields,
      CallSid: leg.sid,
      RecordingStatus: "completed",
    });
  return fields;
}

async function runDial(run: CallRun, verb: Element): Promise<VerbResult> {
  const { state, account, leg } = run;
  const callerId = verb.getAttribute("callerId") ?? leg.from;
  if (callerId !== leg.from && !isCallerIdAllowed(account, callerId))
    return { DialCallStatus: "failed", ErrorCode: "13214" };

  const children = Array.from(verb.getElementsByTagName("Number"), (element) => ({
    element,
    leg: addLeg(state, {
      accountId: account.accountId,
      parentSid: leg.sid,
      from: callerId,
      to: element.textContent ?? "",
    }),
  }));
  async function reportStatus(child: (typeof children)[number]): Promise<void> {
    const callbackUrl = child.element.getAttribute("statusCallback");
    if (callbackUrl) await sendWebhook(state, account, callbackUrl, getLegFields(child.leg));
  }

  const isRingingOver = (): boolean =>
    isOver(leg) ||
    children.some((child) => child.leg.answeredAt) ||
    children.every((child) => isOver(child.leg));
  await waitForLegs(state, isRingingOver, Number(verb.getAttribute("timeout") ?? 30));
  const answered = children.find((child) => child.leg.answeredAt);
  const unansweredStatus = answered || isOver(leg) ? "canceled" : "no-answer";
  for (const child of children) if (child !== answered) endLeg(state, child.leg, unansweredStatus);

  if (answered) {
    await reportStatus(answered);
    const whisperUrl = answered.element.getAttribute("url");
    if (whisperUrl) await runDocument({ ...run, leg: answered.leg }, whisperUrl);
    await waitForLegs(state, () => isOver(leg) || isOver(answered.leg), MAX_CALL_SECONDS);
    endLeg(state, answered.leg, "canceled");
  }
  await Promise.all(children.map(reportStatus));
  // Any pick-up reports `completed`, even one that hung up during the whisper.
  return answered
    ? { DialCallStatus: "completed", DialCallDuration: String(answered.leg.durationSec) }
    : { DialCallStatus: unansweredStatus };
}

async function runVerb(run: CallRun, verb: Element): Promise<VerbResult> {
  if (verb.tagName === "Gather") return runGather(run, verb);
  if (verb.tagName === "Record") return runRecord(run, verb);
  if (verb.tagName === "Dial") return runDial(run, verb);
  if (verb.tagName === "Say") run.leg.spokenLines.push(verb.textContent ?? "");
  else if (verb.tagName === "Hangup") endLeg(run.state, run.leg, "canceled");
  else throw new Error(`Unsupported verb <${verb.tagName}>`);
  return null;
}

export async function runDocument(
  run: CallRun,
  url: string,
  fields: Record<string, string> = {},
): Promise<void> {
  const xml = await sendWebhook(run.state, run.account, url, {
    ...getLegFields(run.leg),
    ...fields,
  });
  if (!xml) return endLeg(run.state, run.leg, "canceled");

  const response = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    xml,
    "text/xml",
  ).documentElement;
  for (const verb of Array.from(response?.childNodes ?? []) as Element[]) {
    if (isOver(run.leg)) return;
    const result = await runVerb(run, verb);
    const actionUrl = verb.getAttribute("action");
    if (result && actionUrl) return runDocument(run, actionUrl, result);
  }
}
