import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

import { LOOPBACK } from "@longlead/dev/support/httpServer";

/** A link between one party and a server that a test can cut. Several ports are used in turn. */
export async function startTcpProxy(targetPorts: number[], listenPort = 0) {
  const sockets = new Set<Socket>();
  let connectionCount = 0;
  let mode: "open" | "cut" | "responses_lost" = "open";

  const server = createServer({ noDelay: true }, (downstream) => {
    if (mode === "cut") return downstream.destroy();
    connectionCount += 1;
    const upstream = connect({
      port: targetPorts[connectionCount % targetPorts.length]!,
      host: LOOPBACK,
      noDelay: true,
    });
    for (const [socket, peer] of [
      [downstream, upstream],
      [upstream, downstream],
    ] as const) {
      sockets.add(socket);
      socket.on("error", () => peer.destroy());
      socket.on("close", () => sockets.delete(socket) && peer.end());
    }
    downstream.pipe(upstream);
    upstream.on("data", (chunk) => mode === "open" && downstream.write(chunk));
  });
  await once(server.listen(listenPort, LOOPBACK), "listening");

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    dropConnections,
    setMode(newMode: typeof mode) {
      mode = newMode;
      if (mode === "cut") dropConnections();
    },
    close() {
      server.close();
      dropConnections();
    },
  };
}
export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
