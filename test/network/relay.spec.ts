import { setTimeout as delay } from "node:timers/promises";

import { expect, type Page, test } from "@playwright/test";

import { expectPictureAndSound } from "../journeys/support/probes";
import { expectText, getButton } from "../journeys/support/steps";
import { openConsult } from "../support/consultPages";
import { startTopology, type Topology } from "./topology";

const CUT_DURATION_MS = 10_000;

let topology: Topology;
let pages: { staff: Page; client: Page };

async function expectMediaBothWays(): Promise<void> {
  await expectPictureAndSound(pages.staff, "Dana");
  await expectPictureAndSound(pages.client, "Dr. Ife Okafor");
}

function listSelectedCandidateTypes(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const report = await window.probes.peerConnections.at(-1)!.getStats();
    const transport = [...report.values()].find(({ type }) => type === "transport");
    const pair = report.get(transport.selectedCandidatePairId);
    return [pair.localCandidateId, pair.remoteCandidateId].map(
      (id) => report.get(id).candidateType,
    );
  });
}

/** An ICE restart changes this value. */
function readIceUsername(page: Page): Promise<string> {
  return page.evaluate(
    () => /ice-ufrag:\S+/.exec(window.probes.peerConnections.at(-1)!.remoteDescription!.sdp)![0],
  );
}

test.beforeEach(async () => {
  topology = await startTopology();
  pages = await openConsult(topology.stack, topology.browsers);
  await getButton(pages.staff, "Join consult").click();
  await expectMediaBothWays();
});

test.afterEach(() => topology.close());

test("hosts that cannot reach each other hold a call through the relay", async () => {
  expect(await listSelectedCandidateTypes(pages.staff)).toContain("relay");
});

test("a call recovers from a 10-second cut", async () => {
  topology.staffHost.cutLink();
  await Promise.all([expectText(pages.staff, "Reconnecting"), delay(CUT_DURATION_MS)]);
  topology.staffHost.restoreLink();

  await expectMediaBothWays();
});

for (const host of ["staffHost", "clientHost"] as const) {
  test(`a call recovers when the address of ${host} changes`, async () => {
    const initialUsername = await readIceUsername(pages.staff);
    topology[host].changeAddress();
    await expect.poll(() => readIceUsername(pages.staff)).not.toBe(initialUsername);

    await expectMediaBothWays();
  });
}
