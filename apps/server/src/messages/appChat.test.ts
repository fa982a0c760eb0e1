import { randomUUID } from "node:crypto";

import { authApi } from "@longlead/shared/api/auth";
import { conversationsApi } from "@longlead/shared/api/conversations";
import { practicesApi } from "@longlead/shared/api/practices";
import { MINUTE_MS } from "@longlead/shared/durations";
import { createScenario, linkCompanion, type PracticeOptions } from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { connectRecordingSocket } from "@longlead/test/support/sockets";
import { startSuiteStack } from "@longlead/test/support/suite";
import { describe, expect, test } from "vitest";

const stack = await startSuiteStack();

async function createChat(options?: PracticeOptions) {
  const scenario = await createScenario(stack, options);
  const companion = await linkCompanion(stack, scenario.client);
  const clientSocket = await connectRecordingSocket(stack.url, companion.credentials);
  return {
    ...scenario,
    clientSocket,
    staffSocket: await connectRecordingSocket(stack.url, scenario.vet.credentials),
    sendAsClient: (body: string) =>
      clientSocket.sendRequest("message:send", { id: randomUUID(), body }),
  };
}

describe("app chat", () => {
  test("reaches a linked client's socket", async () => {
    const { vet, client, clientSocket } = await createChat();
    const message = await vet.sendMessage(client);
    expect(message).toMatchObject({ channel: "app", status: "sent", sentAs: null });
    await expect
      .poll(() => clientSocket.listPayloads("message:new"))
      .toMatchObject([{ id: message.id, body: message.body }]);
  });

  test("answers with the same record that a later read returns", async () => {
    const { vet, client } = await createChat();
    const message = await vet.sendMessage(client);
    expect(await vet.getMessage(message)).toEqual(message);
  });

  test("becomes delivered when the companion confirms it", async () => {
    const { vet, client, clientSocket, staffSocket } = await createChat();
    const { id } = await vet.sendMessage(client);
    await clientSocket.sendRequest("message:delivered", { ids: [id] });
    await expect
      .poll(() => staffSocket.listPayloads("message:status"))
      .toMatchObject([{ id, status: "delivered" }]);
  });

  test("does not replace a text that the composer showed", async () => {
    const { vet, client } = await createChat();
    await expect(vet.sendMessage(client, { sentAs: "practice" })).rejects.toMatchObject({
      code: "identity_changed",
    });
  });

  test("is refused for a client who is not linked", async () => {
    const { vet, client } = await createScenario(stack);
    await expect(vet.sendMessage(client, { channel: "app" })).rejects.toMatchObject({
      status: 409,
      code: "channel_changed",
    });
  });

  test("stores a repeated id once", async () => {
    const { vet, client } = await createChat();
    const id = randomUUID();
    await Promise.all([1, 2, 3, 4].map(() => vet.sendMessage(client, { id })));
    expect((await vet.getThread(client)).items).toHaveLength(1);
  });

  test("counts a client's repeated id once", async () => {
    const { vet, client, clientSocket } = await createChat();
    const input = { id: randomUUID(), body: "Hello" };
    await Promise.all([1, 2, 3, 4].map(() => clientSocket.sendRequest("message:send", input)));
    expect((await vet.getThread(client)).conversation.unreadCount).toBe(1);
  });

  test("refuses a blank message", async () => {
    const { vet, client } = await createChat();
    await expect(vet.sendMessage(client, { body: " \n" })).rejects.toMatchObject({ status: 422 });
  });

  test("shows the client typing only for app chat", async () => {
    const { client, staffSocket, clientSocket } = await createChat();
    await staffSocket.sendRequest("typing", {
      conversationId: client.conversationId,
      isAppChat: false,
    });
    await staffSocket.sendRequest("typing", {
      conversationId: client.conversationId,
      isAppChat: true,
    });
    await clientSocket.sendRequest("heartbeat");
    expect(clientSocket.listPayloads("typing")).toHaveLength(1);
  });

  test("pushes an alert without content to a registered device", async () => {
    const { vet, practice, client, sendAsClient } = await createChat();
    await vet.api.sendRequest(authApi.registerPushDevice, { body: { token: "tablet" } });
    const { id } = await sendAsClient("Hello");
    await expect
      .poll(() => stack.push.pendingAlerts.get("tablet"))
      .toEqual([
        {
          kind: "message",
          recordId: id,
          conversationId: client.conversationId,
          practiceId: practice.id,
        },
      ]);
  });
});

describe("the shared inbox", () => {
  test("still needs a reply after the conversation is read", async () => {
    const { vet, client, sendAsClient } = await createChat();
    const { createdAt } = await sendAsClient("Is this normal?");
    const conversation = await vet.api.sendRequest(conversationsApi.markRead, {
      id: client.conversationId,
      body: { seenThrough: createdAt },
    });
    expect(conversation).toMatchObject({ unreadCount: 0, needsReply: true });
  });

  test("stays unread when a message arrived after the one that was seen", async () => {
    const { vet, client, sendAsClient } = await createChat();
    const { createdAt } = await sendAsClient("First");
    await sendAsClient("Second");
    const conversation = await vet.api.sendRequest(conversationsApi.markRead, {
      id: client.conversationId,
      body: { seenThrough: createdAt },
    });
    expect(conversation.unreadCount).toBe(2);
  });

  test("no longer needs a reply once a member answers", async () => {
    const { vet, client, sendAsClient } = await createChat();
    await sendAsClient("Is this normal?");
    await vet.sendMessage(client);
    expect((await vet.getInbox()).items).toMatchObject([
      { needsReply: false, preview: { text: "How is Biscuit?", memberId: vet.id } },
    ]);
  });

  test("a reader of /changes misses nothing under concurrent writers", async () => {
    const { vet, client } = await createChat();
    const seenIds = new Set<string>();
    let revision = 0;
    const sending = Promise.all(
      Array.from({ length: 10 }, async () => {
        for (let index = 0; index < 25; index += 1) await vet.sendMessage(client);
      }),
    );
    await expect
      .poll(async () => {
        const page = await vet.api.sendRequest(practicesApi.listChanges, {
          query: { after: revision },
        });
        revision = page.revision;
        page.changes.messages?.forEach(({ id }) => seenIds.add(id));
        return seenIds.size;
      })
      .toBe(250);
    await sending;
  });
});

describe("an undelivered app message", () => {
  test("triggers one text without content after two minutes", async () => {
    const { vet, client } = await createChat();
    await vet.sendMessage(client, { body: "Biopsy result" });
    await stack.advanceClock(2 * MINUTE_MS + 100);
    await vet.sendMessage(client, { body: "Biopsy details" });
    await stack.advanceClock(2 * MINUTE_MS + 100);
    expect(
      getPhone(stack, client)
        .listTexts()
        .map(({ body }) => body),
    ).toEqual([`Maple Hollow Veterinary sent you a message. Read it at ${stack.url}/companion/`]);
  });

  test("triggers nothing before two minutes", async () => {
    const { vet, client } = await createChat();
    await vet.sendMessage(client);
    await stack.advanceClock(MINUTE_MS);
    expect(getPhone(stack, client).listTexts()).toEqual([]);
  });

  test("prompts the sender when the practice has no texting number", async () => {
    const { vet, client } = await createChat({ setup: "none" });
    const message = await vet.sendMessage(client);
    await stack.advanceClock(3 * MINUTE_MS);
    expect((await vet.getThread(client)).items).toMatchObject([
      { id: message.id, nudge: "prompted" },
    ]);
  });
});
