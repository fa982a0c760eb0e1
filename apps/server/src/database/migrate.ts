import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import type pg from "pg";
import type { Logger } from "pino";

import { createWorkerLogger } from "../jobs/workerLogger";
import { MIGRATIONS_DIRECTORY } from "../paths";

export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`PostgreSQL does not answer at DATABASE_URL (${error.message || error.code})`, {
      cause: error,
    });
  });
  try {
    // One lock covers both migrators, so that servers can start at the same time.
    await client.query("SELECT pg_advisory_lock(hashtext('longlead:migrate'))");
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "schema_migrations",
      noLock: true,
      log: (message) => logger.debug(message),
    });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
