import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { findFreePort, LOOPBACK } from "@longlead/dev/support/httpServer";

import { waitUntil } from "./wait";

export const SERVER_BUNDLE = fileURLToPath(
  new URL("../../apps/server/dist/main.js", import.meta.url),
);

/** Runs the production bundle, or another program that answers /api/health, as its own process. */
export async function startServerProcess(
  environment: Record<string, string>,
  { port, nodeArguments = [SERVER_BUNDLE] }: { port?: number; nodeArguments?: string[] } = {},
) {
  const listenPort = port ?? (await findFreePort());
  const url = `http://${LOOPBACK}:${listenPort}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment, PORT: String(listenPort) },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const killChild = () => child.kill("SIGKILL");
  process.once("exit", killChild);
  const exit = once(child, "exit").finally(() => process.off("exit", killChild));
  await waitUntil(
    () =>
      fetch(`${url}/api/health`).then(
        (response) => response.ok,
        () => false,
      ),
    40_000,
  );

  return {
    url,
    port: listenPort,
    pid: child.pid!,
    /** Resolves with the exit code, which is null after SIGKILL. */
    async stopProcess(signal: NodeJS.Signals = "SIGKILL"): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
