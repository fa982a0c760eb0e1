// `npm run dev`: the real server with stand-ins, and both apps with hot reload, behind one address.
import { randomUUID } from "node:crypto";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { systemClock } from "@longlead/server/context";
import { startServer } from "@longlead/server/server";
import { parseSettings } from "@longlead/server/settings";
import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";
import pg from "pg";

import { startMetro, startVite } from "./bundlers";
import { createControlRoutes } from "./control/routes";
import { prepareSamples } from "./samples/seed";
import { startStandIns } from "./standIns/standIns";
import { ensureDatabase } from "./support/databases";
import { LOOPBACK, startHttpServer } from "./support/httpServer";

const DEFAULT_PORT = 4000;
const SERVER_PATHS = /^\/(api|socket\.io)\//;
const VITE_PATHS = /^\/(companion|dev-page)\b/;

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  if (!address) throw new Error("--lan needs a network interface with an IPv4 address");
  return address;
}

/** The key lives in the development database, because it must match the data encrypted there. */
async function loadSecretKey(databaseUrl: string): Promise<string> {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await pool.query("CREATE TABLE IF NOT EXISTS development_key (secret_key text NOT NULL)");
  await pool.query(
    "INSERT INTO development_key SELECT $1 WHERE NOT EXISTS (TABLE development_key)",
    [randomUUID()],
  );
  const { rows } = await pool.query<{ secret_key: string }>("TABLE development_key");
  await pool.end();
  return rows[0]?.secret_key ?? "";
}

async function startDevelopment(): Promise<void> {
  const { lan, database } = parseArgs({
    options: {
      lan: { type: "boolean", default: false },
      database: { type: "string", default: "longlead_dev" },
    },
  }).values;
  const databaseUrl = await ensureDatabase(database);
  const host = lan ? getLanAddress() : LOOPBACK;
  const app = express();
  // A busy port is no reason to stop: any free one works, and the address is printed.
  const gateway = await startHttpServer(app, host, Number(process.env.PORT ?? DEFAULT_PORT)).catch(
    () => startHttpServer(app, host),
  );
  const metro = await startMetro(gateway.url, lan);

  const standIns = await startStandIns({ publicUrl: gateway.url, clock: systemClock, host });
  const loopbackUrl = `http://${LOOPBACK}`;
  const settings = {
    ...parseSettings({
      ...standIns.environment,
      PUBLIC_URL: loopbackUrl,
      NETWORK_ISSUER: loopbackUrl,
      DATABASE_URL: databaseUrl,
      SECRET_KEY: await loadSecretKey(databaseUrl),
      PORT: "0",
      LOG_LEVEL: "warn",
    }),
    // These two are set after validation, which would refuse plain http on a LAN address.
    PUBLIC_URL: gateway.url,
    NETWORK_ISSUER: standIns.network.issuer,
  };
  const server = await startServer(settings, standIns.buildServices(settings));
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(0));
  await prepareSamples(server.context, standIns, Intl.DateTimeFormat().resolvedOptions().timeZone);

  const [companion, devPage] = await Promise.all([
    startVite("../apps/companion", "/companion/", gateway.server),
    startVite("page", "/dev-page/", gateway.server),
  ]);
  app.use("/dev-page/api", createControlRoutes(server.context.db, standIns));
  app.all("/dev-page{/*path}", devPage.middlewares);
  app.all("/companion{/*path}", companion.middlewares);
  app.use(
    createProxyMiddleware({
      target: `${loopbackUrl}:${server.port}`,
      ws: true,
      pathFilter: (path) => SERVER_PATHS.test(path),
    }),
  );
  app.use(
    createProxyMiddleware({
      target: metro.url,
      ws: true,
      pathFilter: (path) => !SERVER_PATHS.test(path) && !VITE_PATHS.test(path),
    }),
  );

  console.log("Building the console. The first build takes a minute or two.");
  await metro.waitForBundle();
  console.log(`
Longlead is running. Ctrl-C stops it.

  Dev page (start here)  ${gateway.url}/dev-page/
  Staff console          ${gateway.url}/
  Client companion       ${gateway.url}/companion/
`);
}

await startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
