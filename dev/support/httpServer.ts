import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

export const LOOPBACK = "127.0.0.1";

export interface LocalServer {
  server: Server;
  port: number;
  url: string;
  close: () => Promise<void>;
}

export async function startHttpServer(
  listener?: RequestListener,
  host = LOOPBACK,
  requestedPort = 0,
): Promise<LocalServer> {
  const server = createServer(listener);
  await once(server.listen(requestedPort, host), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    server,
    port,
    url: `http://${host}:${port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

const FIRST_RESERVED_PORT = 12_000;
const RESERVED_PORT_COUNT = 18_000;

/** Picks a port below the ephemeral range, so that no outgoing connection takes it before its use. */
export async function findFreePort(): Promise<number> {
  const port = FIRST_RESERVED_PORT + Math.floor(Math.random() * RESERVED_PORT_COUNT);
  const probe = await startHttpServer(undefined, LOOPBACK, port).catch(() => null);
  await probe?.close();
  return probe ? port : findFreePort();
}
