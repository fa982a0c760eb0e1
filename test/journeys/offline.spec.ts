import { randomUUID } from "node:crypto";

import { receiveText } from "@longlead/server/messages/incoming/receive";
import { addMember } from "@longlead/server/practices/setup";
import { authApi } from "@longlead/shared/api/auth";
import { clientsApi } from "@longlead/shared/api/clients";
import { HOUR_MS } from "@longlead/shared/durations";
import { expect, type Page } from "@playwright/test";

import {
  createPractice,
  createStaff,
  getDaytimeZone,
  signInStaff,
  SUPPORT_STAFF,
} from "../support/actors";
import { getPhone } from "../support/phones";
import { startTcpProxy, type TcpProxy } from "../support/tcpProxy";
import { test as base } from "./support/fixtures";
import {
  expectText,
  getButton,
  getChoice,
  getField,
  getText,
  getThreadPath,
  getTimeline,
  openSection,
  pressButton,
  pressInDialog,
  sendMessage,
  signIn,
  waitUntilCached,
} from "./support/steps";

const test = base.extend<{ link: TcpProxy; offlineThread: Page; listSentTexts: () => string[] }>({
  async link({ stack }, use) {
    const link = await startTcpProxy([Number(stack.environment.PORT)]);
    await use(link);
    link.close();
  },
  async offlineThread({ scenario: { vet, client }, link, openConsole }, use) {
    const page = await openConsole(vet, getThreadPath(client), {
      baseURL: link.url,
      serviceWorkers: "allow",
    });
    await waitUntilCached(page, "firstUnreadAt");
    link.setMode("cut");
    await expectText(page, "Offline.");
    await use(page);
  },
  listSentTexts: ({ stack, scenario }, use) =>
    use(() =>
      getPhone(stack, scenario.client)
        .listTexts()
        .map(({ body }) => body),
    ),
});

test("a cold start without a network shows cached lists and an unopened thread @phone", async ({
  stack,
  scenario: { practice, vet, client },
  link,
  openConsole,
}) => {
  const other = await vet.addClient({
    firstName: "Tomás",
    lastName: "Ferreira",
    pets: [{ name: "Clover", species: "rabbit" }],
  });
  await vet.addClient({ firstName: "Mara", lastName: "Lindqvist", pets: [] });
  await practice.changeSetup({ timezone: getDaytimeZone() });
  await vet.bookSession(client);
  await getPhone(stack, other).sendText(practice, "She has not touched her hay");
  await getPhone(stack, other).sendText(practice, "Since last night");
  const page = await openConsole(vet, "/inbox", { baseURL: link.url, serviceWorkers: "allow" });
  await waitUntilCached(page, "not touched her hay");
  link.setMode("cut");
  await page.reload();

  await expectText(page, "Offline.");
  await getChoice(page, "Video today").click();
  await expect(getButton(page, /^(Dana|Tomás)/)).toHaveText([/Dana/]);
  await getChoice(page, "All").click();
  await page.getByRole("searchbox").fill("tomas");
  await expect(getButton(page, /^(Dana|Tomás)/)).toHaveText([/Tomás/]);
  await pressButton(page, /^Tomás/);
  await expectText(getTimeline(page), "She has not touched her hay");
  await openSection(page, "Clients");
  await expectText(page, "Mara Lindqvist");
  await openSection(page, "Video");
  await expectText(page, "Biscuit, with Dana Whitlock");
});

test("the companion starts offline and sends its queue later", async ({
  stack,
  scenario: { vet, client },
  openCompanion,
}) => {
  const companion = await openCompanion(client, { serviceWorkers: "allow" });
  await vet.sendMessage(client);
  await waitUntilCached(companion, "How is Biscuit?");
  await stack.stopServer();
  await companion.reload();
  await expectText(companion, "How is Biscuit?");
  await sendMessage(companion, "Much better");
  await stack.startServer();
  await expect.poll(async () => (await vet.getThread(client)).items[0]!.body).toBe("Much better");
});

test("video and calls are disabled with a notice", async ({ offlineThread: page }) => {
  await expectText(page, "Video and calls need a connection.");
  await expect(getButton(page, "Call")).toBeDisabled();
  await expect(getButton(page, "Start video")).toBeDisabled();
});

test("a form that cannot save says so and keeps what was typed", async ({
  offlineThread: page,
}) => {
  await page.getByRole("link", { name: "Dana Whitlock" }).click();
  await pressButton(page, "Edit");
  await getField(page, "Last name").fill("Reyes");
  await pressButton(page, "Save");
  await expectText(page, "Not saved.");
  await expect(getField(page, "Last name")).toHaveValue("Reyes");
});

test("a kill between send and acknowledgement gives one message, and the outbox moves on", async ({
  scenario: { vet, client },
  link,
  openConsole,
  listSentTexts,
}) => {
  const page = await openConsole(vet, getThreadPath(client), { baseURL: link.url });
  await expect(getField(page, "Message")).toBeVisible();
  link.setMode("responses_lost");
  await sendMessage(page, "First");
  await sendMessage(page, "Second");
  await expect.poll(listSentTexts).toEqual(["First"]);
  await page.goto("about:blank");
  link.dropConnections();
  link.setMode("open");
  await page.goto(getThreadPath(client));
  await expect.poll(listSentTexts).toEqual(["First", "Second"]);
  await expect(getTimeline(page).getByText("First")).toHaveCount(1);
});

test("a queued message can be edited, and another discarded", async ({
  offlineThread: page,
  link,
  listSentTexts,
}) => {
  await sendMessage(page, "Wrong client");
  await sendMessage(page, "Give 10 mg");
  await pressButton(page, /^Offline\. Show unsent/);
  await getButton(page, "Discard").first().click();
  await pressInDialog(page, "Discard");
  await pressInDialog(page, "Edit");
  await getField(page, "Message text").fill("Give 5 mg");
  await pressInDialog(page, "Save");
  link.setMode("open");
  await expectText(page, "Everything has been sent.");
  await expect.poll(listSentTexts).toEqual(["Give 5 mg"]);
});

test("a tap beside the dialog keeps the edit of a queued message", async ({
  offlineThread: page,
}) => {
  await sendMessage(page, "Give 10 mg");
  await pressButton(page, /^Offline\. Show unsent/);
  await pressInDialog(page, "Edit");
  await getField(page, "Message text").fill("Give 5 mg");
  await page.mouse.click(5, 5);
  await expect(getField(page, "Message text")).toHaveValue("Give 5 mg");
});

test("a message that waited for over 24 hours asks before it goes", async ({
  offlineThread: page,
  link,
  listSentTexts,
}) => {
  await sendMessage(page, "Come in this morning");
  await page.clock.setSystemTime(Date.now() + 25 * HOUR_MS);
  link.setMode("open");
  await pressButton(page, /^Needs attention/);
  expect(listSentTexts()).toEqual([]);
  await pressInDialog(page, "Send now");
  await expect.poll(listSentTexts).toEqual(["Come in this morning"]);
});

test("a message whose identity changed asks before it goes", async ({
  scenario: { practice, vet, client },
  offlineThread: page,
  link,
}) => {
  await sendMessage(page, "Come in this morning");
  await practice.changeSetup({ textingNumberE164: null });
  link.setMode("open");
  await pressButton(page, "Not sent. Review");
  await expectText(page, "It would now go as: Your mobile number.");
  expect((await vet.getThread(client)).items).toEqual([]);
  await pressInDialog(page, "Send that way");
  await expect
    .poll(async () => (await vet.getThread(client)).items)
    .toMatchObject([{ sentAs: "mobile" }]);
});

test("a message to a client who was deleted fails with that reason and can be copied", async ({
  scenario: { vet, client },
  offlineThread: page,
  link,
}) => {
  await sendMessage(page, "Results attached");
  await vet.api.sendRequest(clientsApi.deleteClient, { id: client.id });
  link.setMode("open");
  await pressButton(page, /^Needs attention/);
  await expect(page.getByRole("alert")).toContainText("This client was deleted.");
  await pressInDialog(page, "Copy text");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe("Results attached");
});

test("catch-up after a long gap brings messages, sessions and calls", async ({
  stack,
  scenario: { practice, vet, client },
  offlineThread: page,
  link,
}) => {
  const phone = getPhone(stack, client);
  for (let index = 1; index <= 120; index += 1) await phone.sendText(practice, `Text ${index}`);
  await vet.bookSession(client);
  phone.callPractice(practice);
  await phone.leaveVoicemail();
  link.setMode("open");
  await expect(getText(getTimeline(page), "Missed call")).toBeInViewport({ ratio: 1 });
  for (const text of ["Text 120", "Video consult for Biscuit", "Delivered"])
    await expectText(getTimeline(page), text);
});

test("an open thread follows a catch-up of long messages to its end", async ({
  stack,
  scenario: { practice, vet, client },
  link,
  openConsole,
}) => {
  const phone = getPhone(stack, client);
  for (let index = 1; index <= 20; index += 1) await phone.sendText(practice, `Text ${index}.`);
  const page = await openConsole(vet, getThreadPath(client), { baseURL: link.url });
  await expect(getText(getTimeline(page), "Text 20.")).toBeInViewport();
  link.setMode("cut");
  await expectText(page, "Offline.");
  for (let index = 1; index <= 10; index += 1) await phone.sendText(practice, "Line\n".repeat(8));
  await phone.sendText(practice, "That is all.");
  link.setMode("open");
  await expect(getText(getTimeline(page), "That is all.")).toBeInViewport({ ratio: 1 });
});

test("an event that is lost while the socket stays up is caught up", async ({
  stack,
  scenario: { practice, vet, client },
  openConsole,
}) => {
  const page = await openConsole(vet, getThreadPath(client));
  await expectText(page, "No messages yet.");
  // The arranging context publishes no events, so this one is lost.
  await receiveText(practice.scope, {
    providerId: randomUUID(),
    from: client.mobileE164,
    body: "Missed one",
    media: [],
  });
  await getPhone(stack, client).sendText(practice, "Live one");
  await expectText(getTimeline(page), "Missed one");
});

test("two tabs neither lose nor double each other's messages", async ({
  scenario: { client },
  offlineThread: firstTab,
  link,
  listSentTexts,
}) => {
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(getThreadPath(client));
  for (const [index, tab] of [firstTab, secondTab, firstTab, secondTab].entries()) {
    await expect(getTimeline(tab).getByText("Queued")).toHaveCount(index);
    await sendMessage(tab, `Message ${index}`);
  }
  link.setMode("open");
  for (const tab of [firstTab, secondTab])
    await expect(getTimeline(tab).getByText("Delivered")).toHaveCount(4);
  expect(listSentTexts()).toEqual(["Message 0", "Message 1", "Message 2", "Message 3"]);
});

test("a draft sent from one companion tab is cleared in the other", async ({
  scenario: { client },
  openCompanion,
}) => {
  const firstTab = await openCompanion(client);
  await getField(firstTab, "Message").fill("Much better");
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto("/companion/");
  await pressButton(secondTab, "Send");
  await expect(getField(firstTab, "Message")).toHaveValue("");
});

test("full storage is reported and leaves the text in the composer", async ({
  offlineThread: page,
}) => {
  await page.evaluate(() => {
    for (let length = 2 ** 22, index = 0; length >= 1; index += 1) {
      try {
        localStorage.setItem(`filler-${index}`, "x".repeat(length));
      } catch {
        length /= 2;
      }
    }
  });
  await sendMessage(page, "Do not lose this");
  await expectText(page, "storage is full");
  await expect(getField(page, "Message")).toHaveValue("Do not lose this");
});

test.describe("accounts", () => {
  async function queueWhileOffline(page: Page, body: string): Promise<void> {
    await expect(getField(page, "Message")).toBeVisible();
    await page.context().setOffline(true);
    await expectText(page, "Offline.");
    await sendMessage(page, body);
  }

  test("unsent work waits through an expired token and another member's sign-in", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
    listSentTexts,
  }) => {
    const colleague = await createStaff(stack, practice, SUPPORT_STAFF);
    const page = await openConsole(vet, getThreadPath(client));
    await queueWhileOffline(page, "From the vet");
    await vet.api.sendRequest(authApi.revokeToken, {});
    await page.context().setOffline(false);
    await expectText(page, "Please sign in again.");
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Whitlock");

    await signIn(page, stack, colleague.account.email);
    await expectText(page, "No conversations yet.");
    await page.goto(getThreadPath(client));
    await sendMessage(page, "From the colleague");
    await expect.poll(listSentTexts).toEqual(["From the colleague"]);
    await openSection(page, "Settings");
    await pressButton(page, "Sign out");
    await pressInDialog(page, "Sign out");

    await signIn(page, stack, vet.account.email);
    await expect
      .poll(async () => (await colleague.getThread(client)).items[0])
      .toMatchObject({ body: "From the vet", senderId: vet.id });
  });

  test("a queued message does not go out while another practice is selected", async ({
    stack,
    scenario: { vet, client },
    openConsole,
    listSentTexts,
  }) => {
    await addMember((await createPractice(stack, { name: "Stonefield Farm Vets" })).scope, vet.key);
    const page = await openConsole(await signInStaff(stack, vet.account), getThreadPath(client));
    await queueWhileOffline(page, "From Maple Hollow");
    await openSection(page, "Settings");
    await pressButton(page, "Switch practice");
    await pressInDialog(page, "Switch practice");
    await page.context().setOffline(false);
    await pressButton(page, /^Stonefield/);
    await expectText(page, "Online");
    expect(listSentTexts()).toEqual([]);

    await openSection(page, "Settings");
    await pressButton(page, "Switch practice");
    await pressButton(page, /^Maple Hollow/);
    await expect.poll(listSentTexts).toEqual(["From Maple Hollow"]);
  });

  test("signing out warns of unsent work, then wipes it", async ({ offlineThread: page }) => {
    await sendMessage(page, "Never sent");
    await getField(page, "Message").fill("A draft");
    await openSection(page, "Settings");
    await pressButton(page, "Sign out");
    await expect(getText(page, "You have 2 unsent")).toBeVisible();
    await pressInDialog(page, "Sign out");
    await expectText(page, "Sign in with your network");
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      /Never sent|A draft|Whitlock/,
    );
  });
});
