import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as delay } from "node:timers/promises";

import type { Context, Services } from "./context";
import { createDatabase, createPool } from "./database/database";
import { migrateDatabase } from "./database/migrate";
import { createHttpApp } from "./http/app";
import { jobHandlers } from "./jobs/handlers";
import { startJobRunner } from "./jobs/runner";
import { createSocketServer } from "./realtime/socketServer";
import { createRequestTracker } from "./requestTracker";
import { createRateLimiter } from "./security/rateLimiter";
import { createSecrets } from "./security/secrets";
import type { Settings } from "./settings";

/** Longer than proxies keep an idle connection. A request on one that the server is closing fails. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;
const DRAIN_TIMEOUT_MS = 10_000;
const POOL_END_TIMEOUT_MS = 1000;
const IDLE_SWEEP_INTERVAL_MS = 50;

export interface RunningServer {
  context: Context;
  port: number;
  /** Stops accepting work, finishes the requests and jobs in progress, and releases everything. */
  close(): Promise<void>;
}

export async function startServer(settings: Settings, services: Services): Promise<RunningServer> {
  const pool = createPool(settings.DATABASE_URL, services.logger);
  await migrateDatabase(pool, services.logger);

  const sockets = createSocketServer(pool, services.logger);
  const context: Context = {
    ...services,
    settings,
    db: createDatabase(pool),
    bus: sockets.bus,
    secrets: createSecrets(settings.SECRET_KEY),
    rateLimiter: createRateLimiter(pool),
    availability: { since: services.clock.getDate() },
  };
  const tracker = createRequestTracker();
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createHttpApp(context, tracker),
  );
  sockets.attachServer(httpServer, context, tracker);
  await once(httpServer.listen(settings.PORT, settings.HOST), "listening");
  const jobRunner = startJobRunner(context, jobHandlers);

  const { port } = httpServer.address() as AddressInfo;
  services.logger.info({ host: settings.HOST, port }, "server listening");

  return {
    context,
    port,
    async close() {
      const idleTimer = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_SWEEP_INTERVAL_MS,
      );
      const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await Promise.all([sockets.close(), jobRunner.close()]);
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
      await Promise.race([
        tracker.waitForRequests(),
        delay(DRAIN_TIMEOUT_MS, null, { ref: false }),
      ]);
      // A socket adapter that is closed while it connects never releases its connection.
      await Promise.race([pool.end(), delay(POOL_END_TIMEOUT_MS)]);
    },
  };
}
