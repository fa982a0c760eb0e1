import { randomUUID } from "node:crypto";

import { DAY_MS } from "@longlead/shared/durations";
import { createScenario, linkCompanion, type PracticeOptions } from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { connectRecordingSocket } from "@longlead/test/support/sockets";
import { startSuiteStack } from "@longlead/test/support/suite";
import { expect, test } from "vitest";

import { parseOpeningHours } from "../practices/openingHours";

const EMERGENCY_MESSAGE = "We are closed. In an emergency call (202) 555-0199.";
const stack = await startSuiteStack();

async function createClosedPractice(options?: PracticeOptions) {
  const scenario = await createScenario(stack, options);
  const weekday = (stack.context.clock.getDate().getUTCDay() + 3) % 7;
  await scenario.practice.changeSetup({
    openingHours: [{ weekday, openMinute: 540, closeMinute: 600 }],
    emergencyMessage: EMERGENCY_MESSAGE,
  });
  const listReplies = async () =>
    (await scenario.vet.getThread(scenario.client)).items.filter(
      ({ body }) => body === EMERGENCY_MESSAGE,
    );
  return { ...scenario, phone: getPhone(stack, scenario.client), listReplies };
}

test("texts get the emergency message once for each closed period", async () => {
  const { practice, phone, listReplies } = await createClosedPractice();
  await phone.sendText(practice, "Help");
  await phone.sendText(practice, "Anyone?");
  expect(await listReplies()).toHaveLength(1);
  await stack.advanceClock(7 * DAY_MS);
  await phone.sendText(practice, "Help again");
  expect(await listReplies()).toHaveLength(2);
});

test("the conversation still needs a reply and previews the client's words", async () => {
  const { practice, vet, phone } = await createClosedPractice();
  await phone.sendText(practice, "Help");
  expect((await vet.getInbox()).items).toMatchObject([
    { needsReply: true, unreadCount: 1, preview: { text: "Help" } },
  ]);
});

test("a chat message gets it by app chat", async () => {
  const { client, listReplies } = await createClosedPractice({ setup: "none" });
  const socket = await connectRecordingSocket(
    stack.url,
    (await linkCompanion(stack, client)).credentials,
  );
  await socket.sendRequest("message:send", { id: randomUUID(), body: "Help" });
  expect(await listReplies()).toMatchObject([{ channel: "app", senderId: null }]);
});

test("a missed call gets it by text", async () => {
  const { practice, phone } = await createClosedPractice();
  phone.callPractice(practice);
  expect((await phone.waitForText()).body).toBe(EMERGENCY_MESSAGE);
});

test("it is never sent from a member's mobile", async () => {
  const { practice, phone, listReplies } = await createClosedPractice({ setup: "provider" });
  await phone.sendText(practice, "Help");
  expect(await listReplies()).toEqual([]);
});

test("it is not sent in answer to STOP", async () => {
  const { practice, phone, listReplies } = await createClosedPractice();
  await phone.sendText(practice, "STOP");
  expect(await listReplies()).toEqual([]);
});

test("it is not sent during opening hours", async () => {
  const { practice, phone, listReplies } = await createClosedPractice();
  await practice.changeSetup({ openingHours: parseOpeningHours("Mon-Sun 0:00-24:00") });
  await phone.sendText(practice, "Hello");
  expect(await listReplies()).toEqual([]);
});
