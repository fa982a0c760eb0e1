import { randomUUID } from "node:crypto";

import { type StandIns, startStandIns } from "@longlead/dev/standIns/standIns";
import { findFreePort, LOOPBACK } from "@longlead/dev/support/httpServer";
import type { Context } from "@longlead/server/context";
import { createDatabase, createPool } from "@longlead/server/database/database";
import { migrateDatabase } from "@longlead/server/database/migrate";
import { jobHandlers } from "@longlead/server/jobs/handlers";
import { createLogger } from "@longlead/server/logger";
import { createRateLimiter } from "@longlead/server/security/rateLimiter";
import { createSecrets } from "@longlead/server/security/secrets";
import { type RunningServer, startServer } from "@longlead/server/server";
import { parseSettings } from "@longlead/server/settings";
import sql from "sql-template-tag";

import { createTestDatabase } from "./database";
import { waitUntil } from "./wait";

const SERVER_CONNECTIONS = sql`
  pg_stat_activity WHERE datname = current_database() AND application_name <> 'harness'`;

/** A throwaway database, every stand-in, and a server in this process that can be stopped. */
export interface Stack extends Pick<StandIns, "mailbox" | "network" | "telephony" | "push"> {
  url: string;
  /** The settings for starting further servers on the same database. */
  environment: Record<string, string>;
  /** For arranging data. It has its own connections and publishes no events. */
  context: Context;
  logLines: string[];
  startServer: () => Promise<void>;
  stopServer: () => Promise<void>;
  /** Moves the server's clock and the job queue forward, and waits for the jobs that fall due. */
  advanceClock: (durationMs: number) => Promise<void>;
  waitForDueJobs: () => Promise<void>;
  waitForBlockedQueries: (queryCount: number) => Promise<void>;
  /** Terminates every connection of every server. */
  dropDatabaseConnections: () => Promise<void>;
  close: () => Promise<void>;
}

interface StackOptions {
  /** A database that outlives the stack. Without it, the stack creates and drops its own. */
  databaseUrl?: string;
  environment?: Record<string, string>;
  hasServer?: boolean;
  port?: number;
}

export async function startStack({
  databaseUrl,
  environment: overrides = {},
  hasServer = true,
  port,
}: StackOptions = {}): Promise<Stack> {
  // The server forks its transcoder from TypeScript source, and the child inherits this loader.
  process.execArgv = ["--import", "tsx"];
  port ??= await findFreePort();
  const url = `http://${LOOPBACK}:${port}`;
  let clockOffsetMs = 0;
  const clock = { getDate: () => new Date(Date.now() + clockOffsetMs) };

  const ownDatabase = databaseUrl ? undefined : await createTestDatabase();
  databaseUrl ??= ownDatabase!.url;
  const standIns = await startStandIns({ publicUrl: overrides.PUBLIC_URL ?? url, clock });
  const environment = {
    ...standIns.environment,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    SECRET_KEY: randomUUID(),
    ...overrides,
  };
  const settings = parseSettings(environment);
  const logLines: string[] = [];
  const services = {
    ...standIns.buildServices(settings),
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
  };

  const harnessUrl = new URL(databaseUrl);
  harnessUrl.searchParams.set("application_name", "harness");
  const pool = createPool(harnessUrl.href, services.logger, 3);
  await migrateDatabase(pool, services.logger);
  const db = createDatabase(pool);
  let server: RunningServer | undefined;

  async function waitForDueJobs(): Promise<void> {
    await waitUntil(async () => {
      const dueCount = await db.execute(sql`
        SELECT FROM graphile_worker.jobs
        WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`);
      return dueCount === 0;
    });
  }

  const stack: Stack = {
    ...standIns,
    url,
    environment,
    logLines,
    waitForDueJobs,
    context: {
      ...services,
      settings,
      db,
      bus: { publishMessage: () => undefined },
      secrets: createSecrets(settings.SECRET_KEY),
      rateLimiter: createRateLimiter(pool),
      availability: { since: new Date() },
    },
    async waitForBlockedQueries(queryCount) {
      const blockedQueries = sql`SELECT FROM ${SERVER_CONNECTIONS} AND wait_event_type = 'Lock'`;
      await waitUntil(async () => (await db.execute(blockedQueries)) >= queryCount);
    },
    async dropDatabaseConnections() {
      await db.execute(sql`SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS}`);
    },
    async startServer() {
      server ??= await startServer(settings, services);
    },
    async stopServer() {
      await server?.close();
      server = undefined;
    },
    async advanceClock(durationMs) {
      if (server) await waitForDueJobs();
      clockOffsetMs += durationMs;
      await db.execute(sql`
        SELECT graphile_worker.reschedule_jobs(
          ARRAY[id], run_at := run_at - ${durationMs}::float8 * interval '1 millisecond')
        FROM graphile_worker.jobs`);
      for (const name of Object.keys(jobHandlers.recurringJobs))
        await db.execute(sql`SELECT graphile_worker.add_job(${name}::text)`);
      if (server) await waitForDueJobs();
    },
    async close() {
      await stack.stopServer();
      await Promise.all([standIns.close(), pool.end()]);
      await ownDatabase?.drop();
    },
  };
  if (hasServer) await stack.startServer();
  return stack;
}
