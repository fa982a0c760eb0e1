// Plays what a newcomer does after `npm run dev`.
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { dropDatabase } from "@longlead/dev/support/databases";
import { expect, type Locator, type Page, test as base } from "@playwright/test";

import { installProbes } from "../journeys/support/probes";
import {
  expectText,
  getButton,
  openSection,
  pressButton,
  pressInDialog,
  sendMessage,
} from "../journeys/support/steps";
import { getLaunchOptions, VIEWPORTS } from "../support/browser";
import { waitUntil } from "../support/wait";

const START_TIMEOUT_MS = 10 * 60_000;

const test = base.extend<{ devPage: Page }, { devPageUrl: string }>({
  devPageUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const database = `longlead_test_${randomUUID().replaceAll("-", "")}`;
      const child = spawn("npm", ["run", "dev", "--", "--database", database], {
        env: { ...process.env, PORT: "0" },
        stdio: ["ignore", "pipe", "inherit"],
        detached: true,
      });
      let output = "";
      child.stdout.on("data", (chunk) => (output += chunk));
      await use(await waitUntil(() => /\(start here\) +(\S+)/.exec(output)?.[1], START_TIMEOUT_MS));
      // Ctrl-C signals the whole process group.
      process.kill(-child.pid!, "SIGINT");
      await once(child, "close");
      await dropDatabase(database);
    },
    { scope: "worker" },
  ],

  async devPage({ devPageUrl, page, context }, use) {
    await context.addInitScript(installProbes);
    await page.goto(devPageUrl);
    await use(page);
  },
});

test.use({
  launchOptions: getLaunchOptions(),
  viewport: VIEWPORTS.tablet,
  permissions: ["notifications"],
  actionTimeout: 60_000,
});

async function openTab(link: Locator): Promise<Page> {
  const [tab] = await Promise.all([link.page().context().waitForEvent("page"), link.click()]);
  return tab;
}

async function signInFrom(devPage: Page, email: string): Promise<Page> {
  const page = await openTab(devPage.getByRole("link", { name: "staff console" }));
  const popup = await openTab(getButton(page, "Sign in with your network"));
  const readNewestCode = async () =>
    /\d{6}/.exec(await devPage.getByLabel("Mailbox").innerText())?.[0];
  const previousCode = await readNewestCode();
  await popup.getByLabel("E-mail").fill(email);
  await pressButton(popup, "Mail me a code");
  await expect.poll(readNewestCode).not.toBe(previousCode);
  await popup.getByLabel("Code").fill((await readNewestCode())!);
  await getButton(popup, "Sign in").click({ noWaitAfter: true });
  return page;
}

async function choosePhone(devPage: Page, ownerName: string): Promise<void> {
  const choice = devPage.getByLabel("Whose phone");
  await choice.selectOption((await choice.getByText(ownerName).getAttribute("value"))!);
}

async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await pressButton(page, name);
}

test("a newcomer answers an incoming call", async ({ devPage }) => {
  const page = await signInFrom(devPage, "okafor@example.org");
  await expectText(page, "Owen Achebe");
  await choosePhone(devPage, "Owen");
  await pressButtons(devPage, "Call the practice", "Answer", "Press 1");

  await expectText(page, /Connected 0:/);
  await getButton(devPage, "Hang up").first().click();
  await expectText(devPage, "Every phone that rings");
});

test("a newcomer leaves a voicemail and calls back", async ({ devPage }) => {
  const page = await signInFrom(devPage, "okafor@example.org");
  await choosePhone(devPage, "Owen");
  await pressButtons(devPage, "Call the practice", "Let voicemail answer", "Leave a voicemail");
  await expect(getButton(page, /^Owen.*Voicemail/)).toBeVisible();
  await openSection(page, "Calls");
  await getButton(page, /^Call back Owen/)
    .first()
    .click();
  await pressButtons(devPage, "Answer", "Press 1", "Answer");

  await expectText(page, /^Connected$/);
  await pressButton(page, "Hang up");
  await expectText(devPage, "Every phone that rings");
});

test("a newcomer links the companion from an invite", async ({ devPage }) => {
  const page = await signInFrom(devPage, "okafor@example.org");
  await expectText(page, "Owen Achebe");
  await choosePhone(devPage, "Owen");
  await openSection(page, "Clients");
  await pressButton(page, /^Owen/);
  await pressButtons(page, "Send app invite", "Send invite");
  const companion = await openTab(devPage.getByRole("link", { name: /companion/ }));
  await pressButton(companion, "Link to my practice");

  await expectText(page, "Companion app linked");
});

test("a newcomer texts from the member's stand-in mobile", async ({ devPage }) => {
  const page = await signInFrom(devPage, "haddad@example.org");
  await choosePhone(devPage, "Gwen");
  await pressButton(page, /^Stonefield/);
  await pressButton(page, /^Gwen/);
  await sendMessage(page, "On my way");
  await pressInDialog(page, "Send text");

  await expectText(devPage, "On my way");
});

test("a newcomer pushes a test notification", async ({ devPage }) => {
  const page = await signInFrom(devPage, "rivera@example.org");
  await page.waitForResponse(/push\/devices/);
  await pressButton(devPage, "Push a test notification");

  await expect.poll(() => page.evaluate(() => window.probes.notifications.length)).toBe(1);
});
