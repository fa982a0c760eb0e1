import type { Browser, Page } from "@playwright/test";

import { installProbes } from "../journeys/support/probes";
import { getButton } from "../journeys/support/steps";
import { createScenario, linkCompanion, PRACTICE_NAME, type TestStaff } from "./actors";
import {
  ALL_PERMISSIONS,
  buildCompanionStorage,
  buildConsoleStorage,
  loadWithStorage,
  type StorageEntries,
  VIEWPORTS,
} from "./browser";
import type { Stack } from "./stack";

export interface Parties<Value> {
  staff: Value;
  client: Value;
}

export async function openPage(
  browser: Browser,
  url: string,
  storage?: StorageEntries,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: VIEWPORTS.tablet,
    permissions: ALL_PERMISSIONS,
    serviceWorkers: "block",
  });
  // tsx wraps named functions in this helper, including those that are evaluated in the page.
  await page.addInitScript("window.__name = (target) => target");
  await page.addInitScript(installProbes);
  await loadWithStorage(page, url, storage);
  return page;
}

export function openConsole(
  browser: Browser,
  stack: Stack,
  staff: TestStaff,
  path: string,
): Promise<Page> {
  return openPage(browser, stack.url + path, buildConsoleStorage(staff));
}

/** Leaves the client in the room and the vet on the preview. */
export async function openConsult(
  stack: Stack,
  browsers: Parties<Browser>,
): Promise<Parties<Page>> {
  const { vet, client } = await createScenario(stack);
  const { credentials } = await linkCompanion(stack, client);
  await vet.confirmVcpr(client);
  const session = await vet.bookSession(client);

  const link = {
    ...credentials,
    conversationId: client.conversationId,
    practiceName: PRACTICE_NAME,
  };
  const clientPage = await openPage(
    browsers.client,
    `${stack.url}/companion/`,
    buildCompanionStorage(link),
  );
  await getButton(clientPage, "Join").click();
  await getButton(clientPage, "Join consult").click();
  const staffPage = await openConsole(browsers.staff, stack, vet, `/consult/${session.id}`);
  await getButton(staffPage, "Join consult").click({ trial: true });
  return { staff: staffPage, client: clientPage };
}
