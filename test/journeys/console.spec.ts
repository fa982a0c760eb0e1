import { text as readText } from "node:stream/consumers";

import { startHttpServer } from "@longlead/dev/support/httpServer";
import { addMember, removeMember } from "@longlead/server/practices/setup";
import { expect, type Locator, type Page } from "@playwright/test";

import {
  createNetworkAccount,
  createPractice,
  signInStaff,
  type TestStaff,
} from "../support/actors";
import { VIEWPORTS } from "../support/browser";
import { getPhone } from "../support/phones";
import { test } from "./support/fixtures";
import {
  confirmRelationship,
  expectText,
  fillNewClient,
  getButton,
  getClientPath,
  getField,
  getThreadPath,
  getTimeline,
  openSection,
  pressButton,
  pressInDialog,
  signIn,
} from "./support/steps";

test.describe("signing in", () => {
  test("shows a retry notice while the server is unreachable", async ({ stack, openPage }) => {
    const page = await openPage("/");
    await expect(getButton(page, "Sign in with your network")).toBeVisible();
    await stack.stopServer();
    await pressButton(page, "Sign in with your network");
    await expect(page.getByRole("alert")).toContainText("try again");
  });

  test("asks a member of two practices to choose", async ({ stack, openPage }) => {
    const account = createNetworkAccount(stack);
    for (const name of ["Alder Vets", "Birch Vets"])
      await addMember((await createPractice(stack, { name })).scope, {
        networkMemberId: account.sub,
        email: null,
      });
    const page = await openPage("/");
    await signIn(page, stack, account.email);
    await pressButton(page, /^Birch Vets/);
    await expect(page.getByRole("heading", { name: "Inbox" })).toBeVisible();
    await expect(getButton(page, /at Birch Vets$/)).toBeVisible();
  });

  test("lands on the deep link that was opened", async ({
    stack,
    scenario: { vet, client },
    openPage,
  }) => {
    const page = await openPage(getClientPath(client));
    await signIn(page, stack, vet.account.email);
    await expect(page.getByRole("heading", { name: "Dana Whitlock" })).toBeVisible();
  });

  test("ends at once for a removed member, and wipes the cached records", async ({
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getClientPath(client));
    await page.waitForFunction(() => JSON.stringify(localStorage).includes("Whitlock"));
    await removeMember(practice.scope, vet.key);
    await expectText(page, "No practice yet");
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Whitlock");
  });

  test("shows a notice when the server answers 403", async ({
    stack,
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getClientPath(client));
    await page.waitForFunction(() => JSON.stringify(localStorage).includes("colleagues"));
    await signInStaff(stack, { ...vet.account, membership_tier: "support" });
    await confirmRelationship(page);
    await expectText(page, "Only a vet can do this.");
  });
});

test.describe("clients", () => {
  test("a duplicate mobile, pasted from a contact card, names its owner", async ({
    scenario: { vet },
    openConsole,
  }) => {
    await vet.addClient({ firstName: "Owen", lastName: "Achebe", mobileE164: "+12025550168" });
    const page = await openConsole(vet, "/clients/new");
    await fillNewClient(page, "\u202a+1\u00a0(202)\u00a0555\u20110168\u202c");
    await pressButton(page, "Save");
    await expect(page.getByRole("alert")).toHaveText("Owen Achebe already has this mobile number.");
  });

  test("leaving an edited form asks first", async ({ scenario: { vet }, openConsole }) => {
    const page = await openConsole(vet, "/clients");
    await pressButton(page, "Add client");
    await getField(page, "First name").fill("Owen");
    await page.getByRole("tab", { name: "Inbox" }).click();
    await pressInDialog(page, "Keep editing");
    await expect(getField(page, "First name")).toHaveValue("Owen");
  });
});

async function addNumberedClients(vet: TestStaff, count: number): Promise<void> {
  await Promise.all(
    Array.from({ length: count }, (_, index) => vet.addClient({ firstName: `Zed ${100 + index}` })),
  );
}

async function scrollListTo(row: Locator): Promise<void> {
  await getButton(row.page(), /^Dana/).hover();
  await expect(async () => {
    await row.page().mouse.wheel(0, 3000);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
}

test.describe("a long list", () => {
  test("pages past its first page", async ({ scenario: { vet }, openConsole }) => {
    await addNumberedClients(vet, 70);
    const page = await openConsole(vet, "/clients");
    await scrollListTo(getButton(page, /^Zed 169/));
  });

  test("keeps its position while a record is open @phone", async ({
    scenario: { vet },
    openConsole,
  }) => {
    await addNumberedClients(vet, 30);
    const page = await openConsole(vet, "/clients");
    const lastRow = getButton(page, /^Zed 129/);
    await scrollListTo(lastRow);
    await lastRow.click();
    await expect(getButton(page, "Send app invite")).toBeVisible();
    await page.goBack();
    await expect(lastRow).toBeInViewport({ ratio: 1 });
  });
});

test.describe("navigation", () => {
  test("Back, Forward and reload keep the place @phone", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, "/clients");
    await pressButton(page, /^Dana/);
    await pressButton(page, "Chat");
    await expect(page).toHaveURL(getThreadPath(client));
    await page.goBack();
    await expect(getButton(page, "Send app invite")).toBeVisible();
    await page.goForward();
    await page.reload();
    await expect(getField(page, "Message")).toBeVisible();
  });

  test("rotating keeps the selection and the draft", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    await getField(page, "Message").fill("Half a thought");
    await page.setViewportSize(VIEWPORTS.portrait);
    await expect(getButton(page, "Back")).toBeVisible();
    await expect(getField(page, "Message")).toHaveValue("Half a thought");
  });

  test("Enter opens one section after another", async ({ scenario: { vet }, openConsole }) => {
    const page = await openConsole(vet);
    for (const name of ["Video", "Calls"]) {
      await page.getByRole("tab", { name }).press("Enter");
      await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    }
  });

  test("a link to a missing record says so", async ({ scenario: { vet }, openConsole }) => {
    await expectText(
      await openConsole(vet, "/clients/00000000-0000-4000-8000-000000000000"),
      "This is not here.",
    );
  });
});

test.describe("notifications", () => {
  const listNotifications = (page: Page) =>
    page.evaluate(() => window.probes.notifications.map(({ title, body }) => `${title}: ${body}`));
  const permissions = ["notifications"];

  test("a message raises one, and tapping it opens the thread", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getClientPath(client), { permissions });
    await expectText(page, "Companion app not linked");
    await getPhone(stack, client).sendText(practice, "Is this normal?");
    await expect
      .poll(() => listNotifications(page))
      .toEqual(["New message: Dana Whitlock · Biscuit"]);
    await page.evaluate(() => window.probes.notifications[0]!.dispatchEvent(new Event("click")));
    await expect(page).toHaveURL(getThreadPath(client));
  });

  test("none is raised for the thread on screen", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client), { permissions });
    await expectText(page, "No messages yet.");
    await getPhone(stack, client).sendText(practice, "Is this normal?");
    await expectText(getTimeline(page), "Is this normal?");
    expect(await listNotifications(page)).toEqual([]);
  });

  test("a toggle silences only its own kind", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, "/settings", { permissions });
    await expectText(page, "Online");
    await page.getByRole("switch", { name: "New messages" }).click();
    await getPhone(stack, client).sendText(practice, "Is this normal?");
    getPhone(stack, client).callPractice(practice);
    await expect
      .poll(() => listNotifications(page))
      .toEqual([expect.stringContaining("Incoming call")]);
  });

  test("a denied permission shows the warning", async ({ scenario: { vet }, openConsole }) => {
    await expectText(
      await openConsole(vet, "/settings"),
      "Incoming chats will only appear while the app is open.",
    );
  });
});

test("a crash keeps the draft, offers a way back, and reports only the user id", async ({
  stack,
  scenario: { practice, vet, client },
  openConsole,
  browserProblems,
}) => {
  const reports: string[] = [];
  const crashService = await startHttpServer(async (request, response) => {
    reports.push(await readText(request));
    response.writeHead(200, { "Access-Control-Allow-Origin": "*" }).end("{}");
  });
  await stack.stopServer();
  stack.context.settings.SENTRY_DSN = `${crashService.url.replace("//", "//key@")}/1`;
  await stack.startServer();

  await getPhone(stack, client).sendText(practice, "Biopsy question");
  const page = await openConsole(vet);
  await page.getByRole("searchbox").fill("whitl");
  await pressButton(page, /^Dana/);
  await getField(page, "Message").fill("Biopsy answer");
  await page.evaluate((secret) => {
    const { toLocaleString } = Number.prototype;
    addEventListener("repair", () => (Number.prototype.toLocaleString = toLocaleString));
    // Only the counter's next value throws, so that no earlier render crashes.
    Number.prototype.toLocaleString = function (this: number) {
      if (Number(this) === "Biopsy answer!".length) throw new TypeError(secret);
      return toLocaleString.call(this);
    };
  }, `Crash for Dana Whitlock ${client.mobileE164}`);
  await getField(page, "Message").press("!");
  await expectText(page, "Something went wrong");
  await page.evaluate(() => dispatchEvent(new Event("repair")));
  await pressButton(page, "Back to Inbox");
  await openSection(page, "Inbox");
  await pressButton(page, /^Dana/);
  await expect(getField(page, "Message")).toHaveValue("Biopsy answer!");

  await expect.poll(() => reports.join()).toContain(vet.id);
  expect(reports.join()).not.toMatch(/Biopsy|Dana|whitl|Okafor|1202555/i);
  expect(browserProblems.splice(0).filter((problem) => !problem.includes("Crash for"))).toEqual([]);
  await crashService.close();
});
