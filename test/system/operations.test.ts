import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

import { startServer } from "@longlead/server/server";
import { authApi } from "@longlead/shared/api/auth";
import { createApiClient } from "@longlead/shared/api/client";
import { clientsApi } from "@longlead/shared/api/clients";
import { conversationsApi } from "@longlead/shared/api/conversations";
import { practicesApi } from "@longlead/shared/api/practices";
import { DAY_MS } from "@longlead/shared/durations";
import sql from "sql-template-tag";
import { expect, onTestFinished, test } from "vitest";

import { createPhoneNumber, createScenario } from "../support/actors";
import { createTestDatabase } from "../support/database";
import { getPhone } from "../support/phones";
import { SERVER_BUNDLE, startServerProcess } from "../support/serverProcess";
import { closeSockets, connectSocket } from "../support/sockets";
import { startSuiteStack } from "../support/suite";
import { waitUntil } from "../support/wait";
import { CLINICAL_NOTE, createWorld, SMS_BODY } from "./support/world";

const runProgram = promisify(execFile);
const stack = await startSuiteStack();

async function createEmptyDatabase(): Promise<string> {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function startServerOn(databaseUrl: string) {
  const server = await startServerProcess({ ...stack.environment, DATABASE_URL: databaseUrl });
  onTestFinished(async () => void (await server.stopProcess()));
  return server;
}

test("two servers can start at once on an empty database", async () => {
  const databaseUrl = await createEmptyDatabase();
  const servers = await Promise.all([startServerOn(databaseUrl), startServerOn(databaseUrl)]);
  expect(await Promise.all(servers.map((server) => server.stopProcess("SIGTERM")))).toEqual([0, 0]);
});

test("jobs go on after the database fails to record one's result", async () => {
  const { vet, client } = await createScenario(stack);
  await stack.waitForDueJobs();
  for (const statement of [
    sql`CREATE SEQUENCE completion_count`,
    sql`CREATE FUNCTION fail_once() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      ASSERT nextval('completion_count') > 1; RETURN OLD; END $$`,
    sql`CREATE TRIGGER fail_once BEFORE DELETE ON graphile_worker._private_jobs
      FOR EACH ROW EXECUTE FUNCTION fail_once()`,
  ]) {
    await stack.context.db.execute(statement);
  }

  for (const body of ["First", "Second"]) {
    await vet.sendMessage(client, { body });
    await stack.waitForDueJobs();
  }

  expect(getPhone(stack, client).listTexts()).toMatchObject([
    { body: "First" },
    { body: "Second" },
  ]);
});

test("a server can be stopped as soon as it has started", async () => {
  const server = await startServer({ ...stack.context.settings, PORT: 0 }, stack.context);

  await expect(server.close()).resolves.toBeUndefined();
});

test("a stopping server finishes a request whose socket it has already closed", async () => {
  const { vet, client } = await createScenario(stack);
  const socket = await connectSocket(stack.url, vet.credentials);
  onTestFinished(closeSockets);
  const message = { id: randomUUID(), conversationId: client.conversationId, body: "Last one" };

  const { stopping } = await stack.context.db.runTransaction(async (transaction) => {
    await transaction.execute(sql`LOCK rate_limits`);
    socket.emit("message:send", message);
    await stack.waitForBlockedQueries(1);
    const stopping = stack.stopServer();
    await waitUntil(() => socket.disconnected);
    await setTimeout(500);
    return { stopping };
  });
  await stopping;
  await stack.startServer();

  expect(await vet.getMessage(message)).toMatchObject({ body: "Last one" });
});

test("a missing setting stops the start with its name", async () => {
  await expect(
    runProgram(process.execPath, [SERVER_BUNDLE], {
      env: { ...stack.environment, SECRET_KEY: "" },
    }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: "Longlead could not start: SECRET_KEY is required\n",
  });
});

test("a dump restored into an empty database brings back the records and the media", async () => {
  const world = await createWorld(stack);
  await world.readSettledRevision();
  const restoredUrl = await createEmptyDatabase();
  await runProgram("bash", [
    "-c",
    'set -o pipefail; pg_dump --format=custom "$0" | pg_restore --exit-on-error --dbname "$1"',
    stack.environment.DATABASE_URL!,
    restoredUrl,
  ]);

  const api = createApiClient({
    serverUrl: (await startServerOn(restoredUrl)).url,
    credentials: world.vet.credentials,
  });
  expect(
    await api.sendRequest(conversationsApi.getThreadPage, { id: world.client.conversationId }),
  ).toEqual(await world.vet.getThread(world.client));
  expect(Buffer.from(await api.downloadMedia(world.message.mediaUrl!))).toEqual(
    Buffer.from(await world.vet.api.downloadMedia(world.message.mediaUrl!)),
  );
});

test("a request is logged as JSON under the id that its response carries", async () => {
  const requestId = (await fetch(`${stack.url}/api/health`)).headers.get("X-Request-Id");
  await expect
    .poll(() => stack.logLines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ requestId, route: "/health", status: 200 }));
});

test("logs hold no bodies, notes, names, numbers, search terms or tokens", async () => {
  const { vet, client, readSettledRevision } = await createWorld(stack);
  await vet.api.sendRequest(clientsApi.listClients, { query: { q: "needle" } });
  await readSettledRevision();
  const secrets = [
    SMS_BODY,
    CLINICAL_NOTE,
    "Whitlock",
    client.mobileE164.slice(1),
    "needle",
    vet.credentials.token,
  ];
  expect(secrets.filter((secret) => stack.logLines.join().includes(secret))).toEqual([]);
});

test("expired codes, attempts and tokens are deleted", async () => {
  const { vet, client } = await createScenario(stack);
  await vet.api.sendRequest(clientsApi.sendInvite, { id: client.id, body: { id: randomUUID() } });
  await vet.api.sendRequest(practicesApi.changeMobile, {
    body: { mobileE164: createPhoneNumber() },
  });
  await vet.api.sendRequest(authApi.startSignIn, { body: { returnTo: "longlead://callback" } });
  await stack.advanceClock(15 * DAY_MS);
  const remainingCount = await stack.context.db.execute(sql`
    SELECT FROM link_codes UNION ALL SELECT FROM mobile_confirmations
    UNION ALL SELECT FROM sign_in_attempts UNION ALL SELECT FROM member_tokens`);
  expect(remainingCount).toBe(0);
});

test("an idle connection stays open for longer than a proxy's two minutes", async () => {
  const response = await fetch(`${stack.url}/api/health`);
  expect(response.headers.get("Keep-Alive")).toBe("timeout=130");
});
