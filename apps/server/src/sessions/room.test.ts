import { createHmac } from "node:crypto";

import type { ApiClient, Credentials } from "@longlead/shared/api/client";
import { clientsApi } from "@longlead/shared/api/clients";
import { companionApi } from "@longlead/shared/api/companion";
import { sessionsApi } from "@longlead/shared/api/sessions";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@longlead/shared/durations";
import { isClientWaiting } from "@longlead/shared/rules/sessionState";
import type { Presence } from "@longlead/shared/schemas/room";
import {
  createScenario,
  createStaff,
  linkCompanion,
  SUPPORT_STAFF,
} from "@longlead/test/support/actors";
import { connectRecordingSocket } from "@longlead/test/support/sockets";
import { startSuiteStack } from "@longlead/test/support/suite";
import { describe, expect, test } from "vitest";

import { removeMember } from "../practices/setup";

const TURN_SECRET = "turn-secret";
const stack = await startSuiteStack({
  environment: { TURN_URLS: "turn:127.0.0.1:3478", TURN_SECRET },
});

async function createConsult({ hasVcpr = true, startsInMs = 0 } = {}) {
  const scenario = await createScenario(stack);
  const { vet, client } = scenario;
  const companion = await linkCompanion(stack, client);
  if (hasVcpr) await vet.confirmVcpr(client);
  const { id } = await vet.bookSession(client, {
    scheduledAt: new Date(stack.context.clock.getDate().getTime() + startsInMs).toISOString(),
  });

  const requestAdmission = ({ api, credentials }: { api: ApiClient; credentials: Credentials }) =>
    api.sendRequest(credentials.practiceId ? sessionsApi.joinSession : companionApi.joinSession, {
      id,
    });

  async function enterRoom(actor: { api: ApiClient; credentials: Credentials }) {
    const admission = await requestAdmission(actor);
    const socket = await connectRecordingSocket(stack.url, actor.credentials);
    const sendPresence = (overrides: Partial<Presence> = {}) =>
      socket.sendRequest("room:presence", {
        ...admission,
        audioEnabled: true,
        videoEnabled: true,
        ...overrides,
      });
    await sendPresence();
    return {
      ...socket,
      admission,
      sendPresence,
      leaveRoom: () =>
        socket.sendRequest("room:leave", { sessionId: id, connectionId: admission.connectionId }),
    };
  }

  return {
    ...scenario,
    id,
    companion,
    requestAdmission,
    enterRoom,
    getSession: () => vet.getSession({ id }),
  };
}

describe("the gate", () => {
  test("refuses staff without a relationship", async () => {
    const { vet, requestAdmission } = await createConsult({ hasVcpr: false });
    await expect(requestAdmission(vet)).rejects.toMatchObject({
      status: 409,
      code: "relationship_required",
    });
  });

  test("holds the client outside and shows staff that they are waiting", async () => {
    const { companion, requestAdmission, getSession } = await createConsult({ hasVcpr: false });
    await expect(requestAdmission(companion)).rejects.toMatchObject({
      code: "relationship_required",
    });
    const session = await getSession();
    expect([session.status, isClientWaiting(session)]).toEqual(["scheduled", true]);
  });

  test("refuses a token that was issued before the relationship was withdrawn", async () => {
    const { vet, client, enterRoom } = await createConsult();
    const seat = await enterRoom(vet);
    await vet.api.sendRequest(clientsApi.withdrawVcpr, {
      id: client.pets[0]!.id,
      body: { reason: "Wrong pet" },
    });
    expect(await seat.sendPresence()).toMatchObject({ status: 409 });
  });

  test("opens ten minutes before the start", async () => {
    const { vet, requestAdmission, getSession } = await createConsult({
      startsInMs: 12 * MINUTE_MS,
    });
    await expect(requestAdmission(vet)).rejects.toMatchObject({ code: "session_not_open" });
    await stack.advanceClock(2 * MINUTE_MS);
    await requestAdmission(vet);
    expect((await getSession()).status).toBe("live");
  });
});

describe("tokens", () => {
  test("come with relay credentials that are fresh a day after booking", async () => {
    const { vet, requestAdmission } = await createConsult({ startsInMs: DAY_MS });
    await stack.advanceClock(DAY_MS);
    const { username, credential } = (await requestAdmission(vet)).iceServers[0]!;
    expect(parseInt(username) * SECOND_MS).toBeGreaterThan(stack.context.clock.getDate().getTime());
    expect(credential).toBe(createHmac("sha1", TURN_SECRET).update(username).digest("base64"));
  });

  test("are refused for another session's room", async () => {
    const { vet, client, enterRoom } = await createConsult();
    const { roomName } = await vet.bookSession(client);
    expect(await (await enterRoom(vet)).sendPresence({ roomName })).toMatchObject({
      error: { code: "room_token_invalid" },
    });
  });

  test("are refused from another participant", async () => {
    const { vet, companion, enterRoom } = await createConsult();
    const { token } = (await enterRoom(vet)).admission;
    expect(await (await enterRoom(companion)).sendPresence({ token })).toMatchObject({
      error: { code: "room_token_invalid" },
    });
  });

  test("are refused once the session has ended", async () => {
    const { id, vet, enterRoom } = await createConsult();
    const seat = await enterRoom(vet);
    await vet.api.sendRequest(sessionsApi.endSession, { id });
    expect(await seat.sendPresence()).toMatchObject({ error: { code: "session_closed" } });
  });
});

describe("the room", () => {
  test("relays a signal to its recipient, marked with its sender", async () => {
    const { vet, companion, enterRoom } = await createConsult();
    const host = await enterRoom(vet);
    const guest = await enterRoom(companion);
    await host.sendRequest("room:signal", {
      connectionId: guest.admission.connectionId,
      signal: { type: "key_frame_request" },
    });
    await expect
      .poll(() => guest.listPayloads("room:signal"))
      .toEqual([
        { connectionId: host.admission.connectionId, signal: { type: "key_frame_request" } },
      ]);
  });

  test("lists a person once after they join again", async () => {
    const { vet, enterRoom } = await createConsult();
    const first = await enterRoom(vet);
    const second = await enterRoom(vet);
    await first.leaveRoom();
    expect((await second.sendPresence()).roster.entries).toMatchObject([
      { connectionId: second.admission.connectionId },
    ]);
  });

  test("keeps the fourth seat for the client", async () => {
    const { practice, companion, requestAdmission, enterRoom } = await createConsult();
    for (let memberIndex = 0; memberIndex < 3; memberIndex += 1)
      await enterRoom(await createStaff(stack, practice));
    await expect(requestAdmission(await createStaff(stack, practice))).rejects.toMatchObject({
      code: "room_full",
    });
    expect((await (await enterRoom(companion)).sendPresence()).roster.entries).toHaveLength(4);
  });

  test("drops a member who is removed from the practice", async () => {
    const { practice, vet, enterRoom } = await createConsult();
    const support = await createStaff(stack, practice, SUPPORT_STAFF);
    await enterRoom(support);
    const host = await enterRoom(vet);
    await removeMember(practice.scope, support.key);
    await expect
      .poll(() => host.listPayloads("room:roster").at(-1)?.entries)
      .toMatchObject([{ name: "Dr. Ife Okafor" }]);
  });
});

describe("ending", () => {
  test("happens at once when both parties leave", async () => {
    const { vet, companion, enterRoom, getSession } = await createConsult();
    const host = await enterRoom(vet);
    await (await enterRoom(companion)).leaveRoom();
    expect((await getSession()).status).toBe("live");
    await host.leaveRoom();
    expect((await getSession()).status).toBe("ended");
  });

  test("happens 60 seconds after both connections are lost", async () => {
    const { vet, companion, enterRoom, getSession } = await createConsult();
    await enterRoom(vet);
    await enterRoom(companion);
    await stack.advanceClock(40 * SECOND_MS);
    expect((await getSession()).status).toBe("live");
    await stack.advanceClock(21 * SECOND_MS);
    expect((await getSession()).status).toBe("ended");
  });

  test("waits until 15 minutes past the start when the parties have not met", async () => {
    const { vet, enterRoom, getSession } = await createConsult();
    await (await enterRoom(vet)).leaveRoom();
    await stack.advanceClock(14 * MINUTE_MS);
    expect((await getSession()).status).toBe("live");
    await stack.advanceClock(MINUTE_MS);
    expect(await getSession()).toMatchObject({ status: "ended", metAt: null });
  });

  test("does not count a server outage against the participants", async () => {
    const { vet, companion, enterRoom, getSession } = await createConsult();
    await enterRoom(vet);
    await enterRoom(companion);
    await stack.stopServer();
    await stack.advanceClock(5 * MINUTE_MS);
    await stack.startServer();
    await stack.waitForDueJobs();
    expect((await getSession()).status).toBe("live");
  });

  test("a join that races a cancellation has exactly one outcome", async () => {
    const { id, vet, companion, requestAdmission, getSession } = await createConsult();
    const results = await Promise.allSettled([
      requestAdmission(companion),
      vet.api.sendRequest(sessionsApi.cancelSession, { id }),
    ]);
    const expected =
      (await getSession()).status === "live"
        ? ["fulfilled", "rejected"]
        : ["rejected", "fulfilled"];
    expect(results.map(({ status }) => status)).toEqual(expected);
  });

  test("a join that races the deadline job is refused", async () => {
    const { vet, requestAdmission } = await createConsult();
    await stack.stopServer();
    await stack.advanceClock(15 * MINUTE_MS);
    await stack.startServer();
    await expect(requestAdmission(vet)).rejects.toMatchObject({ code: "session_closed" });
  });
});
