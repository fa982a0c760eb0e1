import type { BrowserContext, BrowserContextOptions, Page } from "@playwright/test";

/** Empties the profile's storage, but keeps its caches of downloaded and compiled scripts. */
export async function openCleanTab(
  profile: BrowserContext,
  origin: string,
  { viewport, colorScheme }: BrowserContextOptions,
): Promise<Page> {
  const page = await profile.newPage();
  const session = await profile.newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin,
    storageTypes: "cookies,local_storage,indexeddb",
  });
  await page.setViewportSize(viewport!);
  await page.emulateMedia({ colorScheme });
  return page;
}
