import { randomUUID } from "node:crypto";

import { callsApi } from "@longlead/shared/api/calls";
import { HOUR_MS, SECOND_MS } from "@longlead/shared/durations";
import type { CallInput } from "@longlead/shared/schemas/calls";
import { createScenario, createStaff, type PracticeOptions } from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { startSuiteStack } from "@longlead/test/support/suite";
import { waitUntil } from "@longlead/test/support/wait";
import { describe, expect, test } from "vitest";

const stack = await startSuiteStack();
const { state } = stack.telephony;

async function createCalling(options?: PracticeOptions) {
  const scenario = await createScenario(stack, options);
  const { vet, client } = scenario;
  const id = randomUUID();
  const memberPhone = getPhone(stack, vet);
  return {
    ...scenario,
    id,
    memberPhone,
    clientPhone: getPhone(stack, client),
    placeCall: (input: Partial<CallInput> = {}) =>
      vet.api.sendRequest(callsApi.placeCall, { body: { id, clientId: client.id, ...input } }),
    listCalls: async () => (await vet.api.sendRequest(callsApi.listCalls, {})).items,
    waitForMemberLegEnd: () => waitUntil(() => memberPhone.listLegs()[0]?.status === "completed"),
  };
}

describe("the caller identity", () => {
  test("is the practice number once it is validated", async () => {
    const { practice, placeCall, memberPhone, clientPhone } = await createCalling();
    expect((await placeCall()).callerIdShown).toBe("practice");
    await memberPhone.acceptCall();
    expect((await clientPhone.answerCall()).from).toBe(practice.numberE164);
  });

  test("is the member's mobile without validation", async () => {
    const { practice, vet, placeCall, memberPhone, clientPhone } = await createCalling({
      setup: "provider",
    });
    practice.account.validatedNumbers.push(vet.mobileE164);
    expect((await placeCall()).callerIdShown).toBe("mobile");
    await memberPhone.acceptCall();
    expect((await clientPhone.answerCall()).from).toBe(vet.mobileE164);
  });

  test("must match what the dialer showed", async () => {
    const { placeCall } = await createCalling({ setup: "provider" });
    await expect(placeCall({ callerIdShown: "practice" })).rejects.toMatchObject({
      status: 409,
      code: "identity_changed",
    });
  });

  test("is never replaced when the provider refuses it", async () => {
    const { practice, placeCall, memberPhone, clientPhone, listCalls, waitForMemberLegEnd } =
      await createCalling();
    practice.account.validatedNumbers.length = 0;
    await placeCall();
    await memberPhone.acceptCall();
    await waitForMemberLegEnd();
    await stack.advanceClock(30 * SECOND_MS);
    expect(await listCalls()).toMatchObject([{ status: "failed", outcome: "caller_id_refused" }]);
    expect(clientPhone.listLegs()).toEqual([]);
  });
});

describe("the bridge", () => {
  test("never rings the client when the member's voicemail picks up", async () => {
    const { placeCall, memberPhone, clientPhone, listCalls } = await createCalling();
    await placeCall();
    await memberPhone.divertToVoicemail();
    await expect.poll(listCalls).toMatchObject([{ outcome: "member_no_answer" }]);
    expect(clientPhone.listLegs()).toEqual([]);
  });

  test("logs missed and 0 s when only the member answers", async () => {
    const { placeCall, memberPhone, clientPhone, listCalls, waitForMemberLegEnd } =
      await createCalling();
    await placeCall();
    await memberPhone.acceptCall();
    await clientPhone.endCall();
    await waitForMemberLegEnd();
    await stack.advanceClock(30 * SECOND_MS);
    expect(await listCalls()).toMatchObject([{ status: "missed", durationSec: 0 }]);
  });

  test("places one call for a repeated request", async () => {
    const { placeCall, memberPhone } = await createCalling();
    await Promise.all([placeCall(), placeCall(), placeCall()]);
    expect(memberPhone.listLegs()).toHaveLength(1);
  });

  test("can be hung up from the app", async () => {
    const { id, vet, placeCall, memberPhone } = await createCalling();
    await placeCall();
    expect((await vet.api.sendRequest(callsApi.hangUpCall, { id })).outcome).toBe("cancelled");
    expect(memberPhone.listLegs()).toMatchObject([{ status: "canceled" }]);
  });
});

describe("the log ends with the client leg's duration", () => {
  async function holdCall(duringCall: () => Promise<void> = () => Promise.resolve()) {
    const calling = await createCalling();
    await calling.placeCall();
    await calling.memberPhone.acceptCall();
    await calling.clientPhone.answerCall();
    await stack.advanceClock(75 * SECOND_MS);
    await duringCall();
    const { durationSec } = await calling.clientPhone.endCall();
    await calling.waitForMemberLegEnd();
    return { ...calling, expected: [{ status: "answered", outcome: "completed", durationSec }] };
  }

  const isReport = (url: string) => /-status|\/result/.test(url);

  test("when callbacks are repeated and reversed", async () => {
    const heldDeliveries: (() => Promise<string>)[] = [];
    state.faults.interceptWebhook = async ({ url }, deliverWebhook) => {
      if (!isReport(url)) return deliverWebhook();
      heldDeliveries.push(deliverWebhook);
      return "";
    };
    const { listCalls, expected } = await holdCall();
    for (const deliverWebhook of [...heldDeliveries.toReversed(), ...heldDeliveries])
      await deliverWebhook();
    expect(await listCalls()).toMatchObject(expected);
  });

  test("when every status callback is lost", async () => {
    state.faults.interceptWebhook = async ({ url }, deliverWebhook) =>
      isReport(url) ? "" : deliverWebhook();
    const { listCalls, expected } = await holdCall();
    await stack.advanceClock(30 * SECOND_MS);
    expect(await listCalls()).toMatchObject(expected);
  });

  test("or at most the first leg's, when the provider lists no client leg", async () => {
    const { listCalls, memberPhone } = await holdCall(stack.stopServer);
    state.legs = state.legs.filter(({ parentSid }) => !parentSid);
    await stack.advanceClock(HOUR_MS);
    await stack.startServer();
    await expect
      .poll(listCalls)
      .toMatchObject([
        { outcome: "completed", durationSec: memberPhone.listLegs()[0]!.durationSec },
      ]);
  });

  test("when the server is down as the call ends", async () => {
    const { listCalls, expected } = await holdCall(stack.stopServer);
    await stack.startServer();
    await stack.advanceClock(30 * SECOND_MS);
    expect(await listCalls()).toMatchObject(expected);
  });
});

test("a call from the member's own phone is logged with the result they report", async () => {
  const { id, vet, placeCall } = await createCalling({ setup: "none" });
  await placeCall();
  const call = await vet.api.sendRequest(callsApi.reportDeviceCall, {
    id,
    body: { outcome: "completed", durationSec: 120 },
  });
  expect(call).toMatchObject({
    route: "device",
    callerIdShown: "mobile",
    status: "answered",
    durationSec: 120,
  });
});

describe("guards", () => {
  test.each([
    ["911", "emergency"],
    ["22395", "short numbers"],
    ["+1 900 234 5678", "premium-rate"],
    ["+44 7400 123456", "this country"],
    ["+1 876 210 1234", "this country"],
  ])("refuse %s", async (to, expectedMessage) => {
    const { placeCall } = await createCalling();
    await expect(placeCall({ clientId: null, to })).rejects.toThrow(expectedMessage);
  });

  test("let the operator allow another country", async () => {
    const { practice, placeCall } = await createCalling();
    await practice.changeSetup({ allowedCountries: ["US", "GB"] });
    expect(await placeCall({ clientId: null, to: "+44 7400 123456" })).toMatchObject({
      status: "ringing",
      conversationId: null,
    });
  });

  test("refuse to ring an unconfirmed mobile", async () => {
    const { id, practice, client } = await createCalling();
    const member = await createStaff(stack, practice, { phone_number: undefined });
    await expect(
      member.api.sendRequest(callsApi.placeCall, { body: { id, clientId: client.id } }),
    ).rejects.toMatchObject({ code: "mobile_required" });
  });
});
