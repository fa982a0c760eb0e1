import { randomUUID } from "node:crypto";

import { writePractice } from "@longlead/server/changes/service";
import { removeMember } from "@longlead/server/practices/setup";
import { callsApi } from "@longlead/shared/api/calls";
import { createApiClient } from "@longlead/shared/api/client";
import { companionApi } from "@longlead/shared/api/companion";
import { messagesApi } from "@longlead/shared/api/messages";
import { sessionsApi } from "@longlead/shared/api/sessions";
import { createConnection } from "@longlead/shared/realtime/connection";
import { COMPANION_NAMESPACE, type CompanionProtocol } from "@longlead/shared/realtime/events";
import { APP_ROUTE } from "@longlead/shared/rules/identity";
import type { Client } from "@longlead/shared/schemas/clients";
import sql from "sql-template-tag";
import { afterAll, afterEach, expect, onTestFinished, test, vi } from "vitest";

import { createHistory, sortMessages } from "../../apps/companion/src/services/history";
import { createScenario, linkCompanion } from "../support/actors";
import { startCluster } from "../support/cluster";
import { openHeadlessDevice } from "../support/headlessDevice";
import { createMemoryStorage } from "../support/memoryStorage";
import { getPhone } from "../support/phones";
import { closeSockets, connectRecordingSocket } from "../support/sockets";
import { waitUntil } from "../support/wait";

const cluster = await startCluster();
const { stack, servers } = cluster;
afterAll(cluster.close);
afterEach(closeSockets);

async function connectAcrossServers() {
  const scenario = await createScenario(stack);
  const companion = await linkCompanion(stack, scenario.client);
  return {
    ...scenario,
    companion,
    staffSocket: await connectRecordingSocket(servers[0].url, scenario.vet.credentials),
    clientSocket: await connectRecordingSocket(servers[1].url, companion.credentials),
  };
}

test("chat crosses servers, at every size around the NOTIFY limit", async () => {
  const { client, staffSocket, clientSocket } = await connectAcrossServers();
  for (const length of [1, 6000, 6500, 7000, 8000]) {
    const { id } = await staffSocket.sendRequest("message:send", {
      id: randomUUID(),
      conversationId: client.conversationId,
      body: "x".repeat(length),
    });
    await expect.poll(() => clientSocket.listPayloads("message:new").at(-1)?.id).toBe(id);
  }
});

test("video signalling crosses servers", async () => {
  const { vet, client, companion, staffSocket, clientSocket } = await connectAcrossServers();
  await vet.confirmVcpr(client);
  const { id } = await vet.bookSession(client);
  const guest = await companion.api.sendRequest(companionApi.joinSession, { id });
  await clientSocket.sendRequest("room:presence", {
    ...guest,
    audioEnabled: true,
    videoEnabled: true,
  });
  await staffSocket.sendRequest("room:presence", {
    ...(await vet.api.sendRequest(sessionsApi.joinSession, { id })),
    audioEnabled: true,
    videoEnabled: true,
  });
  await staffSocket.sendRequest("room:signal", {
    connectionId: guest.connectionId,
    signal: { type: "offer", offerNumber: 1, sdp: "a".repeat(12_000) },
  });
  await expect
    .poll(() => clientSocket.listPayloads("room:signal"))
    .toMatchObject([{ signal: { type: "offer" } }]);
});

test("a call works with its webhooks spread over both servers", async () => {
  const { vet, client, staffSocket } = await connectAcrossServers();
  await createApiClient({ serverUrl: servers[1].url, credentials: vet.credentials }).sendRequest(
    callsApi.placeCall,
    { body: { id: randomUUID(), clientId: client.id } },
  );
  await getPhone(stack, vet).acceptCall();
  await getPhone(stack, client).answerCall();
  await getPhone(stack, client).endCall();
  await expect
    .poll(() => staffSocket.listPayloads("call:update"))
    .toContainEqual(expect.objectContaining({ outcome: "completed" }));
});

test("a removed member is disconnected from both servers", async () => {
  const { practice, vet } = await createScenario(stack);
  const sockets = await Promise.all(
    servers.map(({ url }) => connectRecordingSocket(url, vet.credentials)),
  );
  await removeMember(practice.scope, vet.key);
  await expect.poll(() => sockets.map(({ socket }) => socket.connected)).toEqual([false, false]);
});

test("both servers together allow only ten guesses at a link code", async () => {
  const guesses = Array.from({ length: 30 }, (_, index) =>
    createApiClient({ serverUrl: servers[index % 2]!.url })
      .sendRequest(companionApi.redeemLinkCode, { body: { code: `GUESS${100 + index}` } })
      .catch((error) => error.status),
  );
  expect((await Promise.all(guesses)).filter((status) => status !== 429)).toEqual(
    Array(10).fill(422),
  );
});

test("SIGTERM lets a request in progress finish, then exits with 0", async () => {
  const { practice, vet, client } = await createScenario(stack);
  const api = createApiClient({ serverUrl: servers[0].url, credentials: vet.credentials });
  onTestFinished(() => cluster.restartServer(0));

  const outcomes = await writePractice(practice.scope, async () => {
    const request = api.sendRequest(messagesApi.sendMessage, {
      body: { id: randomUUID(), conversationId: client.conversationId, body: "Last one" },
    });
    await stack.waitForBlockedQueries(1);
    const exit = servers[0].stopProcess("SIGTERM");
    await waitUntil(() =>
      fetch(`${servers[0].url}/api/health`).then(
        () => false,
        () => true,
      ),
    );
    return [request, exit];
  });
  expect(await Promise.all(outcomes)).toMatchObject([{ body: "Last one" }, 0]);
});

/** The companion's own connection and history, without a screen. */
async function openHeadlessCompanion(client: Client) {
  const { api, credentials } = await linkCompanion(stack, client);
  const history = createHistory(api, createMemoryStorage(), vi.fn());
  await history.catchUp(0);
  const connection = createConnection<CompanionProtocol>({
    url: stack.url + COMPANION_NAMESPACE,
    credentials,
    onAccessLost: vi.fn(),
    onHeartbeat: (revision) => void history.catchUp(revision).catch(vi.fn()),
  });
  connection.addListener("message:new", (message) => history.storeMessages([message]));
  connection.open();
  onTestFinished(connection.close);
  return () => sortMessages(history.store.getState().messages);
}

test(
  "1,000 messages arrive once and in order through cuts, kills, a database drop and a provider outage",
  { timeout: 240_000 },
  async () => {
    const { practice, vet } = await createScenario(stack);
    const smsRoute = { channel: "sms", sentAs: "practice", fromE164: practice.lineE164 } as const;
    const recipients = await Promise.all(
      Array.from({ length: 10 }, async (_, index) => {
        const client = await vet.addClient();
        return index % 2
          ? { client, route: smsRoute, listReceived: getPhone(stack, client).listTexts }
          : { client, route: APP_ROUTE, listReceived: await openHeadlessCompanion(client) };
      }),
    );
    const device = openHeadlessDevice(stack.url, vet.credentials);
    onTestFinished(device.close);

    const faults = [
      cluster.balancer.dropConnections,
      () => cluster.restartServer(0),
      stack.dropDatabaseConnections,
      () => cluster.restartServer(1),
      stack.telephony.suspendService,
      cluster.balancer.dropConnections,
      stack.telephony.resumeService,
      () => Promise.all([cluster.restartServer(0), cluster.restartServer(1)]),
      stack.dropDatabaseConnections,
      cluster.balancer.dropConnections,
    ];
    const expectedBodies: string[] = [];
    for (const injectFault of faults) {
      for (let index = 0; index < 10; index += 1) {
        expectedBodies.push(`Message ${expectedBodies.length}`);
        for (const { client, route } of recipients)
          device.writeMessage(client.conversationId, expectedBodies.at(-1)!, route);
      }
      await waitUntil(() => device.countUnsent() < 90, 60_000);
      await injectFault();
      await waitUntil(() => device.countUnsent() === 0, 60_000);
    }

    await waitUntil(
      async () =>
        (await stack.context.db.execute(sql`SELECT FROM messages WHERE status = 'queued'`)) === 0,
      90_000,
    );
    for (const { client, listReceived } of recipients) {
      const rows = await stack.context.db.queryRows<{ body: string }>(
        sql`SELECT body FROM messages WHERE conversation_id = ${client.conversationId} ORDER BY created_at`,
      );
      expect(rows.map(({ body }) => body).filter((body) => body.startsWith("Message"))).toEqual(
        expectedBodies,
      );
      await expect.poll(() => listReceived().map(({ body }) => body)).toEqual(expectedBodies);
    }
  },
);
