import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { dropDatabase } from "@longlead/dev/support/databases";
import { expect, test as base } from "@playwright/test";

import { expectText, getButton, openSection, pressButton } from "../journeys/support/steps";
import { getLaunchOptions, VIEWPORTS } from "../support/browser";
import { waitUntil } from "../support/wait";

const START_TIMEOUT_MS = 10 * 60_000;

const test = base.extend<{ devPageUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async devPageUrl({}, use) {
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
});

test.use({ launchOptions: getLaunchOptions(), viewport: VIEWPORTS.tablet, actionTimeout: 60_000 });

test("a newcomer signs in, takes a call and links the companion from the dev page", async ({
  devPageUrl,
  page: devPage,
  context,
}) => {
  async function openTab(openLink: () => Promise<void>) {
    const [tab] = await Promise.all([context.waitForEvent("page"), openLink()]);
    return tab;
  }

  await devPage.goto(devPageUrl);
  const page = await openTab(() => devPage.getByRole("link", { name: "staff console" }).click());
  const popup = await openTab(() => pressButton(page, "Sign in with your network"));
  await popup.getByLabel("E-mail").fill("okafor@example.org");
  await pressButton(popup, "Mail me a code");
  await expectText(devPage, "To okafor@example.org");
  await popup
    .getByLabel("Code")
    .fill(/\d{6}/.exec(await devPage.getByLabel("Mailbox").innerText())![0]);
  await getButton(popup, "Sign in").click({ noWaitAfter: true });
  await expectText(page, "Owen Achebe");

  const phoneChoice = devPage.getByLabel("Whose phone");
  await phoneChoice.selectOption({ label: await phoneChoice.getByText("Owen").innerText() });
  for (const name of ["Call the practice", "Let voicemail answer", "Leave a voicemail"])
    await pressButton(devPage, name);
  await expect(getButton(page, /^Owen.*Voicemail/)).toBeVisible();
  await openSection(page, "Calls");
  await pressButton(page, /^Call back Owen/);
  for (const name of ["Answer", "Press 1", "Answer"]) await pressButton(devPage, name);
  await expectText(page, /^Connected$/);
  await pressButton(page, "Hang up");

  await openSection(page, "Clients");
  await pressButton(page, /^Owen/);
  await pressButton(page, "Send app invite");
  await pressButton(page, "Send invite");
  const companion = await openTab(() => devPage.getByRole("link", { name: /companion/ }).click());

  await pressButton(companion, "Link to my practice");

  await expectText(page, "Companion app linked");
});
