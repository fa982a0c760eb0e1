import { clientsApi } from "@longlead/shared/api/clients";
import { conversationsApi } from "@longlead/shared/api/conversations";
import { sessionsApi } from "@longlead/shared/api/sessions";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@longlead/shared/durations";
import {
  createScenario,
  createStaff,
  getDaytimeZone,
  linkCompanion,
  SUPPORT_STAFF,
} from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { startSuiteStack } from "@longlead/test/support/suite";
import { describe, expect, test } from "vitest";

const stack = await startSuiteStack();
const getTimeIn = (offsetMs: number) =>
  new Date(stack.context.clock.getDate().getTime() + offsetMs).toISOString();

describe("booking", () => {
  test("refuses a past time", async () => {
    const { vet, client } = await createScenario(stack);
    await expect(
      vet.bookSession(client, { scheduledAt: getTimeIn(-HOUR_MS) }),
    ).rejects.toMatchObject({ fields: { scheduledAt: "This time has already passed." } });
  });

  test("refuses another client's pet", async () => {
    const { vet, client } = await createScenario(stack);
    const other = await vet.addClient();
    await expect(vet.bookSession(client, { petId: other.pets[0]!.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test("tells a linked client in the conversation and by push, in the practice's time zone", async () => {
    const { vet, client } = await createScenario(stack);
    await linkCompanion(stack, client);
    await vet.bookSession(client, { scheduledAt: "2090-07-03T18:30:00Z" });
    const body =
      "Your video consult for Biscuit is booked for Mon, Jul 3, 2090 at 2:30 PM (New York time).";
    expect((await vet.getThread(client)).items).toMatchObject([{ channel: "app", body }]);
    await expect
      .poll(() => stack.push.clientNotifications.at(-1))
      .toMatchObject({ clientId: client.id, body });
  });

  test("texts the invite to a client without the companion", async () => {
    const { vet, client } = await createScenario(stack);
    await vet.bookSession(client, { scheduledAt: getTimeIn(DAY_MS) });
    expect((await getPhone(stack, client).waitForText()).body).toMatch(
      /is booked for .* enter the code \w{8}/,
    );
  });

  test("mails a confirmation", async () => {
    const { vet } = await createScenario(stack);
    await vet.bookSession(await vet.addClient({ email: "dana@example.com" }), {
      scheduledAt: getTimeIn(DAY_MS),
    });
    await expect
      .poll(() => stack.mailbox.mails)
      .toMatchObject([{ to: "dana@example.com", text: expect.stringContaining("is booked for") }]);
  });

  test("lists only today's sessions under Video today", async () => {
    const { practice, vet, client } = await createScenario(stack);
    await practice.changeSetup({ timezone: getDaytimeZone() });
    await vet.bookSession(await vet.addClient(), { scheduledAt: getTimeIn(2 * DAY_MS) });
    await vet.bookSession(client);
    const { items } = await vet.api.sendRequest(conversationsApi.listConversations, {
      query: { filter: "video_today" },
    });
    expect(items).toMatchObject([{ clientId: client.id }]);
  });
});

describe("a session that nobody joins", () => {
  test("is missed 15 minutes after its start, and not before", async () => {
    const { vet, client } = await createScenario(stack);
    const session = await vet.bookSession(client);
    await stack.advanceClock(14 * MINUTE_MS);
    expect((await vet.getSession(session)).status).toBe("scheduled");
    await stack.advanceClock(MINUTE_MS);
    expect((await vet.getSession(session)).status).toBe("missed");
  });

  test("is missed when its deadline passes while the server is down", async () => {
    const { vet, client } = await createScenario(stack);
    const session = await vet.bookSession(client);
    await stack.stopServer();
    await stack.advanceClock(20 * MINUTE_MS);
    await stack.startServer();
    await expect.poll(() => vet.getSession(session)).toMatchObject({ status: "missed" });
  });

  test("gets a new deadline when it is rescheduled", async () => {
    const { vet, client } = await createScenario(stack);
    const session = await vet.bookSession(client);
    await vet.api.sendRequest(sessionsApi.updateSession, {
      id: session.id,
      body: { scheduledAt: getTimeIn(HOUR_MS) },
    });
    await stack.advanceClock(30 * MINUTE_MS);
    expect((await vet.getSession(session)).status).toBe("scheduled");
  });
});

describe("cancelling", () => {
  test("is open to the booker", async () => {
    const { practice, vet, client } = await createScenario(stack);
    const support = await createStaff(stack, practice, SUPPORT_STAFF);
    const { id } = await support.bookSession(client, { hostId: vet.id });
    expect((await support.api.sendRequest(sessionsApi.cancelSession, { id })).status).toBe(
      "cancelled",
    );
  });

  test("is refused to other support staff", async () => {
    const { practice, vet, client } = await createScenario(stack);
    const support = await createStaff(stack, practice, SUPPORT_STAFF);
    const { id } = await vet.bookSession(client);
    await expect(support.api.sendRequest(sessionsApi.cancelSession, { id })).rejects.toMatchObject({
      status: 403,
    });
  });
});

test("a withdrawn relationship stays in the history", async () => {
  const { vet, client } = await createScenario(stack);
  const id = client.pets[0]!.id;
  await vet.confirmVcpr(client);
  await vet.api.sendRequest(clientsApi.withdrawVcpr, { id, body: { reason: "Moved away" } });
  expect((await vet.getClient(client)).pets[0]!.vcpr).toBeNull();
  expect((await vet.api.sendRequest(clientsApi.listVcprs, { id })).items).toMatchObject([
    { confirmedBy: vet.id, withdrawalReason: "Moved away" },
  ]);
});

test("notes written by two members at once keep both texts", async () => {
  const { practice, vet, client } = await createScenario(stack);
  const support = await createStaff(stack, practice, SUPPORT_STAFF);
  const { id } = await vet.bookSession(client);
  await Promise.all([
    vet.api.sendRequest(sessionsApi.saveNotes, {
      id,
      body: { baseNotes: "", notes: "Incision dry." },
    }),
    support.api.sendRequest(sessionsApi.saveNotes, {
      id,
      body: { baseNotes: "", notes: "Weight 12 kg." },
    }),
  ]);
  expect((await vet.getSession({ id })).notes.split("\n").sort()).toEqual([
    "Incision dry.",
    "Weight 12 kg.",
  ]);
});
