import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

import { findChromium, getLaunchOptions } from "../support/browser";
import { startStack } from "../support/stack";

const HUB_ADDRESS = "10.77.0.1";
const BROWSER_LAUNCHER = fileURLToPath(new URL("chromium-in-namespace", import.meta.url));

function runIp(commandLine: string, input?: string): void {
  execFileSync("ip", commandLine.split(" "), { input });
}

/** A browser in its own namespace, linked only to the hub. */
async function startHost(hubNamespace: string, namespace: string, subnetIndex: number) {
  const subnet = `10.77.${subnetIndex}`;
  const hubLink = `host${subnetIndex}`;
  let hostIndex = 1;

  function changeAddress(): void {
    hostIndex += 1;
    runIp(
      `-n ${namespace} -batch -`,
      `address flush dev eth0
      address add ${subnet}.${hostIndex}/24 dev eth0
      route add default via ${subnet}.1\n`,
    );
  }

  runIp(`-n ${hubNamespace} link add ${hubLink} up type veth peer eth0 netns ${namespace}`);
  runIp(`-n ${hubNamespace} address add ${subnet}.1/24 dev ${hubLink}`);
  runIp(`-n ${namespace} link set eth0 up`);
  changeAddress();

  return {
    changeAddress,
    browser: await chromium.launch({
      ...getLaunchOptions(),
      executablePath: BROWSER_LAUNCHER,
      env: { ...process.env, NETWORK_NAMESPACE: namespace, CHROMIUM_PATH: findChromium() },
    }),
    /** Drops packets at the hub, so that the host gets no notice of the cut. */
    cutLink: () =>
      runIp(
        `netns exec ${hubNamespace} nft -f -`,
        `table ip ${hubLink} {
          chain incoming { type filter hook input priority 0; iifname ${hubLink} drop; }
          chain outgoing { type filter hook output priority 0; oifname ${hubLink} drop; }
        }\n`,
      ),
    restoreLink: () => runIp(`netns exec ${hubNamespace} nft delete table ip ${hubLink}`),
  };
}

/**
 * Two hosts and a hub that runs coturn and leads to the server. The hub forwards no packets, so
 * media between the hosts can only be relayed.
 */
export async function startTopology() {
  const [hub, staff, client] = ["hub", "staff", "client"].map(
    (name) => `longlead-${process.pid}-${name}`,
  ) as [string, string, string];
  for (const namespace of [hub, staff, client]) {
    runIp(`netns add ${namespace}`);
    runIp(`-n ${namespace} link set lo up`);
  }
  runIp(`-n ${hub} address add ${HUB_ADDRESS}/32 dev lo`);
  runIp(
    `netns exec ${hub} nft -f -`,
    "table ip hub { chain between { type filter hook forward priority 0; policy drop; }; }\n",
  );

  const turnSecret = randomUUID();
  const stack = await startStack({
    environment: { TURN_URLS: `turn:${HUB_ADDRESS}:3478`, TURN_SECRET: turnSecret },
  });
  const directory = mkdtempSync(join(tmpdir(), "longlead-network-"));
  const socketPath = join(directory, "server.sock");
  const { host, port } = new URL(stack.url);
  const processes = [
    `socat UNIX-LISTEN:${socketPath},fork TCP:${host},nodelay`,
    `ip netns exec ${hub} socat TCP-LISTEN:${port},fork,nodelay UNIX-CONNECT:${socketPath}`,
    `ip netns exec ${hub} turnserver -n --no-cli --no-tls --no-dtls --realm=longlead.test
      --listening-ip=${HUB_ADDRESS} --relay-ip=${HUB_ADDRESS} --use-auth-secret
      --static-auth-secret=${turnSecret} --log-file=stdout --pidfile=${directory}/turn.pid
      --userdb=${directory}/turn.db`,
    // Browsers allow the camera on a loopback origin only, so each host forwards one to the hub.
    ...[staff, client].map(
      (namespace) =>
        `ip netns exec ${namespace} socat TCP-LISTEN:${port},bind=127.0.0.1,fork,nodelay TCP:${HUB_ADDRESS}:${port},nodelay`,
    ),
  ].map((commandLine) => {
    const [command, ...commandArguments] = commandLine.split(/\s+/);
    return spawn(command!, commandArguments, { stdio: "ignore", detached: true });
  });

  const [staffHost, clientHost] = await Promise.all([
    startHost(hub, staff, 1),
    startHost(hub, client, 2),
  ]);
  return {
    stack,
    staffHost,
    clientHost,
    browsers: { staff: staffHost.browser, client: clientHost.browser },
    async close() {
      await Promise.all([staffHost.browser.close(), clientHost.browser.close()]);
      // A negative id also stops the children that socat has forked.
      for (const { pid } of processes) process.kill(-pid!, "SIGKILL");
      for (const namespace of [hub, staff, client]) runIp(`netns delete ${namespace}`);
      rmSync(directory, { recursive: true });
      await stack.close();
    },
  };
}
export type Topology = Awaited<ReturnType<typeof startTopology>>;
