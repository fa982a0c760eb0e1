// Visits every screen of both apps in its main states. Set SCREENSHOT_DIRECTORY to keep pictures.
import { VET } from "@longlead/dev/samples/people";
import { prepareSamples } from "@longlead/dev/samples/seed";
import { addMember } from "@longlead/server/practices/setup";
import { clientsApi } from "@longlead/shared/api/clients";
import { expect, type Page } from "@playwright/test";

import {
  createNetworkAccount,
  createPractice,
  createScenario,
  createStaff,
  signInStaff,
} from "../support/actors";
import { VIEWPORTS } from "../support/browser";
import { getPhone } from "../support/phones";
import type { Stack } from "../support/stack";
import { waitUntil } from "../support/wait";
import { test } from "./support/fixtures";
import { enlargeText, inspectScreen } from "./support/inspect";
import { expectMovingPicture } from "./support/probes";
import {
  expectText,
  getButton,
  getChoice,
  getClientPath,
  getField,
  getThreadPath,
  getTimeline,
  openSection,
  pressButton,
  pressInDialog,
  sendMessage,
  signIn,
  waitForRecordedSeconds,
} from "./support/steps";

const LONG_NAME = "Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh";

const VARIANTS = [
  { name: "tablet", viewport: VIEWPORTS.tablet },
  { name: "portrait-dark", viewport: VIEWPORTS.portrait, isDark: true },
  { name: "phone", viewport: VIEWPORTS.phone },
  { name: "small-long-names", viewport: VIEWPORTS.small, hasLongNames: true },
  { name: "phone-large-text", viewport: VIEWPORTS.phone, hasLargeText: true },
];

async function inspectWhenShown(page: Page, name: string, text: string | RegExp): Promise<void> {
  await expectText(page, text);
  await inspectScreen(page, name);
}

for (const { name, viewport, isDark, hasLongNames, hasLargeText } of VARIANTS) {
  test.describe(name, () => {
    test.use({
      viewport,
      colorScheme: isDark ? "dark" : "light",
      initScript: hasLargeText ? `(${enlargeText.toString()})()` : "",
    });

    async function prepareBusyPractice(stack: Stack) {
      await prepareSamples(stack.context, stack, "America/New_York");
      const vet = await signInStaff(stack, VET.account);
      const dana = (await vet.api.sendRequest(clientsApi.listClients, { query: { q: "dana" } }))
        .items[0]!;
      if (hasLongNames) {
        const pets = dana.pets.map((pet) => ({ ...pet, name: `${pet.name} ${LONG_NAME}` }));
        await vet.api.sendRequest(clientsApi.updateClient, {
          id: dana.id,
          body: { lastName: LONG_NAME, email: `${LONG_NAME}@example.com`, pets },
        });
      }
      return { vet, dana };
    }

    test("the sections of a busy practice", async ({ stack, openConsole }) => {
      const page = await openConsole((await prepareBusyPractice(stack)).vet);
      await inspectWhenShown(page, "inbox", "Owen Achebe");
      await pressButton(page, /^Dana/);
      await expect(getTimeline(page).getByRole("img", { name: "Photo" })).toBeVisible();
      await inspectScreen(page, "thread");
      await openSection(page, "Inbox");
      await pressButton(page, /^Unknown/);
      await inspectWhenShown(page, "thread-unknown", "Add details");

      await openSection(page, "Clients");
      await inspectWhenShown(page, "clients", "Mara Lindqvist");
      await pressButton(page, /^Dana/);
      await inspectWhenShown(page, "client", "Incision dry");
      await pressButton(page, /^Relationship history for Biscuit/);
      await inspectWhenShown(page, "relationship-history", "Examined in person.");
      await pressInDialog(page, "Close");
      await pressButton(page, "Confirm relationship");
      await inspectWhenShown(page, "relationship-confirm", "I confirm");
      await pressInDialog(page, "Cancel");
      await pressButton(page, "Edit");
      await inspectWhenShown(page, "client-edit", "Edit client");
      await pressButton(page, "Back");
      await pressButton(page, "Schedule video");
      await getChoice(page, /^Miso/).click();
      await inspectWhenShown(page, "schedule", "A vet must confirm it");

      await openSection(page, "Video");
      await inspectWhenShown(page, "video", "Past");
      await pressButton(page, /Ended$/);
      await inspectWhenShown(page, "summary", "Copy record");
      await openSection(page, "Calls");
      await inspectWhenShown(page, "calls", "Missed call");
      await openSection(page, "Settings");
      await inspectWhenShown(page, "settings", "Caller validation");
    });

    test("a phone call", async ({ stack, openConsole }) => {
      const { vet, dana } = await prepareBusyPractice(stack);
      const page = await openConsole(vet, getClientPath(dana));
      await pressButton(page, "Call");
      await inspectWhenShown(page, "dialer", "Dana will see");
      await pressButton(page, "Call");
      await getPhone(stack, vet).acceptCall();
      await getPhone(stack, dana).answerCall();
      await inspectWhenShown(page, "call", /^Connected$/);
      await pressButton(page, "Open thread");
      await inspectWhenShown(page, "call-bar", "Show call");
    });

    test("a consult, on both sides", async ({ stack, openConsole, openCompanion }) => {
      const { vet, dana } = await prepareBusyPractice(stack);
      const companion = await openCompanion(dana);
      await inspectWhenShown(companion, "companion-chat", "Keep the cone on");
      const page = await openConsole(vet, getClientPath(dana));
      await pressButton(page, "Start video");
      await pressInDialog(page, /^Miso/);
      await inspectWhenShown(page, "gate", "A vet must confirm the relationship");
      await pressButton(page, "Back");
      await pressButton(page, "Join");
      await inspectWhenShown(page, "too-early", "Start now");
      await pressButton(page, "Start now");
      await expect(getButton(page, "Join consult")).toBeEnabled();
      await inspectScreen(page, "preview");

      await pressButton(page, "Join consult");
      await pressButton(companion, "Join");
      await inspectWhenShown(companion, "companion-preview", "Check your camera");
      await pressButton(companion, "Join consult");
      await expectMovingPicture(page, "Dana");
      await inspectScreen(page, "consult");
      await inspectScreen(companion, "companion-consult");
      await pressButton(page, "Notes");
      await getField(page, "Clinical notes").fill(
        "Day 9 after lump removal. Incision closed and dry.\n\nPlan: cone for five more days.",
      );
      await inspectWhenShown(page, "consult-notes", /^Saved$/);
      await pressButton(page, "Close");
      await pressButton(page, "Chat");
      await expect(getButton(page, "Send")).toBeInViewport({ ratio: 1 });
      await inspectWhenShown(page, "consult-chat", "is starting now");
    });

    test("signing in, and an empty practice", async ({ stack, openPage }) => {
      await inspectWhenShown(
        await openPage("/companion/"),
        "companion-link",
        "Link to my practice",
      );
      const account = createNetworkAccount(stack, { phone_number: undefined });
      const page = await openPage("/");
      await inspectWhenShown(page, "sign-in", "Sign in with your network");
      await signIn(page, stack, account.email);
      await inspectWhenShown(page, "no-practice", "No practice yet");
      for (const practiceName of [
        "New Leaf Animal Clinic",
        hasLongNames ? LONG_NAME : "Stonefield Farm Vets",
      ]) {
        await addMember(
          (await createPractice(stack, { name: practiceName, setup: "none" })).scope,
          { networkMemberId: account.sub, email: null },
        );
      }
      await pressButton(page, "Check again");
      await inspectWhenShown(page, "practices", "Choose a practice");

      await pressButton(page, /^New Leaf/);
      for (const [section, text] of [
        ["Inbox", "No conversations"],
        ["Video", "No video"],
        ["Calls", "No calls"],
        ["Settings", "Not validated"],
        ["Clients", "No clients"],
      ] as const) {
        await openSection(page, section);
        await inspectWhenShown(page, `${section.toLowerCase()}-empty`, text);
      }
      await pressButton(page, "Add client");
      await pressButton(page, "Save");
      await inspectWhenShown(page, "client-errors", "Enter a first name.");
    });

    test("loading, failing and offline", async ({ stack, openConsole, openCompanion }) => {
      const { practice, vet, client } = await createScenario(stack);
      const page = await openConsole(await createStaff(stack, practice), "/settings");
      await expectText(page, "Caller validation");
      let isHeld = true;
      await page.route("**/api/conversations?*", (route) =>
        waitUntil(() => !isHeld).then(() => route.fulfill({ status: 502 })),
      );
      await openSection(page, "Inbox");
      await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
      await inspectScreen(page, "inbox-loading");
      isHeld = false;
      await inspectWhenShown(page, "inbox-error", "Try again");

      await getPhone(stack, client).sendText(
        practice,
        "She has not touched her food since last night.",
      );
      stack.telephony.state.faults.undeliverableNumbers.set(client.mobileE164, 30003);
      await vet.sendMessage(client, { body: "Can you send a photo of her bowl?" });
      await page.unrouteAll();
      await page.goto(getThreadPath(client));
      await expectText(page, "Not delivered: phone unreachable");
      await pressButton(page, "Record voice message");
      await waitForRecordedSeconds(page, 1);
      await inspectScreen(page, "recording");
      await pressButton(page, "Cancel recording");

      const companion = await openCompanion(client);
      await inspectWhenShown(companion, "companion-empty", "No messages yet");
      await stack.stopServer();
      await expectText(page, "Offline.");
      await sendMessage(page, "Please bring her in this morning.");
      await inspectWhenShown(page, "thread-offline", "Queued");
      await sendMessage(companion, "We are on our way");
      await inspectWhenShown(companion, "companion-offline", "Queued");
      await openSection(page, "Calls");
      await inspectScreen(page, "calls-offline");
      await pressButton(page, /Show unsent messages/);
      await inspectWhenShown(page, "unsent", "Unsent messages");
      await pressInDialog(page, "Edit");
      await inspectWhenShown(page, "unsent-edit", "Edit unsent message");
    });
  });
}
