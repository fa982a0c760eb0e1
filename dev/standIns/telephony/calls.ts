import { addLeg, endLeg, getLegFields, waitForLegs } from "./legs";
import {
  getHostingAccount,
  type Leg,
  ProviderRefusal,
  type StandInAccount,
  type TelephonyState,
} from "./state";
import { isCallerIdAllowed, runDocument } from "./voiceInterpreter";
import { sendWebhook } from "./webhooks";

type Form = Record<string, string | undefined>;

async function runOutgoingCall(
  state: TelephonyState,
  account: StandInAccount,
  leg: Leg,
  form: Form,
): Promise<void> {
  async function reportStatus(): Promise<void> {
    if (form.StatusCallback)
      await sendWebhook(state, account, form.StatusCallback, getLegFields(leg));
  }

  void reportStatus();
  await waitForLegs(state, () => leg.status !== "ringing", Number(form.Timeout ?? 60));
  if (leg.status === "in-progress") {
    void reportStatus();
    await runDocument({ state, account, leg }, form.Url ?? "");
  }
  endLeg(state, leg, "no-answer");
  await reportStatus();
}

export function createOutgoingCall(
  state: TelephonyState,
  account: StandInAccount,
  form: Form,
): Leg {
  const { From: from = "", To: to = "" } = form;
  if (!isCallerIdAllowed(account, from)) throw new ProviderRefusal(21210);
  const leg = addLeg(state, { accountId: account.accountId, from, to });
  void runOutgoingCall(state, account, leg, form);
  return leg;
}

/** A phone calls a number that the provider hosts. */
export function callPractice(
  state: TelephonyState,
  { from, to, isWithheld = false }: { from: string; to: string; isWithheld?: boolean },
): Leg {
  const account = getHostingAccount(state, to);
  const leg = addLeg(state, {
    accountId: account.accountId,
    from: isWithheld ? "+266696687" : from,
    to,
    phone: from,
    status: "in-progress",
    answeredAt: state.getDate().getTime(),
  });
  void runDocument({ state, account, leg }, `${account.webhookUrl}/voice`).then(() =>
    endLeg(state, leg, "canceled"),
  );
  return leg;
}
