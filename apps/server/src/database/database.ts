import { userInfo } from "node:os";

import { createError } from "@longlead/shared/api/errors";
import pg from "pg";
import type { Logger } from "pino";
import type { Sql } from "sql-template-tag";

// Revisions and counts stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// pg reads its default user name from $USER, which service managers and containers leave unset.
pg.defaults.user ??= userInfo().username;

export interface Database {
  queryRows<Row>(statement: Sql): Promise<Row[]>;
  /** For a statement whose best plan depends on its values, such as a LIMIT or a search term. */
  queryRowsWithFreshPlan<Row>(statement: Sql): Promise<Row[]>;
  findRow<Row>(statement: Sql): Promise<Row | undefined>;
  /** Throws `not_found` when the statement returns no row. */
  getRow<Row>(statement: Sql): Promise<Row>;
  /** Returns the affected row count. */
  execute(statement: Sql): Promise<number>;
  runTransaction<Result>(work: (transaction: Database) => Promise<Result>): Promise<Result>;
}

export function createPool(connectionString: string, logger: Logger, maxConnections = 12): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: maxConnections,
    connectionTimeoutMillis: 10_000,
    // Releases the practice's write lock if a server freezes or loses its network mid-transaction.
    idle_in_transaction_session_timeout: 10_000,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, "database connection lost");
  pool.on("error", logConnectionError);
  // Without its own listener, a checked-out client that loses its connection crashes the process.
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

const statementNames = new Map<string, string>();

/** Naming a statement makes pg prepare it once per connection. Values never appear in `text`. */
function toPreparedQuery({ text, values }: Sql): pg.QueryConfig {
  const name = statementNames.get(text) ?? `longlead_${statementNames.size}`;
  statementNames.set(text, name);
  return { name, text, values };
}

function wrapConnection(
  connection: pg.Pool | pg.PoolClient,
  runTransaction: Database["runTransaction"],
): Database {
  async function queryRows<Row>(statement: Sql): Promise<Row[]> {
    return (await connection.query(toPreparedQuery(statement))).rows as Row[];
  }
  return {
    runTransaction,
    queryRows,
    queryRowsWithFreshPlan: async <Row>({ text, values }: Sql) =>
      (await connection.query(text, values)).rows as Row[],
    findRow: async <Row>(statement: Sql) => (await queryRows<Row>(statement))[0],
    async getRow<Row>(statement: Sql) {
      const [row] = await queryRows<Row>(statement);
      if (!row) throw createError("not_found");
      return row;
    },
    execute: async (statement) =>
      (await connection.query(toPreparedQuery(statement))).rowCount ?? 0,
  };
}

export function createDatabase(pool: pg.Pool): Database {
  return wrapConnection(pool, async (work) => {
    const client = await pool.connect();
    try {
      await client.query("BEGIN");
      const result = await work(
        wrapConnection(client, () => Promise.reject(new Error("runTransaction cannot be nested"))),
      );
      await client.query("COMMIT");
      client.release();
      return result;
    } catch (error) {
      // Passing the rollback's error to `release` discards a broken connection.
      await client.query("ROLLBACK").then(
        () => client.release(),
        (rollbackError: Error) => client.release(rollbackError),
      );
      throw error;
    }
  });
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === "23505";
}
