import { callsApi } from "@longlead/shared/api/calls";
import { practicesApi } from "@longlead/shared/api/practices";
import { SECOND_MS } from "@longlead/shared/durations";
import { createScenario, createStaff, type PracticeOptions } from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { startSuiteStack } from "@longlead/test/support/suite";
import { waitUntil } from "@longlead/test/support/wait";
import { expect, test } from "vitest";

const stack = await startSuiteStack();

async function createSwitchboard(options?: PracticeOptions) {
  const scenario = await createScenario(stack, options);
  return {
    ...scenario,
    clientPhone: getPhone(stack, scenario.client),
    listCalls: async () => (await scenario.vet.api.sendRequest(callsApi.listCalls, {})).items,
    async addCallTaker() {
      const member = await createStaff(stack, scenario.practice);
      await member.api.sendRequest(practicesApi.updateMembership, { body: { takesCalls: true } });
      return { id: member.id, ...getPhone(stack, member) };
    },
  };
}

test("a member who presses 1 answers the call", async () => {
  const { practice, clientPhone, addCallTaker, listCalls } = await createSwitchboard();
  const taker = await addCallTaker();
  clientPhone.callPractice(practice);
  await taker.acceptCall();
  await expect
    .poll(listCalls)
    .toMatchObject([{ direction: "in", status: "answered", memberId: taker.id }]);
});

test("the member's phone shows the client's number", async () => {
  const { practice, client, clientPhone, addCallTaker } = await createSwitchboard();
  const taker = await addCallTaker();
  clientPhone.callPractice(practice);
  expect((await taker.answerCall()).from).toBe(client.mobileE164);
});

test("a name with markup is spoken as text, and only after the key press", async () => {
  const { practice, vet, addCallTaker } = await createSwitchboard();
  const taker = await addCallTaker();
  getPhone(stack, await vet.addClient({ firstName: "O'Neil", lastName: "& <Sons>" })).callPractice(
    practice,
  );
  const leg = await taker.acceptCall();
  await expect
    .poll(() => leg.spokenLines)
    .toEqual([
      "Call for Maple Hollow Veterinary. Press 1 to answer.",
      "Connecting O'Neil & <Sons>.",
    ]);
});

test("the other member is rung again when one's voicemail answers", async () => {
  const { practice, clientPhone, addCallTaker } = await createSwitchboard();
  const first = await addCallTaker();
  const second = await addCallTaker();
  clientPhone.callPractice(practice);
  await first.divertToVoicemail();
  await expect.poll(second.listLegs).toMatchObject([{ status: "canceled" }, { status: "ringing" }]);
  expect(first.listLegs()).toHaveLength(1);
});

test("a repeated result of the first round does not end a call that the second connected", async () => {
  const { practice, clientPhone, addCallTaker, listCalls } = await createSwitchboard();
  const [first, second] = [await addCallTaker(), await addCallTaker()];
  const resultDeliveries: (() => Promise<string>)[] = [];
  stack.telephony.state.faults.interceptWebhook = ({ url }, deliverWebhook) => {
    if (url.includes("incoming/result")) resultDeliveries.push(deliverWebhook);
    return deliverWebhook();
  };
  clientPhone.callPractice(practice);
  await first.divertToVoicemail();
  await waitUntil(() => second.listLegs().length === 2);
  await second.acceptCall();
  await expect.poll(listCalls).toMatchObject([{ status: "answered" }]);
  await resultDeliveries[0]!();
  expect(await listCalls()).toMatchObject([{ outcome: null }]);
});

test("a completed dial without a key press is missed and goes to voicemail", async () => {
  const { practice, clientPhone, addCallTaker, listCalls } = await createSwitchboard();
  const taker = await addCallTaker();
  clientPhone.callPractice(practice);
  await taker.divertToVoicemail();
  await clientPhone.leaveVoicemail();
  await expect.poll(listCalls).toMatchObject([
    {
      status: "missed",
      durationSec: 0,
      voicemail: { mediaContentType: "audio/mpeg", durationSec: 4 },
    },
  ]);
});

test("with nobody taking calls, the caller goes straight to voicemail", async () => {
  const { practice, vet, clientPhone } = await createSwitchboard();
  const leg = clientPhone.callPractice(practice);
  await expect.poll(() => leg.prompt).toBe("recording");
  expect(getPhone(stack, vet).listLegs()).toEqual([]);
});

test("a missed call with voicemail counts as one unread item that needs a reply", async () => {
  const { practice, vet, clientPhone } = await createSwitchboard();
  clientPhone.callPractice(practice);
  await clientPhone.leaveVoicemail();
  await expect.poll(vet.getInbox).toMatchObject({
    items: [{ unreadCount: 1, needsReply: true, preview: { kind: "voicemail" } }],
  });
});

test("a caller who hangs up while it rings is logged as missed", async () => {
  const { practice, clientPhone, addCallTaker, listCalls } = await createSwitchboard();
  const taker = await addCallTaker();
  clientPhone.callPractice(practice);
  await waitUntil(() => taker.listLegs().length > 0);
  await clientPhone.endCall();
  await expect.poll(listCalls).toMatchObject([{ status: "missed" }]);
});

test("the log does not stay ringing when the last callback is lost", async () => {
  const { practice, clientPhone, addCallTaker, listCalls } = await createSwitchboard();
  const taker = await addCallTaker();
  stack.telephony.state.faults.interceptWebhook = async ({ url }, deliverWebhook) =>
    url.includes("/result") ? "" : deliverWebhook();
  const leg = clientPhone.callPractice(practice);
  await taker.endCall();
  await waitUntil(() => leg.status === "completed");
  await stack.advanceClock(30 * SECOND_MS);
  expect(await listCalls()).toMatchObject([{ status: "missed" }]);
});

test("a withheld caller appears only in Calls", async () => {
  const { practice, vet, clientPhone, listCalls } = await createSwitchboard();
  clientPhone.callPractice(practice, true);
  await expect.poll(listCalls).toMatchObject([{ remoteE164: null, conversationId: null }]);
  expect((await vet.getInbox()).items).toEqual([]);
});

test("without whisper support, a pick-up is not claimed as answered", async () => {
  const { practice, clientPhone, addCallTaker, listCalls } = await createSwitchboard({
    supportsWhisper: false,
  });
  const taker = await addCallTaker();
  clientPhone.callPractice(practice);
  await taker.answerCall();
  await taker.endCall();
  await expect.poll(listCalls).toMatchObject([{ outcome: "unverified" }]);
});
