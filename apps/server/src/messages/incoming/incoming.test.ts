import { drawPetPhoto, readSample } from "@longlead/dev/samples/media";
import { postWebhook } from "@longlead/dev/standIns/telephony/webhooks";
import { MINUTE_MS, SECOND_MS } from "@longlead/shared/durations";
import { createPhoneNumber, createScenario, linkCompanion } from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { startStack } from "@longlead/test/support/stack";
import { startSuiteStack } from "@longlead/test/support/suite";
import { describe, expect, onTestFinished, test } from "vitest";

const stack = await startSuiteStack();
const { state } = stack.telephony;
const photo = { bytes: await drawPetPhoto(), contentType: "image/jpeg" };

async function createTexting() {
  const scenario = await createScenario(stack);
  return {
    ...scenario,
    phone: getPhone(stack, scenario.client),
    async listMessages() {
      await stack.waitForDueJobs();
      return (await scenario.vet.getThread(scenario.client)).items;
    },
  };
}

describe("the message webhook", () => {
  test("stores one unread message when it is delivered three times", async () => {
    const { practice, vet, client, phone } = await createTexting();
    state.faults.interceptWebhook = async (_webhook, deliverWebhook) =>
      (await Promise.all([deliverWebhook(), deliverWebhook(), deliverWebhook()]))[0];
    await phone.sendText(practice, "Hello");
    expect(await vet.getThread(client)).toMatchObject({
      items: [{ body: "Hello", status: "received", channel: "sms" }],
      conversation: { unreadCount: 1 },
    });
  });

  test("refuses an unsigned request and stores nothing", async () => {
    const { practice, client, listMessages } = await createTexting();
    const response = await fetch(`${practice.account.webhookUrl}/message`, {
      method: "POST",
      body: new URLSearchParams({ MessageSid: "SM1", From: client.mobileE164, Body: "Hi" }),
    });
    expect(response.status).toBe(403);
    expect(await listMessages()).toEqual([]);
  });

  test("accepts a signature over the public URL behind a TLS proxy", async () => {
    const proxied = await startStack({ environment: { PUBLIC_URL: "https://localhost" } });
    onTestFinished(proxied.close);
    const { practice, client } = await createScenario(proxied);
    const path = `/api/telephony/${practice.id}/message`;
    const webhook = {
      url: `https://localhost${path}`,
      fields: { MessageSid: "SM1", From: client.mobileE164, Body: "Hi" },
    };
    expect((await postWebhook(practice.account.secret, webhook, proxied.url + path)).status).toBe(
      200,
    );
  });
});

describe("senders", () => {
  test.each([createPhoneNumber(), "22395", "PETLAB", "", "+266696687"])(
    "a text from %j reaches the Inbox as Unknown",
    async (mobileE164) => {
      const { practice, vet } = await createTexting();
      await getPhone(stack, { mobileE164 }).sendText(practice, "Hello");
      expect(await vet.getInbox()).toMatchObject({
        items: [{ unreadCount: 1 }],
        clients: [{ firstName: "Unknown", isUnknown: true }],
      });
    },
  );

  test("a NUL character does not lose the text", async () => {
    const { practice, phone, listMessages } = await createTexting();
    await phone.sendText(practice, "Hel\0lo");
    expect(await listMessages()).toMatchObject([{ body: "Hello" }]);
  });
});

describe("media", () => {
  test("three photos without a caption become three messages, and SMIL is dropped", async () => {
    const { practice, phone, listMessages } = await createTexting();
    await phone.sendText(practice, "", [
      { bytes: Buffer.from("<smil/>"), contentType: "application/smil" },
      photo,
      photo,
      photo,
    ]);
    expect(await listMessages()).toMatchObject(
      Array(3).fill({ channel: "mms", mediaType: "image", body: null }),
    );
  });

  test("arrives after a 404 and a redirect, and our credentials do not follow it", async () => {
    const { practice, phone, listMessages } = await createTexting();
    stack.telephony.mediaHostAuthorizations.length = 0;
    state.faults.mediaNotFoundCount = 1;
    await phone.sendText(practice, "", [photo]);
    await stack.advanceClock(5 * SECOND_MS);
    expect(await listMessages()).toMatchObject([{ mediaType: "image", mediaDownload: null }]);
    expect(stack.telephony.mediaHostAuthorizations).toEqual([undefined]);
  });

  test.each([
    [
      "voice-5s.amr",
      "audio/amr",
      { mediaType: "audio", mediaContentType: "audio/mpeg", durationSec: 5 },
    ],
    [
      "voice-30s.m4a",
      "video/mp4",
      { mediaType: "audio", mediaContentType: "audio/mp4", durationSec: 30 },
    ],
    ["clip-2s.mp4", "video/mp4", { mediaType: "video", durationSec: 2 }],
  ] as const)("%s is stored in a playable form", async (name, contentType, expected) => {
    const { practice, phone, listMessages } = await createTexting();
    await phone.sendText(practice, "", [{ bytes: readSample(name), contentType }]);
    expect(await listMessages()).toMatchObject([expected]);
  });

  test("any other type is served only as a download", async () => {
    const { practice, vet, phone, listMessages } = await createTexting();
    await phone.sendText(practice, "", [
      { bytes: Buffer.from("<svg onload=alert(1)/>"), contentType: "image/svg+xml" },
    ]);
    const [message] = await listMessages();
    const response = await fetch(stack.url + message!.mediaUrl!, {
      headers: { Authorization: `Bearer ${vet.credentials.token}`, "X-Practice-Id": practice.id },
    });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-type": "application/octet-stream",
      "x-content-type-options": "nosniff",
      "content-disposition": expect.stringContaining("attachment"),
    });
  });
});

describe("opting out", () => {
  test('"Cancel" is visible to staff and blocks SMS', async () => {
    const { practice, vet, client, phone } = await createTexting();
    await phone.sendText(practice, " Cancel ");
    expect((await vet.getClient(client)).optOutKeyword).toBe("CANCEL");
    await expect(vet.sendMessage(client)).rejects.toMatchObject({ code: "opted_out" });
  });

  test("does not block app chat", async () => {
    const { practice, vet, client, phone } = await createTexting();
    await linkCompanion(stack, client);
    await phone.sendText(practice, "Cancel");
    expect((await vet.sendMessage(client)).status).toBe("sent");
  });

  test("needs the keyword to be the whole message", async () => {
    const { practice, vet, client, phone } = await createTexting();
    await phone.sendText(practice, "Cancel my appointment");
    expect((await vet.getClient(client)).optOutKeyword).toBeNull();
  });

  test("ends with START", async () => {
    const { practice, vet, client, phone } = await createTexting();
    await phone.sendText(practice, "STOP");
    await phone.sendText(practice, "start");
    await vet.sendMessage(client, { body: "Welcome back" });
    expect((await phone.waitForText()).body).toBe("Welcome back");
  });
});

describe("the sweep", () => {
  test("recovers texts and media that arrived while the server was down, once and in order", async () => {
    const { practice, phone, listMessages } = await createTexting();
    await stack.stopServer();
    await phone.sendText(practice, "First");
    await phone.sendText(practice, "Second", [photo]);
    await stack.startServer();
    await expect.poll(listMessages).toHaveLength(2);
    await stack.advanceClock(MINUTE_MS);
    expect(await listMessages()).toMatchObject([
      { body: "Second", mediaType: "image" },
      { body: "First" },
    ]);
  });

  test("recovers media whose list answers 404 at first", async () => {
    const { practice, phone, listMessages } = await createTexting();
    stack.telephony.state.faults.interceptWebhook = () => Promise.resolve("");
    await phone.sendText(practice, "Look", [photo]);
    stack.telephony.state.faults.mediaNotFoundCount = 1;
    await stack.advanceClock(MINUTE_MS);
    expect(await listMessages()).toMatchObject([{ body: "Look", mediaType: "image" }]);
  });

  test("does not let an old STOP override a newer START", async () => {
    const { practice, vet, client, phone } = await createTexting();
    await stack.stopServer();
    await phone.sendText(practice, "STOP");
    await stack.advanceClock(MINUTE_MS);
    await stack.telephony.suspendService();
    await stack.startServer();
    await phone.sendText(practice, "START");
    await stack.telephony.resumeService();
    await stack.advanceClock(MINUTE_MS);
    expect(await vet.getThread(client)).toMatchObject({
      items: [{ body: "STOP" }, { body: "START" }],
      client: { optOutKeyword: null },
    });
  });
});
