import { startHttpServer } from "@longlead/dev/support/httpServer";
import type { MessageStatus } from "@longlead/shared/schemas/messages";
import { Server } from "socket.io";

/** Acknowledges every send, then replays `receipts` for it. */
export async function startScriptedSocketServer(receipts: MessageStatus[]) {
  const { server, url, port } = await startHttpServer();
  const io = new Server(server);
  io.on("connection", (socket) => {
    socket.on("heartbeat", (_payload, acknowledge) => acknowledge({ revision: 0 }));
    socket.on("message:send", (input, acknowledge) => {
      acknowledge({ ...input, status: "queued", version: 1 });
      receipts.forEach((status, index) =>
        socket.emit("message:status", { ...input, status, version: index + 2 }),
      );
    });
  });
  return { url, port, close: () => io.close() };
}
