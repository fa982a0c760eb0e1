import type { Client } from "@longlead/shared/schemas/clients";
import { expect, type Locator, type Page, test } from "@playwright/test";

import { takeMailedCode } from "../../support/networkSignIn";
import type { Stack } from "../../support/stack";

type Scope = Page | Locator;

export const getThreadPath = (client: Client) => `/inbox/${client.conversationId}`;
export const getClientPath = (client: Client) => `/clients/${client.id}`;

/** Screens lower in the stack stay mounted but hidden, so every locator matches visible elements only. */
export const getText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true }).first();
export const getButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole("button", { name, exact: true });
export const getField = (scope: Scope, name: string) =>
  scope.getByRole("textbox", { name, exact: true });
export const getChoice = (scope: Scope, name: string | RegExp) =>
  scope.getByRole("radio", { name, exact: true });
export const getDialog = (page: Page) => page.getByRole("dialog").last();
export const getTimeline = (page: Page) => page.getByRole("log");

async function focusWithTab(target: Locator): Promise<void> {
  await expect(target).toBeEnabled();
  for (let pressCount = 0; pressCount < 200; pressCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press("Tab");
  }
  throw new Error(`Tab does not reach ${target}`);
}

const isKeyboardOnly = () => test.info().tags.includes("@keyboard");

export async function activateControl(target: Locator): Promise<void> {
  if (!isKeyboardOnly()) return target.click();
  await focusWithTab(target);
  await target.page().keyboard.press("Enter");
}

export async function fillField(page: Page, name: string, value: string): Promise<void> {
  if (!isKeyboardOnly()) return getField(page, name).fill(value);
  await focusWithTab(getField(page, name));
  await page.keyboard.type(value);
}

export const pressButton = (scope: Scope, name: string | RegExp) =>
  activateControl(getButton(scope, name));
export const pressInDialog = (page: Page, name: string | RegExp) =>
  pressButton(getDialog(page), name);

/** The second tap lands on `second`, as when it appears under the finger between the two taps. */
export async function doubleTap(first: Locator, second: Locator): Promise<void> {
  const { mouse } = first.page();
  await first.click();
  await expect(second).toBeEnabled();
  await second.hover();
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}

export async function expectText(scope: Scope, text: string | RegExp): Promise<void> {
  await expect(getText(scope, text)).toBeVisible();
}

/** On a phone the section bar shows only on a section's first screen. */
export async function openSection(page: Page, name: string): Promise<void> {
  const tab = page.getByRole("tab", { name });
  await expect(async () => {
    if (!(await tab.isVisible())) await getButton(page, "Back").click({ timeout: 1000 });
    await tab.click({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

export async function signIn(page: Page, stack: Stack, email: string): Promise<void> {
  const popupOpening = page.waitForEvent("popup");
  await pressButton(page, "Sign in with your network");
  const popup = await popupOpening;
  await popup.getByLabel("E-mail").fill(email);
  await pressButton(popup, "Mail me a code");
  await popup.getByLabel("Code").fill(await takeMailedCode(stack, email));
  await Promise.all([
    popup.waitForEvent("close"),
    getButton(popup, "Sign in").click({ noWaitAfter: true }),
  ]);
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await fillField(page, "Message", body);
  await pressButton(page, "Send");
}

export async function fillNewClient(page: Page, mobile: string): Promise<void> {
  await fillField(page, "First name", "Dana");
  await fillField(page, "Last name", "Whitlock");
  await fillField(page, "Mobile number", mobile);
  await pressButton(page, "Add pet");
  await fillField(page, "Pet's name", "Biscuit");
  await activateControl(getChoice(page, "Dog"));
}

/** `openChooser` performs the presses that make the page ask for a file. */
export async function chooseFile(
  page: Page,
  file: Buffer | string,
  openChooser: () => Promise<void>,
): Promise<void> {
  const chooserOpening = page.waitForEvent("filechooser");
  await openChooser();
  await (
    await chooserOpening
  ).setFiles(
    typeof file === "string" ? file : { name: "photo.jpg", mimeType: "image/jpeg", buffer: file },
  );
}

export async function attachPhoto(page: Page, file: Buffer | string): Promise<void> {
  await pressButton(page, "Add photo");
  await chooseFile(page, file, () => pressInDialog(page, "Choose from library"));
}

export async function waitForRecordedSeconds(page: Page, seconds: number): Promise<void> {
  await expect
    .poll(async () => Number((await page.getByRole("timer").innerText()).split(":")[1]), {
      intervals: [100],
      timeout: 60_000,
    })
    .toBeGreaterThanOrEqual(seconds);
}

export async function recordVoice(page: Page, seconds: number): Promise<void> {
  await getButton(page, "Record voice message").hover();
  await page.mouse.down();
  await waitForRecordedSeconds(page, seconds);
  await page.mouse.up();
  await expect(getButton(page, "Remove attachment")).toBeVisible();
}

export async function confirmRelationship(page: Page): Promise<void> {
  await pressButton(page, "Confirm relationship");
  await fillField(page, "Note (optional)", "Examined in person.");
  await pressInDialog(page, "I confirm");
}

export async function joinAsClient(companion: Page): Promise<void> {
  await pressButton(companion, "Join");
  await pressButton(companion, "Join consult");
}

export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await page.waitForFunction((expected) => JSON.stringify(localStorage).includes(expected), text);
}

/** Waits until the app shell, and `text` among the records, are stored for an offline start. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await waitUntilStored(page, text);
}
