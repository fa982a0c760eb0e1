import { drawPetPhoto } from "@longlead/dev/samples/media";
import { callsApi } from "@longlead/shared/api/calls";
import { sessionsApi } from "@longlead/shared/api/sessions";
import { MINUTE_MS } from "@longlead/shared/durations";
import { expect } from "@playwright/test";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";

import {
  createNetworkAccount,
  createPractice,
  createScenario,
  createStaff,
  SUPPORT_STAFF,
} from "../support/actors";
import { getPhone } from "../support/phones";
import { test } from "./support/fixtures";
import { isScreenKeptAwake } from "./support/probes";
import {
  attachPhoto,
  confirmRelationship,
  expectText,
  fillNewClient,
  getButton,
  getChoice,
  getClientPath,
  getThreadPath,
  getTimeline,
  openSection,
  pressButton,
  pressInDialog,
  recordVoice,
  sendMessage,
  signIn,
  waitUntilCached,
} from "./support/steps";

test("acceptance 1: a non-member is rejected and sees no Inbox", async ({ stack, openPage }) => {
  const page = await openPage("/");
  await signIn(page, stack, createNetworkAccount(stack, { membership_status: "lapsed" }).email);
  await expectText(page, "A veterinary professional membership is required.");
  await expect(page.getByRole("heading", { name: "Inbox" })).toHaveCount(0);
});

test("acceptance 2: the first client shows in Client detail while the Inbox stays empty", async ({
  stack,
  openConsole,
}) => {
  const page = await openConsole(await createStaff(stack, await createPractice(stack)));
  await pressButton(page, "Add client");
  await fillNewClient(page, "(202) 555-0143");
  await pressButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Dana Whitlock" })).toBeVisible();
  await expectText(page.getByRole("main"), "Biscuit");
  await openSection(page, "Inbox");
  await expectText(page, "No conversations yet. Add a client to start.");
});

test("acceptance 3: without a texting number, a text goes from the member's mobile", async ({
  stack,
  openConsole,
}) => {
  const { vet, client } = await createScenario(stack, { setup: "provider" });
  const page = await openConsole(vet, getThreadPath(client));
  await expectText(page, "Your mobile number");
  await sendMessage(page, "How is Biscuit?");
  await expectText(getTimeline(page), "Finish on your phone");
  expect((await vet.getThread(client)).items).toMatchObject([{ channel: "sms", sentAs: "mobile" }]);
});

test("acceptance 4: with a texting number, a text goes from the practice", async ({
  stack,
  scenario: { practice, vet, client },
  openConsole,
}) => {
  const page = await openConsole(vet, getThreadPath(client));
  await expectText(page, "Practice number");
  await sendMessage(page, "How is Biscuit?");
  await expectText(getTimeline(page), "Delivered");
  expect((await vet.getThread(client)).items).toMatchObject([{ sentAs: "practice" }]);
  expect(getPhone(stack, client).listTexts()).toMatchObject([{ from: practice.lineE164 }]);
});

for (const { title, setup, label, callerIdShown } of [
  {
    title: "without validation, a call shows the member's mobile",
    setup: "provider",
    label: "Your mobile number",
    callerIdShown: "mobile",
  },
  {
    title: "with validation, a call shows the practice",
    setup: "full",
    label: "Practice number",
    callerIdShown: "practice",
  },
] as const) {
  test(`acceptance 5: ${title}`, async ({ stack, openConsole }) => {
    const { practice, vet, client } = await createScenario(stack, { setup });
    practice.account.validatedNumbers.push(vet.mobileE164);
    const page = await openConsole(vet, getClientPath(client));
    await pressButton(page, "Call");
    await expectText(page.getByRole("main"), label);
    await pressButton(page, "Call");
    await getPhone(stack, vet).acceptCall();
    const clientLeg = await getPhone(stack, client).answerCall();
    expect(clientLeg.from).toBe(callerIdShown === "mobile" ? vet.mobileE164 : practice.numberE164);
    expect((await vet.api.sendRequest(callsApi.listCalls, {})).items).toMatchObject([
      { callerIdShown },
    ]);
  });
}

test("acceptance 6: support staff cannot start video without a confirmed relationship", async ({
  stack,
  scenario: { practice, vet, client },
  openConsole,
}) => {
  const page = await openConsole(
    await createStaff(stack, practice, SUPPORT_STAFF),
    getClientPath(client),
  );
  await pressButton(page, "Start video");
  await expectText(page, "A vet must confirm the relationship");
  await expect(getButton(page, "Confirm relationship")).toHaveCount(0);
  expect((await vet.api.sendRequest(sessionsApi.listSessions, {})).items).toEqual([]);
});

test("acceptance 7: after a vet confirms, the session goes live and the screen stays awake", async ({
  scenario: { vet, client },
  openConsole,
}) => {
  const page = await openConsole(vet, getClientPath(client));
  await confirmRelationship(page);
  await pressButton(page, "Start video");
  await pressButton(page, "Send invite and start");
  await expect(getButton(page, "Join consult")).toBeEnabled();
  expect(await isScreenKeptAwake(page)).toBe(false);

  await pressButton(page, "Join consult");
  await expect.poll(() => isScreenKeptAwake(page)).toBe(true);
  expect((await vet.api.sendRequest(sessionsApi.listSessions, {})).items).toMatchObject([
    { status: "live" },
  ]);

  await pressButton(page, "End");
  await pressInDialog(page, "End for everyone");
  await expect.poll(() => isScreenKeptAwake(page)).toBe(false);
});

test("acceptance 8: a session that nobody joins is missed after 15 minutes", async ({
  stack,
  scenario: { vet, client },
  openConsole,
}) => {
  const session = await vet.bookSession(client);
  const page = await openConsole(vet, `/video/${session.id}`);
  await expectText(page, /^Scheduled$/);
  await stack.advanceClock(15 * MINUTE_MS);
  await expectText(page, /^Missed$/);
  expect((await vet.getSession(session)).status).toBe("missed");
});

test("acceptance 9: a 30-second voice message goes as MMS audio within 600 KB", async ({
  stack,
  scenario: { vet, client },
  openConsole,
}) => {
  const page = await openConsole(vet, getThreadPath(client));
  await recordVoice(page, 30);
  await pressButton(page, "Send");

  const { bytes, contentType } = (await getPhone(stack, client).waitForText()).media[0]!;
  expect(contentType).toBe("audio/mpeg");
  expect(bytes.length).toBeLessThanOrEqual(600_000);
  expect(
    await new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) }).computeDuration(),
  ).toBeGreaterThan(25);
  expect((await vet.getThread(client)).items).toMatchObject([
    { channel: "mms", mediaType: "audio" },
  ]);
});

test("acceptance 10: text, photo and voice queue offline, survive a restart, and send on reconnect", async ({
  stack,
  scenario: { vet, client },
  openConsole,
  openCompanion,
}) => {
  const companion = await openCompanion(client);
  const page = await openConsole(vet, getThreadPath(client), { serviceWorkers: "allow" });
  await waitUntilCached(page, "firstUnreadAt");
  await page.context().setOffline(true);
  await stack.stopServer();
  await expectText(page, "Offline.");

  await sendMessage(page, "Keep the cone on");
  await attachPhoto(page, await drawPetPhoto());
  await pressButton(page, "Send");
  await recordVoice(page, 1);
  await pressButton(page, "Send");
  await page.reload();
  await expect(getTimeline(page).getByText("Queued")).toHaveCount(3);

  await stack.startServer();
  await page.context().setOffline(false);
  await expect(getTimeline(page).getByText(/^(Sent|Delivered)$/)).toHaveCount(3);
  expect((await vet.getThread(client)).items.map(({ mediaType }) => mediaType)).toEqual([
    "audio",
    "image",
    null,
  ]);
  await expect(companion.locator(".bubble")).toHaveCount(3);
});

test("acceptance 11: deleting a client removes them from the lists and archives the conversation", async ({
  scenario: { vet, client },
  openConsole,
}) => {
  await vet.sendMessage(client);
  const page = await openConsole(vet, getClientPath(client));
  await pressButton(page, "Edit");
  await pressButton(page, "Delete client");
  await pressInDialog(page, "Delete");

  await expectText(page, "No clients yet.");
  await openSection(page, "Inbox");
  await expectText(page, "No conversations yet.");
  await getChoice(page, "Archived").click();
  await pressButton(page, /Dana Whitlock/);
  await expectText(getTimeline(page), "How is Biscuit?");
  expect((await vet.getThread(client)).conversation.archived).toBe(true);
});
