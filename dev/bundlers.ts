import { spawn } from "node:child_process";
import type { Server } from "node:http";
import { createRequire } from "node:module";
import { setTimeout as delay } from "node:timers/promises";
import { fileURLToPath } from "node:url";

import { createServer, type ViteDevServer } from "vite";

import { findFreePort, LOOPBACK } from "./support/httpServer";

const resolvePath = (relativePath: string): string =>
  fileURLToPath(new URL(relativePath, import.meta.url));

export interface Metro {
  url: string;
  /** Resolves once the web bundle has been built. */
  waitForBundle: () => Promise<void>;
}

export function startVite(root: string, base: string, httpServer: Server): Promise<ViteDevServer> {
  return createServer({
    root: resolvePath(root),
    base,
    logLevel: "warn",
    server: { middlewareMode: true, hmr: { server: httpServer } },
  });
}

/** Metro stops when this process exits. */
export async function startMetro(serverUrl: string, isOnLan: boolean): Promise<Metro> {
  // A development build on a device looks for Metro on its default port.
  const port = isOnLan ? 8081 : await findFreePort();
  const url = `http://${LOOPBACK}:${port}`;
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const child = spawn(
    process.execPath,
    [
      "--dns-result-order=ipv4first",
      expoCli,
      "start",
      "--port",
      String(port),
      isOnLan ? "--lan" : "--localhost",
    ],
    {
      cwd: resolvePath("mobile"),
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  );
  process.once("exit", () => child.kill());

  async function waitForPage(): Promise<string> {
    while (child.exitCode === null) {
      const response = await fetch(url, { headers: { Accept: "text/html" } }).catch(() => null);
      if (response?.ok) return response.text();
      await delay(500);
    }
    throw new Error(`Metro exited with code ${child.exitCode}`);
  }

  return {
    url,
    async waitForBundle() {
      const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(await waitForPage())?.[1] ?? "";
      const response = await fetch(url + bundlePath);
      await response.arrayBuffer();
      if (!response.ok) throw new Error(`Metro answered ${response.status} for the web bundle`);
    },
  };
}
