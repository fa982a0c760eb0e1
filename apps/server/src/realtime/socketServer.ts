import type { Server as HttpServer } from "node:http";

import { COMPANION_NAMESPACE } from "@longlead/shared/realtime/events";
import { createAdapter } from "@socket.io/postgres-adapter";
import type pg from "pg";
import type { Logger } from "pino";
import { type DefaultEventsMap, Server, type Socket } from "socket.io";

import { companionNamespace } from "../companion/namespace";
import type { Context } from "../context";
import type { RequestTracker } from "../requestTracker";
import type { Bus, BusMessage } from "./bus";
import { emitBusMessage } from "./fanOut";
import { attachNamespace } from "./namespace";
import { pushStaffAlerts } from "./pushAlerts";
import { disconnectRevokedSockets } from "./revocation";
import type { Namespaces, SocketData } from "./socketTypes";
import { staffNamespace } from "./staffNamespace";

const MAX_EVENT_BYTES = 256_000;
/** The adapter's default of 8,000 is one byte more than NOTIFY accepts. */
const MAX_NOTIFY_BYTES = 7900;
/** Other servers get messages in batches, which costs one NOTIFY instead of one per event. */
const RELAY_BATCH_MS = 20;
const ACCESS_CHECK_INTERVAL_MS = 3000;
const RELAY_EVENT = "bus:batch";

interface SocketServer {
  bus: Bus;
  attachServer(httpServer: HttpServer, context: Context, tracker: RequestTracker): void;
  /** Also closes the attached HTTP server. */
  close(): Promise<void>;
}

/** One change reaches staff as several events and an ack; this sends them in one TCP write. */
function coalesceWrites({ conn, request }: Socket): void {
  conn.on("packetCreate", () => {
    if (request.socket.writableCorked) return;
    request.socket.cork();
    setImmediate(() => request.socket.uncork());
  });
}

export function createSocketServer(pool: pg.Pool, logger: Logger): SocketServer {
  const logFailure = (error: unknown): void => logger.warn({ error }, "realtime delivery failed");
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>({
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: createAdapter(pool, { payloadThreshold: MAX_NOTIFY_BYTES, errorHandler: logFailure }),
  });
  const namespaces: Namespaces = { staff: io.of("/"), companion: io.of(COMPANION_NAMESPACE) };
  const relayBatch: BusMessage[] = [];
  let context: Context | undefined;
  let accessTimer: NodeJS.Timeout | undefined;

  function checkAccess(): void {
    if (context) disconnectRevokedSockets(context, namespaces).catch(logFailure);
  }

  function deliverMessage(message: BusMessage): void {
    if (message.type === "access_revoked") checkAccess();
    else emitBusMessage(namespaces, message);
  }

  async function flushRelayBatch(): Promise<void> {
    const hasOtherServers = (await namespaces.staff.adapter.serverCount()) > 1;
    const messages = relayBatch.splice(0);
    if (hasOtherServers && messages.length > 0) io.serverSideEmit(RELAY_EVENT, messages);
  }

  namespaces.staff.on("connection", coalesceWrites);
  io.on(RELAY_EVENT, (messages: BusMessage[]) => messages.forEach(deliverMessage));

  return {
    bus: {
      publishMessage(message) {
        deliverMessage(message);
        if (relayBatch.push(message) === 1)
          setTimeout(() => void flushRelayBatch(), RELAY_BATCH_MS);
        if (context && message.type === "changes")
          pushStaffAlerts(context, message.practiceId, message.changes).catch(logFailure);
      },
    },
    attachServer(httpServer, serverContext, tracker) {
      context = serverContext;
      attachNamespace(context, namespaces.staff, staffNamespace, tracker);
      attachNamespace(context, namespaces.companion, companionNamespace, tracker);
      // The periodic check covers token expiry and a lost `access_revoked` message.
      accessTimer = setInterval(checkAccess, ACCESS_CHECK_INTERVAL_MS);
      io.attach(httpServer);
    },
    async close() {
      clearInterval(accessTimer);
      await flushRelayBatch();
      await io.close();
    },
  };
}
