import { startHttpServer } from "@longlead/dev/support/httpServer";
import { startScriptedSocketServer } from "@longlead/test/support/scriptedSocketServer";
import { startTcpProxy } from "@longlead/test/support/tcpProxy";
import { expect, onTestFinished, test, vi } from "vitest";

import { createConnection } from "./connection";
import type { StaffProtocol } from "./events";

const MESSAGE_INPUT = { id: "1", conversationId: "a", body: "Hello" };

function openConnection(url: string) {
  const connection = createConnection<StaffProtocol>({
    url,
    credentials: { token: "token" },
    onHeartbeat: vi.fn(),
    onAccessLost: vi.fn(),
  });
  const statuses: string[] = [];
  connection.store.subscribe(({ status }) => statuses.push(status));
  connection.open();
  onTestFinished(connection.close);
  return { connection, statuses };
}

test("delivers the acknowledgement and then the receipts", async () => {
  const server = await startScriptedSocketServer(["sent", "delivered"]);
  onTestFinished(server.close);
  const { connection, statuses } = openConnection(server.url);
  const receipts: string[] = [];
  connection.addListener("message:status", ({ status }) => receipts.push(status));
  await expect.poll(() => statuses).toEqual(["online"]);

  expect(await connection.sendRequest("message:send", MESSAGE_INPUT)).toMatchObject({
    id: "1",
    status: "queued",
  });
  await expect.poll(() => receipts).toEqual(["sent", "delivered"]);
});

test("is offline behind a captive portal that answers every request", async () => {
  const portal = await startHttpServer((_request, response) =>
    response.end("<html>Accept the terms</html>"),
  );
  onTestFinished(portal.close);
  const { statuses } = openConnection(portal.url);
  await expect.poll(() => statuses[0]).toBe("offline");
});

test("a probe replaces a socket that has silently died", async () => {
  const server = await startScriptedSocketServer([]);
  const link = await startTcpProxy([server.port]);
  onTestFinished(server.close);
  onTestFinished(link.close);
  const { connection, statuses } = openConnection(link.url);
  await expect.poll(() => statuses).toEqual(["online"]);

  link.setMode("responses_lost");
  connection.store.subscribe(() => link.setMode("open"));
  connection.probeServer();
  await expect.poll(() => statuses).toEqual(["online", "offline", "online"]);
});
