import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import pg from "pg";

/** Debian's PostgreSQL accepts the system user without a password on this socket, but not by TCP. */
const SOCKET_DIRECTORY = "/var/run/postgresql";

function getServerUrl(): URL {
  const socketQuery = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `?host=${SOCKET_DIRECTORY}`
    : "";
  const url = new URL(process.env.DATABASE_URL || `postgres://localhost/postgres${socketQuery}`);
  if (!url.username && !url.searchParams.has("user"))
    url.searchParams.set("user", process.env.PGUSER ?? userInfo().username);
  return url;
}

async function runOnServer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: getServerUrl().href,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to a running server.`,
      { cause: error },
    );
  });
  await work(client).finally(() => client.end());
}

/** Creates the database on the server at DATABASE_URL unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await runOnServer(async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0)
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
  });
  const url = getServerUrl();
  url.pathname = name;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return runOnServer((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
