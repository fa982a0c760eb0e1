import { randomUUID } from "node:crypto";

import type { StandInText } from "@longlead/dev/standIns/telephony/state";
import { postWebhook } from "@longlead/dev/standIns/telephony/webhooks";
import { clientsApi } from "@longlead/shared/api/clients";
import { messagesApi } from "@longlead/shared/api/messages";
import { MINUTE_MS, SECOND_MS } from "@longlead/shared/durations";
import type { Message } from "@longlead/shared/schemas/messages";
import { createPhoneNumber, createScenario } from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { connectRecordingSocket } from "@longlead/test/support/sockets";
import { startSuiteStack } from "@longlead/test/support/suite";
import { waitUntil } from "@longlead/test/support/wait";
import { describe, expect, onTestFinished, test } from "vitest";

import { writePractice } from "../../changes/service";

const stack = await startSuiteStack();
const { state } = stack.telephony;
const dropWebhook = () => Promise.resolve("");

async function createTexting() {
  const scenario = await createScenario(stack);
  const { practice, vet, client } = scenario;
  return {
    ...scenario,
    phone: getPhone(stack, client),
    retryMessage: ({ id }: Message) => vet.api.sendRequest(messagesApi.retryMessage, { id }),
    waitForStatus: (message: Message, status: Message["status"]) =>
      waitUntil(() =>
        vet.getMessage(message).then((current) => current.status === status && current),
      ),
    postReceipt: (text: StandInText, MessageStatus: string) =>
      postWebhook(practice.account.secret, {
        url: text.callbackUrl!,
        fields: { MessageSid: text.sid, MessageStatus },
      }),
  };
}

describe("the sent-as identity", () => {
  test("is the texting number when one is set", async () => {
    const { practice, vet, client, phone } = await createTexting();
    expect(await vet.sendMessage(client)).toMatchObject({ channel: "sms", sentAs: "practice" });
    expect((await phone.waitForText()).from).toBe(practice.lineE164);
  });

  test("is the practice number with landline texting", async () => {
    const { practice, vet, client, phone } = await createTexting();
    practice.account.hostedNumbers.push(practice.numberE164);
    await practice.changeSetup({ textingNumberE164: null, landlineTexting: true });
    await vet.sendMessage(client);
    expect((await phone.waitForText()).from).toBe(practice.numberE164);
  });

  test("must match what the composer showed", async () => {
    const { vet, client } = await createTexting();
    await expect(vet.sendMessage(client, { sentAs: "mobile" })).rejects.toMatchObject({
      status: 409,
      code: "identity_changed",
    });
  });

  test("is checked again for a text that waited on the server", async () => {
    const { practice, vet, client, phone } = await createTexting();
    state.faults.sendFaults.push("throttle", "throttle", "throttle");
    const message = await vet.sendMessage(client);
    await practice.changeSetup({ textingNumberE164: null });
    await stack.advanceClock(3 * SECOND_MS);
    expect((await vet.getMessage(message)).failureReason).toBe("identity_changed");
    expect(phone.listTexts()).toEqual([]);
  });
});

describe("the length limit", () => {
  test("accepts 1,600 UTF-16 units", async () => {
    const { vet, client, phone } = await createTexting();
    await vet.sendMessage(client, { body: "🐶".repeat(800) });
    expect((await phone.waitForText()).body).toHaveLength(1600);
  });

  test("refuses 1,601 UTF-16 units", async () => {
    const { vet, client } = await createTexting();
    await expect(vet.sendMessage(client, { body: `${"🐶".repeat(800)}!` })).rejects.toMatchObject({
      status: 422,
      fields: { body: expect.stringContaining("1,600") },
    });
  });
});

describe("receipts", () => {
  test("end as delivered when `sent` arrives after `delivered`", async () => {
    const { vet, client, phone, waitForStatus, postReceipt } = await createTexting();
    const message = await waitForStatus(await vet.sendMessage(client), "delivered");
    await postReceipt(await phone.waitForText(), "sent");
    expect((await vet.getMessage(message)).status).toBe("delivered");
  });

  test("end as delivered when they arrive before the create call answers", async () => {
    const { vet, client } = await createTexting();
    state.faults.sendFaults.push("receipts_before_answer");
    const message = await vet.sendMessage(client);
    await stack.waitForDueJobs();
    expect((await vet.getMessage(message)).status).toBe("delivered");
  });

  test("are polled for when they are lost", async () => {
    const { vet, client, waitForStatus } = await createTexting();
    state.faults.interceptWebhook = dropWebhook;
    const message = await waitForStatus(await vet.sendMessage(client), "sent");
    await stack.advanceClock(MINUTE_MS);
    expect((await vet.getMessage(message)).status).toBe("delivered");
  });
});

describe("a provider fault", () => {
  test.each(["drop_after_accept", "server_error", "throttle"] as const)(
    "%s, with every callback lost, gives the client one text",
    async (fault) => {
      const { vet, client, phone } = await createTexting();
      state.faults.interceptWebhook = dropWebhook;
      state.faults.sendFaults.push(fault);
      const message = await vet.sendMessage(client);
      await stack.advanceClock(10 * SECOND_MS);
      await stack.advanceClock(MINUTE_MS);
      expect((await vet.getMessage(message)).status).toBe("delivered");
      expect(phone.listTexts()).toHaveLength(1);
    },
  );

  test("does not mistake an earlier identical text for the lost one", async () => {
    const { vet, client, phone, waitForStatus } = await createTexting();
    await waitForStatus(await vet.sendMessage(client, { body: "OK" }), "delivered");
    state.faults.sendFaults.push("server_error");
    await vet.sendMessage(client, { body: "OK" });
    await stack.advanceClock(10 * SECOND_MS);
    expect(phone.listTexts()).toHaveLength(2);
  });

  test("does not resend a text that the provider's list shows late", async () => {
    const { vet, client, phone } = await createTexting();
    state.faults.interceptWebhook = dropWebhook;
    state.faults.sendFaults.push("drop_after_accept");
    await vet.sendMessage(client);
    const unlistedText = await waitUntil(() => phone.listTexts()[0]);
    state.texts.splice(state.texts.indexOf(unlistedText), 1);
    await stack.advanceClock(3 * SECOND_MS);
    state.texts.push(unlistedText);
    await stack.advanceClock(10 * SECOND_MS);
    expect(phone.listTexts()).toEqual([unlistedText]);
  });

  test("does not strand a text whose unknown client is merged meanwhile", async () => {
    const { practice, vet, client } = await createTexting();
    const phone = getPhone(stack, { mobileE164: createPhoneNumber() });
    await phone.sendText(practice, "This is my new number.");
    const unknown = (await vet.getInbox()).clients[0]!;
    state.faults.sendFaults.push("throttle");
    await vet.sendMessage(unknown);
    await stack.waitForDueJobs();
    await vet.api.sendRequest(clientsApi.mergeClient, {
      id: unknown.id,
      body: { targetClientId: client.id },
    });
    await stack.advanceClock(3 * SECOND_MS);
    expect(phone.listTexts()).toHaveLength(1);
  });

  test("keeps the order within a conversation", async () => {
    const { vet, client, phone } = await createTexting();
    state.faults.sendFaults.push("throttle");
    for (const body of ["1", "2", "3"]) await vet.sendMessage(client, { body });
    await stack.advanceClock(3 * SECOND_MS);
    expect(phone.listTexts().map(({ body }) => body)).toEqual(["1", "2", "3"]);
  });

  test("reports that a text may have gone when the provider cannot be asked", async () => {
    const { vet, client } = await createTexting();
    state.faults.interceptWebhook = dropWebhook;
    state.faults.sendFaults.push("drop_after_accept");
    const message = await vet.sendMessage(client);
    await waitUntil(() => state.faults.sendFaults.length === 0);
    await stack.telephony.suspendService();
    onTestFinished(stack.telephony.resumeService);
    await stack.advanceClock(3 * MINUTE_MS);
    expect(await vet.getMessage(message)).toMatchObject({
      status: "failed",
      failureReason: "unconfirmed",
    });
  });
});

describe("retrying", () => {
  async function createFailedText(errorCode: number) {
    const texting = await createTexting();
    state.faults.undeliverableNumbers.set(texting.client.mobileE164, errorCode);
    return {
      ...texting,
      message: await texting.waitForStatus(await texting.vet.sendMessage(texting.client), "failed"),
    };
  }

  test("a failure marks the Inbox row", async () => {
    const { vet } = await createFailedText(30003);
    expect((await vet.getInbox()).items).toMatchObject([{ hasFailedMessage: true }]);
  });

  test("sends a second request, and ignores a late receipt for the first", async () => {
    const { vet, message, phone, retryMessage, waitForStatus, postReceipt } =
      await createFailedText(30003);
    state.faults.undeliverableNumbers.clear();
    await waitForStatus(await retryMessage(message), "delivered");
    await postReceipt(phone.listTexts()[0]!, "failed");
    expect(phone.listTexts()).toHaveLength(2);
    expect((await vet.getMessage(message)).status).toBe("delivered");
  });

  test("is allowed three times", async () => {
    const { message, retryMessage, waitForStatus } = await createFailedText(30003);
    for (let retryIndex = 0; retryIndex < 3; retryIndex += 1)
      await waitForStatus(await retryMessage(message), "failed");
    await expect(retryMessage(message)).rejects.toMatchObject({ code: "retry_unavailable" });
  });

  test("is refused where it cannot help", async () => {
    const { message, retryMessage } = await createFailedText(30006);
    await expect(retryMessage(message)).rejects.toMatchObject({ code: "retry_unavailable" });
  });
});

test("one id sent four times, by socket and REST, while the server stalls gives one row and one text", async () => {
  const { practice, vet, client, phone } = await createTexting();
  const socket = await connectRecordingSocket(stack.url, vet.credentials);
  const input = { id: randomUUID(), conversationId: client.conversationId, body: "Once" };

  const requests = await writePractice(practice.scope, async () => {
    const stalled = [
      socket.sendRequest("message:send", input),
      vet.sendMessage(client, input),
      socket.sendRequest("message:send", input),
      vet.sendMessage(client, input),
    ];
    await stack.waitForBlockedQueries(4);
    return stalled;
  });

  expect((await Promise.all(requests)).map(({ id }) => id)).toEqual(Array(4).fill(input.id));
  await stack.waitForDueJobs();
  expect((await vet.getThread(client)).items).toHaveLength(1);
  expect(phone.listTexts()).toHaveLength(1);
});
