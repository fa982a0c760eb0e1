import { drawPetPhoto } from "@longlead/dev/samples/media";
import { sessionsApi } from "@longlead/shared/api/sessions";
import { DAY_MS } from "@longlead/shared/durations";
import type { Session } from "@longlead/shared/schemas/sessions";
import { expect, type Page } from "@playwright/test";

import { createStaff, linkCompanion, SUPPORT_STAFF } from "../support/actors";
import { VIEWPORTS } from "../support/browser";
import { OWN_CONTEXT, test as base } from "./support/fixtures";
import {
  countLiveTracks,
  expectMovingPicture,
  expectPictureAndSound,
  readAudioEnergies,
} from "./support/probes";
import {
  chooseFile,
  doubleTap,
  expectText,
  getButton,
  getChoice,
  getClientPath,
  getField,
  getTimeline,
  joinAsClient,
  pressButton,
  pressInDialog,
} from "./support/steps";

interface Booking {
  session: Session;
  path: string;
  companion: Page;
}

const test = base.extend<{ booking: Booking; call: Booking & { page: Page } }>({
  async booking({ scenario: { vet, client }, openCompanion }, use) {
    const companion = await openCompanion(client);
    await vet.confirmVcpr(client);
    const session = await vet.bookSession(client);
    await use({ session, companion, path: `/consult/${session.id}` });
  },
  async call({ scenario, booking, openConsole }, use) {
    const page = await openConsole(scenario.vet, booking.path);
    await pressButton(page, "Join consult");
    await joinAsClient(booking.companion);
    await expectMovingPicture(page, "Dana Whitlock");
    await use({ ...booking, page });
  },
});

test.describe("the gate", () => {
  test("opens by itself when a colleague confirms", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    await linkCompanion(stack, client);
    const page = await openConsole(
      await createStaff(stack, practice, SUPPORT_STAFF),
      getClientPath(client),
    );
    await pressButton(page, "Start video");
    await expectText(page, "A vet must confirm the relationship");
    await vet.confirmVcpr(client);
    await expect(getButton(page, "Join consult")).toBeEnabled();
  });

  test("keeps a client outside, tells staff anywhere, and admits them on confirmation", async ({
    scenario: { vet, client },
    openConsole,
    openCompanion,
  }) => {
    const companion = await openCompanion(client);
    await vet.bookSession(client);
    const page = await openConsole(vet, "/settings");
    await joinAsClient(companion);
    await expectText(companion, "Your practice knows you are here.");
    await expectText(page, "Dana Whitlock is waiting for a video consult about Biscuit.");
    await vet.confirmVcpr(client);
    await expectText(companion, "Waiting for your practice to join");
    await pressButton(page, "Go to consult");
    await expectText(page, "Dana is here and waiting.");
  });

  test("a vet withdraws a relationship, and the history keeps it", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    await vet.confirmVcpr(client);
    const page = await openConsole(vet, getClientPath(client));
    await pressButton(page, "Relationship history for Biscuit");
    await pressInDialog(page, "Withdraw");
    await getField(page, "Reason").fill("Moved away");
    await pressInDialog(page, "Withdraw");
    await expectText(page, /Withdrawn by Dr. Ife Okafor.*Moved away/);
    await expectText(page, "Not confirmed");
  });
});

test.describe("scheduling", () => {
  async function chooseTimeNextMonth(page: Page, time: string): Promise<void> {
    await pressButton(page, "Next month");
    await getChoice(page, / 15, \d{4}$/).click();
    await getChoice(page, "Afternoon").click();
    await getChoice(page, time).click();
  }

  test("books in the practice's time zone, then reschedules and cancels @phone", async ({
    scenario: { vet, client },
    openConsole,
    openCompanion,
  }) => {
    const companion = await openCompanion(client);
    const page = await openConsole(vet, "/video", { timezoneId: "Asia/Tokyo" });
    await pressButton(page, "Schedule video");
    await pressButton(page, "Choose a client");
    await pressInDialog(page, /^Dana/);
    await chooseTimeNextMonth(page, "2:30 PM");
    await getChoice(page, "30 min").click();
    await pressButton(page, "Schedule");
    await expectText(companion, /is booked for .* 15, \d{4} at 2:30 PM \(New York time\)/);

    await pressButton(page, "Reschedule");
    await getChoice(page, "3:00 PM").click();
    await pressButton(page, "Save");
    await expectText(companion, /has moved to .* at 3:00 PM/);
    await pressButton(page, "Cancel consult");
    await pressInDialog(page, "Cancel consult");
    await expectText(companion, "is cancelled");
  });

  test("warns of a clash", async ({ scenario: { vet, client }, openConsole }) => {
    const schedulePath = `/video/schedule?clientId=${client.id}`;
    const page = await openConsole(vet, schedulePath);
    await chooseTimeNextMonth(page, "2:30 PM");
    await pressButton(page, "Schedule");
    await expect(getButton(page, "Reschedule")).toBeVisible();
    await page.goto(schedulePath);
    await chooseTimeNextMonth(page, "2:15 PM");
    await getChoice(page, "30 min").click();
    await expectText(page, "This overlaps the consult for Biscuit");
  });
});

test.describe("the preview", () => {
  test("shows the microphone's level", async ({ scenario, booking, openConsole }) => {
    const page = await openConsole(scenario.vet, booking.path);
    await expect
      .poll(
        async () =>
          Number(
            await page
              .getByRole("progressbar", { name: "Microphone level" })
              .getAttribute("aria-valuenow"),
          ),
        { intervals: [30] },
      )
      .toBeGreaterThan(10);
  });

  test("joins audio-only when the camera is denied", async ({
    scenario,
    booking: { path, companion },
    openConsole,
  }) => {
    const page = await openConsole(scenario.vet, path, { permissions: ["microphone"] });
    await expect(getButton(page, "Open settings")).toBeVisible();
    await pressButton(page, "Join audio-only");
    await joinAsClient(companion);
    await expectPictureAndSound(page, "Dana Whitlock");
    await expect.poll(async () => (await readAudioEnergies(companion))[0]).toBeGreaterThan(0);
  });

  test("cannot join, and points to the settings, when the microphone is denied", async ({
    scenario,
    booking,
    openConsole,
  }) => {
    const page = await openConsole(scenario.vet, booking.path, { permissions: ["camera"] });
    await expectText(page, "cannot use the microphone");
    await expect(getButton(page, "Open settings")).toBeVisible();
    await expect(getButton(page, "Join consult")).toBeDisabled();
  });

  test("stops every track when it is left while the camera is still starting", async ({
    scenario,
    booking,
    openConsole,
  }) => {
    const page = await openConsole(scenario.vet, `/video/${booking.session.id}`);
    await page.evaluate(() => {
      const { getUserMedia } = navigator.mediaDevices;
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        const stream = await getUserMedia(constraints);
        if (constraints?.video)
          await new Promise((resolve) => addEventListener("camera-started", resolve));
        return stream;
      };
    });
    await pressButton(page, "Join");
    await expect.poll(() => countLiveTracks(page)).toBe(2);
    await pressButton(page, "Back");
    await expect(getButton(page, "Reschedule")).toBeVisible();
    await page.evaluate(() => dispatchEvent(new Event("camera-started")));
    await expect.poll(() => countLiveTracks(page)).toBe(0);
  });

  test("joins from a screen that was left open for a day", async ({
    stack,
    scenario: { vet },
    booking: { session, path, companion },
    openConsole,
  }) => {
    const tomorrow = new Date(Date.now() + DAY_MS);
    await vet.api.sendRequest(sessionsApi.updateSession, {
      id: session.id,
      body: { scheduledAt: tomorrow.toISOString() },
    });
    const page = await openConsole(vet, path, OWN_CONTEXT);
    await expectText(page, "The room opens 10 minutes before");
    await stack.advanceClock(DAY_MS);
    for (const participant of [page, companion]) await participant.clock.setSystemTime(tomorrow);
    await pressButton(page, "Join consult");
    await joinAsClient(companion);
    await expectMovingPicture(page, "Dana Whitlock");
  });

  test("does not leave on a client's double tap of Join", async ({ booking: { companion } }) => {
    await pressButton(companion, "Join");
    await doubleTap(getButton(companion, "Join consult"), getButton(companion, "Leave"));
    await expectText(companion, "Waiting for your practice to join");
  });

  test("tells the client of a cancellation and stops their camera", async ({
    scenario: { vet },
    booking: { session, companion },
  }) => {
    await pressButton(companion, "Join");
    await expect.poll(() => countLiveTracks(companion)).toBe(2);
    await vet.api.sendRequest(sessionsApi.cancelSession, { id: session.id });
    await expectText(companion, "Your practice cancelled this consult.");
    expect(await countLiveTracks(companion)).toBe(0);
  });
});

test.describe("the call", () => {
  const isMicrophoneOn = (page: Page) =>
    page.evaluate(() =>
      window.probes.tracks.some((track) => track.kind === "audio" && track.enabled),
    );

  test("has moving pictures and sound for every pair of three people", async ({
    stack,
    scenario,
    call: { page, companion, path },
    openConsole,
  }) => {
    const support = await openConsole(
      await createStaff(stack, scenario.practice, SUPPORT_STAFF),
      path,
    );
    await pressButton(support, "Join consult");
    await expectPictureAndSound(page, "Dana Whitlock", "Sam Rivera");
    await expectPictureAndSound(support, "Dana Whitlock", "Dr. Ife Okafor");
    await expectPictureAndSound(companion, "Dr. Ife Okafor", "Sam Rivera");
  });

  test("stays muted through a flip, and does not mirror the rear camera", async ({
    call: { page, companion },
  }) => {
    await pressButton(page, "Mute");
    await expect(page.getByLabel("Your picture")).toHaveCSS("transform", /matrix\(-1/);
    await pressButton(page, "Flip");
    await expect(page.getByLabel("Your picture")).toHaveCSS("transform", "none");
    // Chromium's second fake camera is a depth camera, so the picture is checked on the first.
    await pressButton(page, "Flip");
    await expectMovingPicture(companion, "Dr. Ife Okafor");
    await expectText(companion, "Dr. Ife Okafor is muted");
    expect(await isMicrophoneOn(page)).toBe(false);
  });

  test("outlasts a server restart, still muted", async ({ stack, call: { page, companion } }) => {
    await pressButton(page, "Mute");
    await stack.stopServer();
    await expectPictureAndSound(page, "Dana Whitlock");
    await stack.startServer();
    await pressButton(companion, "Mute");
    await expectText(page, "Dana Whitlock is muted");
    expect(await isMicrophoneOn(page)).toBe(false);
  });

  test("shows one tile for someone who kills the app and joins again", async ({
    call: { page, companion },
  }) => {
    await page.reload();
    await pressButton(page, "Join consult");
    await expectPictureAndSound(companion, "Dr. Ife Okafor");
    await expect(companion.getByLabel(/^Video of/)).toHaveCount(1);
  });

  test("asks before another client's banner takes the vet away", async ({
    scenario: { vet, client },
    openConsole,
    openCompanion,
  }) => {
    const nextClient = await vet.addClient({ firstName: "Owen" });
    for (const owner of [client, nextClient]) await vet.confirmVcpr(owner);
    await vet.bookSession(nextClient);
    const page = await openConsole(vet, `/consult/${(await vet.bookSession(client)).id}`);
    await pressButton(page, "Join consult");
    await joinAsClient(await openCompanion(nextClient));
    await pressButton(page, "Go to consult");
    await pressInDialog(page, "Stay");
    await expect(getButton(page, "End")).toBeVisible();
  });

  test("keeps its connection when the device rotates", async ({ call: { page } }) => {
    await page.setViewportSize(VIEWPORTS.phone);
    await expectMovingPicture(page, "Dana Whitlock");
    expect(await page.evaluate(() => window.probes.peerConnections.length)).toBe(1);
  });

  test("lets the client send a photo through the chat @phone", async ({
    call: { page, companion },
  }) => {
    await pressButton(companion, "Chat");
    await chooseFile(companion, await drawPetPhoto(), () => pressButton(companion, "Add photo"));
    await pressButton(companion, "Send");
    await pressButton(page, "Chat (1)");
    await expect(getTimeline(page).getByRole("img", { name: "Photo" })).toBeVisible();
  });

  test("ends for the client at once, and stops their camera", async ({
    call: { page, companion },
  }) => {
    await pressButton(page, "End");
    await pressInDialog(page, "End for everyone");
    await expectText(companion, "This consult is over.");
    expect([await countLiveTracks(page), await countLiveTracks(companion)]).toEqual([0, 0]);
  });

  test("offers to phone the client when video cannot connect", async ({
    scenario,
    booking,
    openConsole,
  }) => {
    const page = await openConsole(scenario.vet, booking.path);
    for (const participant of [page, booking.companion])
      await participant.evaluate(
        () => void (RTCPeerConnection.prototype.addIceCandidate = async () => undefined),
      );
    await pressButton(page, "Join consult");
    await joinAsClient(booking.companion);
    await getButton(page, "Phone the client").click({ timeout: 60_000 });
    await expectText(page, "Dana will see");
  });
});

test.describe("notes", () => {
  test("survive a lost connection and a kill", async ({
    stack,
    scenario: { vet },
    booking: { session },
    openConsole,
  }) => {
    const page = await openConsole(vet, `/video/${session.id}`);
    await expect(getField(page, "Clinical notes")).toBeVisible();
    await stack.stopServer();
    await getField(page, "Clinical notes").fill("Mild redness.");
    await expectText(page, "Saved on this device");
    await page.goto("about:blank");
    await stack.startServer();
    await page.goto("/inbox");
    await expect.poll(async () => (await vet.getSession(session)).notes).toBe("Mild redness.");
  });

  test("that are unsaved show in the member's other tab", async ({
    stack,
    scenario: { vet },
    booking: { session },
    openConsole,
  }) => {
    const firstTab = await openConsole(vet, `/video/${session.id}`);
    const secondTab = await firstTab.context().newPage();
    await secondTab.goto(`/video/${session.id}`);
    for (const tab of [firstTab, secondTab])
      await expect(getField(tab, "Clinical notes")).toBeVisible();
    await stack.stopServer();
    await getField(firstTab, "Clinical notes").fill("Mild redness.");
    await expect(getField(secondTab, "Clinical notes")).toHaveValue("Mild redness.");
  });

  test("from two members at once are both kept, with a notice", async ({
    scenario: { vet },
    booking: { session },
    openConsole,
  }) => {
    const page = await openConsole(vet, `/video/${session.id}`);
    await page.route(
      "**/notes",
      async (route) => {
        await vet.api.sendRequest(sessionsApi.saveNotes, {
          id: session.id,
          body: { baseNotes: "", notes: "Weight 12 kg." },
        });
        await route.continue();
      },
      { times: 1 },
    );
    await getField(page, "Clinical notes").fill("Mild redness.");
    await expectText(page, "A colleague wrote at the same time.");
    await expect(getField(page, "Clinical notes")).toHaveValue("Weight 12 kg.\nMild redness.");
  });

  test("are part of the record that can be copied", async ({ call: { page } }) => {
    await pressButton(page, "End");
    await pressInDialog(page, "End for everyone");
    await getField(page, "Clinical notes").fill("Recheck on Monday.");
    await pressButton(page, "Copy record");
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(
        /Maple Hollow.*Biscuit \(Dog\).*Dana Whitlock.*Attended: Dr. Ife Okafor, Dana Whitlock.*Ended: .*Confirmed by Dr. Ife Okafor.*Recheck on Monday\./s,
      );
  });
});
