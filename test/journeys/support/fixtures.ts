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
import { type Stack, startStack } from "../../support/stack";
import { installProbes } from "./probes";

/** Chromium itself logs these for every refused or failed request, which many journeys provoke. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;
const EXTERNAL_URL = /^(https?|wss?):\/\/(?!127\.0\.0\.1[:/])/;

interface Fixtures {
  stack: Stack;
  scenario: Scenario;
  /** Source code that runs in every page before the app. */
  initScript: string;
  /** Console errors and external requests. A journey fails unless it removes those it expects. */
  browserProblems: string[];
  openPage: (
    path: string,
    options?: BrowserContextOptions,
    storage?: StorageEntries,
  ) => Promise<Page>;
  openConsole: (staff: TestStaff, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  openCompanion: (client: Client, options?: BrowserContextOptions) => Promise<Page>;
}

function collectProblems(context: BrowserContext, problems: string[]): void {
  context.on(
    "console",
    (message) =>
      message.type() === "error" &&
      !NETWORK_LOG.test(message.text()) &&
      problems.push(message.text()),
  );
  context.on("weberror", (webError) =>
    problems.push(webError.error().stack ?? webError.error().message),
  );
  context.on(
    "request",
    (request) =>
      EXTERNAL_URL.test(request.url()) && problems.push(`External request: ${request.url()}`),
  );
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async stack({}, use) {
    const stack = await startStack();
    await use(stack);
    await stack.close();
    expect(stack.logLines.filter((line) => line.includes("unexpected error"))).toEqual([]);
  },

  initScript: ["", { option: true }],

  scenario: async ({ stack }, use) => use(await createScenario(stack)),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async browserProblems({}, use) {
    const problems: string[] = [];
    await use(problems);
    expect(problems).toEqual([]);
  },

  async openPage({ browser, stack, browserProblems, initScript }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (path, options, storage) => {
      const context = await browser.newContext({
        baseURL: stack.url,
        permissions: ALL_PERMISSIONS,
        serviceWorkers: "block",
        ...options,
      });
      contexts.push(context);
      collectProblems(context, browserProblems);
      await context.addInitScript(installProbes);
      await context.addInitScript(initScript);
      const page = await context.newPage();
      await loadWithStorage(page, path, storage);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openConsole: ({ openPage }, use) =>
    use((staff, path = "/inbox", options) => openPage(path, options, buildConsoleStorage(staff))),

  openCompanion: ({ stack, openPage }, use) =>
    use(async (client, options) => {
      const { credentials } = await linkCompanion(stack, client);
      const link = {
        ...credentials,
        conversationId: client.conversationId,
        practiceName: PRACTICE_NAME,
      };
      return openPage("/companion/", options, buildCompanionStorage(link));
    }),
});
