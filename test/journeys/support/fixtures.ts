import { findFreePort, LOOPBACK } from "@longlead/dev/support/httpServer";
import type { Client } from "@longlead/shared/schemas/clients";
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from "@playwright/test";

import {
  createScenario,
  linkCompanion,
  PRACTICE_NAME,
  type Scenario,
  type TestStaff,
} from "../../support/actors";
import {
  ALL_PERMISSIONS,
  buildCompanionStorage,
  buildConsoleStorage,
  loadWithStorage,
  type StorageEntries,
} from "../../support/browser";
import { createTestDatabase, deleteAllRows } from "../../support/database";
import { type Stack, startStack } from "../../support/stack";
import { limitCameraResolution } from "./camera";
import { installProbes } from "./probes";
import { collectProblems } from "./problems";
import { openCleanTab } from "./profile";

interface WorkerFixtures {
  /**
   * Only a persistent profile caches compiled scripts, which halves the console's start-up time.
   * The cache is keyed by URL, so each of the worker's servers listens on the same port.
   * The database is migrated once, and emptied after each journey.
   */
  worker: { port: number; databaseUrl: string; profile: BrowserContext; problems: string[] };
}

interface Fixtures {
  stack: Stack;
  scenario: Scenario;
  /** Source code that runs in every page before the app. */
  initScript: string;
  /** Console errors and external requests. A journey fails unless it removes those it expects. */
  browserProblems: string[];
  /** Each page has storage of its own. The first one without `options` uses the worker's profile. */
  openPage: (
    path: string,
    options?: BrowserContextOptions,
    storage?: StorageEntries,
  ) => Promise<Page>;
  openConsole: (staff: TestStaff, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  openCompanion: (client: Client, options?: BrowserContextOptions) => Promise<Page>;
}

/** The `options` for a page that uses `page.clock`, which stays installed in its context. */
export const OWN_CONTEXT: BrowserContextOptions = {};

function getContextOptions(port: number): BrowserContextOptions {
  return {
    baseURL: `http://${LOOPBACK}:${port}`,
    permissions: ALL_PERMISSIONS,
    serviceWorkers: "block",
  };
}

async function instrumentContext(context: BrowserContext, problems: string[]): Promise<void> {
  collectProblems(context, problems);
  await context.addInitScript(installProbes);
  await context.addInitScript(limitCameraResolution);
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  worker: [
    async ({ playwright, launchOptions }, use, { project }) => {
      const port = await findFreePort();
      const database = await createTestDatabase();
      const { viewport, hasTouch, timezoneId } = project.use;
      const profile = await playwright.chromium.launchPersistentContext("", {
        ...launchOptions,
        ...getContextOptions(port),
        viewport,
        hasTouch,
        timezoneId,
      });
      const problems: string[] = [];
      await instrumentContext(profile, problems);
      await use({ port, databaseUrl: database.url, profile, problems });
      await Promise.all([profile.close(), database.drop()]);
    },
    { scope: "worker" },
  ],

  async stack({ worker: { port, databaseUrl } }, use) {
    const stack = await startStack({ port, databaseUrl });
    await use(stack);
    await stack.stopServer();
    await deleteAllRows(stack.context.db);
    await stack.close();
    expect(stack.logLines.filter((line) => line.includes("unexpected error"))).toEqual([]);
  },

  initScript: ["", { option: true }],

  scenario: async ({ stack }, use) => use(await createScenario(stack)),

  async browserProblems({ worker: { problems } }, use) {
    await use(problems);
    expect(problems.splice(0)).toEqual([]);
  },

  async openPage(
    { worker: { port, profile }, stack, browserProblems, initScript, viewport, colorScheme },
    use,
  ) {
    const ownContexts: BrowserContext[] = [];
    let isProfileInUse = false;

    async function createPage(options?: BrowserContextOptions): Promise<Page> {
      if (!options && !isProfileInUse) {
        isProfileInUse = true;
        return openCleanTab(profile, stack.url, { viewport, colorScheme });
      }
      const context = await profile
        .browser()!
        .newContext({ ...getContextOptions(port), ...options });
      ownContexts.push(context);
      await instrumentContext(context, browserProblems);
      return context.newPage();
    }

    await use(async (path, options, storage) => {
      const page = await createPage(options);
      await page.addInitScript(initScript);
      await loadWithStorage(page, path, storage);
      return page;
    });
    // The profile's first tab is blank, and keeps its window open.
    await Promise.all(
      [...ownContexts, ...profile.pages().slice(1)].map((target) => target.close()),
    );
  },

  openConsole: ({ openPage }, use) =>
    use((staff, path = "/inbox", options) => openPage(path, options, buildConsoleStorage(staff))),

  openCompanion: ({ stack, openPage }, use) =>
    use(async (client, options = OWN_CONTEXT) => {
      const { credentials } = await linkCompanion(stack, client);
      const link = {
        ...credentials,
        conversationId: client.conversationId,
        practiceName: PRACTICE_NAME,
      };
      return openPage("/companion/", options, buildCompanionStorage(link));
    }),
});
