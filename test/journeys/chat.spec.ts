import { writeFileSync } from "node:fs";

import { drawPetPhoto, readSample } from "@longlead/dev/samples/media";
import { MINUTE_MS } from "@longlead/shared/durations";
import { expect, type Page } from "@playwright/test";

import {
  createPhoneNumber,
  createScenario,
  createStaff,
  linkCompanion,
  type Scenario,
  SUPPORT_STAFF,
  type TestStaff,
} from "../support/actors";
import { getPhone } from "../support/phones";
import type { Stack } from "../support/stack";
import { OWN_CONTEXT, test } from "./support/fixtures";
import { countLiveTracks } from "./support/probes";
import {
  attachPhoto,
  chooseFile,
  doubleTap,
  expectText,
  getButton,
  getDialog,
  getField,
  getText,
  getThreadPath,
  getTimeline,
  pressButton,
  pressInDialog,
  recordVoice,
  sendMessage,
  waitForRecordedSeconds,
  waitUntilStored,
} from "./support/steps";

/** Opens a thread that is several screens long, at its end. */
async function openLongThread(
  stack: Stack,
  { practice, vet, client }: Scenario,
  openConsole: (staff: TestStaff, path: string) => Promise<Page>,
): Promise<Page> {
  const phone = getPhone(stack, client);
  for (let index = 1; index <= 28; index += 1) await phone.sendText(practice, `Text ${index}.`);
  const page = await openConsole(vet, getThreadPath(client));
  await expect(getText(getTimeline(page), "Text 28.")).toBeInViewport();
  return page;
}

async function scrollBackTo(page: Page, text: string | RegExp): Promise<void> {
  await getTimeline(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    await expect(getText(getTimeline(page), text)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

test.describe("the timeline", () => {
  test("loads older pages without moving what is on screen @phone", async ({
    stack,
    scenario: { vet, client },
    openConsole,
  }) => {
    await linkCompanion(stack, client);
    for (let index = 1; index <= 130; index += 1)
      await vet.sendMessage(client, { body: `Note ${index}.${" More detail.".repeat(index % 7)}` });
    const page = await openConsole(vet, getThreadPath(client));
    await expect(getText(getTimeline(page), "Note 130.")).toBeInViewport();

    const heldRequest = new Promise<() => Promise<void>>(
      (resolve) =>
        void page.route(/messages\?cursor/, (route) => resolve(() => route.continue()), {
          times: 1,
        }),
    );
    await scrollBackTo(page, "Note 81.");
    const anchor = getText(getTimeline(page), "Note 82.");
    const { y } = (await anchor.boundingBox())!;
    await (
      await heldRequest
    )();
    await expectText(getTimeline(page), "Note 80.");
    await expect.poll(async () => Math.abs((await anchor.boundingBox())!.y - y)).toBeLessThan(4);
  });

  test("does not scroll away from someone who is reading back", async ({
    stack,
    scenario,
    openConsole,
  }) => {
    const page = await openLongThread(stack, scenario, openConsole);
    await scrollBackTo(page, /^New$/);
    await getPhone(stack, scenario.client).sendText(scenario.practice, "One more thing");
    await expect(getButton(page, /^Dana Whitlock.*One more thing/)).toBeVisible();
    await expect(getText(getTimeline(page), "Text 1.")).toBeInViewport();
  });

  test("returns to the end when the reader sends a message", async ({
    stack,
    scenario,
    openConsole,
  }) => {
    const page = await openLongThread(stack, scenario, openConsole);
    await scrollBackTo(page, /^New$/);
    await sendMessage(page, "We will call you.");
    await expect(getText(getTimeline(page), "We will call you.")).toBeInViewport({ ratio: 1 });
  });

  test("follows new messages while the reader is at the end", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    for (let index = 1; index <= 14; index += 1) {
      await (index % 2
        ? getPhone(stack, client).sendText(practice, `Line ${index}.`)
        : sendMessage(page, `Line ${index}.`));
      await expect(getText(getTimeline(page), `Line ${index}.`)).toBeInViewport({ ratio: 1 });
    }
  });

  test("shows what arrived while another screen covered it", async ({
    stack,
    scenario,
    openConsole,
  }) => {
    const page = await openLongThread(stack, scenario, openConsole);
    await page.getByRole("link", { name: "Dana Whitlock" }).click();
    await expectText(page, "Confirm relationship");
    for (const body of [...Array(5).fill("Line\n".repeat(8)), "That is all."])
      await getPhone(stack, scenario.client).sendText(scenario.practice, body);
    await waitUntilStored(page, "That is all.");
    await page.goBack();
    await expect(getText(getTimeline(page), "That is all.")).toBeInViewport({ ratio: 1 });
  });

  test("keeps the reader's position while another screen covers it @phone", async ({
    stack,
    scenario,
    openConsole,
  }) => {
    const page = await openLongThread(stack, scenario, openConsole);
    await scrollBackTo(page, /^New$/);
    await page.getByRole("link", { name: "Dana Whitlock" }).click();
    await expectText(page, "Confirm relationship");
    await getPhone(stack, scenario.client).sendText(scenario.practice, "One more thing");
    await waitUntilStored(page, "One more thing");
    const markingRead = page.waitForResponse(/\/read$/);
    await page.goBack();
    await markingRead;
    await expect(getText(getTimeline(page), "Text 1.")).toBeInViewport({ ratio: 1 });
  });

  test("makes links tappable and leaves markup as text", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    await getPhone(stack, client).sendText(practice, "<b>See</b> example.org/results");
    const page = await openConsole(vet, getThreadPath(client));
    await expect(getTimeline(page).getByRole("link")).toHaveAttribute(
      "href",
      "https://example.org/results",
    );
    await expect(getTimeline(page)).toContainText("<b>See</b>");
  });

  test("typing re-renders neither the timeline nor the Inbox", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    await vet.sendMessage(client);
    const page = await openConsole(vet, getThreadPath(client));
    await expectText(getTimeline(page), "Delivered");
    const lists = getTimeline(page).or(getButton(page, /^Dana.*How is Biscuit/));
    // React replaces an element's props object each time it renders that element.
    const countRenderedElements = () =>
      lists.locator("*").evaluateAll((elements) => {
        const seenProps: Set<unknown> = ((window as any).seenProps ??= new Set());
        const previousCount = seenProps.size;
        for (const element of elements)
          seenProps.add(
            Object.entries(element).find(([key]) => key.startsWith("__reactProps"))![1],
          );
        return seenProps.size - previousCount;
      });
    expect(await countRenderedElements()).toBeGreaterThan(20);
    // The start-up prefetch renders the lists again, so wait for a second without any render.
    await expect.poll(() => page.waitForTimeout(1000).then(countRenderedElements)).toBe(0);

    await getField(page, "Message").pressSequentially("Feeling better?");

    expect(await countRenderedElements()).toBe(0);
  });

  test("keeps a draft for each conversation across a reload", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    await getField(page, "Message").fill("Half a thought");
    await page.goto(getThreadPath(await vet.addClient()));
    await expect(getField(page, "Message")).toHaveValue("");
    await page.goto(getThreadPath(client));
    await expect(getField(page, "Message")).toHaveValue("Half a thought");
  });
});

test.describe("the shared inbox", () => {
  test("clears unread for everyone, and needs a reply until it is marked done", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    const colleague = await openConsole(await createStaff(stack, practice, SUPPORT_STAFF));
    await expectText(colleague, "No conversations yet.");
    await getPhone(stack, client).sendText(practice, "Is this normal?");
    await expect(colleague.getByLabel("1 unread")).toBeVisible();

    const page = await openConsole(vet, getThreadPath(client));
    await expect(colleague.getByLabel("1 unread")).toBeHidden();
    await expect(getButton(colleague, /^Dana/)).toContainText("Needs reply");
    await pressButton(page, "Mark as done");
    await expect(getButton(colleague, /^Dana/)).not.toContainText("Needs reply");
  });

  test("shows when the client or a colleague is typing", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
    openCompanion,
  }) => {
    const typists = {
      "Dana Whitlock": await openCompanion(client),
      "Sam Rivera": await openConsole(
        await createStaff(stack, practice, SUPPORT_STAFF),
        getThreadPath(client),
      ),
    };
    const page = await openConsole(vet, getThreadPath(client));
    for (const [name, typistPage] of Object.entries(typists)) {
      await expect(async () => {
        await getField(typistPage, "Message").press("a");
        await expect(getText(page, `${name} is typing…`)).toBeVisible({ timeout: 500 });
      }).toPass();
    }
  });

  test("completes an unknown sender in one tap", async ({
    stack,
    scenario: { practice, vet },
    openConsole,
  }) => {
    await getPhone(stack, { mobileE164: createPhoneNumber() }).sendText(
      practice,
      "My dog ate grapes",
    );
    const page = await openConsole(vet);
    await pressButton(page, /^Unknown/);
    await pressButton(page, "Add details");
    await getField(page, "First name").fill("Noor");
    await getField(page, "Last name").fill("Aziz");
    await pressButton(page, "Save");
    await expect
      .poll(async () => (await vet.getInbox()).clients)
      .toMatchObject([{ firstName: "Noor", isUnknown: false }]);
  });

  test("merges an unknown sender into an existing client", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    await getPhone(stack, { mobileE164: createPhoneNumber() }).sendText(practice, "New phone");
    const page = await openConsole(vet);
    await pressButton(page, /^Unknown/);
    await pressButton(page, "Existing client");
    await pressInDialog(page, /^Dana/);
    await pressInDialog(page, "Merge");
    await expect(page).toHaveURL(getThreadPath(client));
    await expectText(getTimeline(page), "New phone");
  });
});

test.describe("texts", () => {
  test("the composer follows a change of identity without a restart", async ({
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    await expectText(page, "Practice number");
    await practice.changeSetup({ textingNumberE164: null });
    await expectText(page, "Your mobile number");
  });

  test("1,601 characters are refused and kept", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    await getField(page, "Message").fill("x".repeat(1601));
    await getField(page, "Message").press("Enter");
    await expectText(page, "1,601/1,600");
    await expect(page.getByRole("alert")).toContainText("at most 1,600 characters");
    await expect(getField(page, "Message")).toHaveValue("x".repeat(1601));
  });

  test("a failure is explained and can be retried", async ({
    stack,
    scenario: { vet, client },
    openConsole,
  }) => {
    const { undeliverableNumbers } = stack.telephony.state.faults;
    undeliverableNumbers.set(client.mobileE164, 30003);
    const page = await openConsole(vet, getThreadPath(client));
    await sendMessage(page, "Can you send a photo?");
    await expect(getButton(page, /^Dana Whitlock.*Not delivered/)).toBeVisible();
    undeliverableNumbers.clear();
    await pressButton(page, "Not delivered: phone unreachable. Retry");
    await expectText(getTimeline(page), /^Delivered$/);
  });

  test("STOP and START show in the composer", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    await getField(page, "Message").fill("Shall we rebook?");
    await getPhone(stack, client).sendText(practice, "Cancel");
    await expectText(page, 'opted out of texts by replying "CANCEL"');
    await expect(getButton(page, "Send")).toBeDisabled();
    await getPhone(stack, client).sendText(practice, "START");
    await expect(getButton(page, "Send")).toBeEnabled();
  });

  test("a text begun on a tablet is finished on the phone, also after a kill", async ({
    stack,
    openConsole,
    browserProblems,
  }) => {
    const { vet, client } = await createScenario(stack, { setup: "none" });
    const tablet = await openConsole(vet, getThreadPath(client));
    await sendMessage(tablet, "On my way");
    await expectText(tablet, "Finish on your phone");

    const phone = await openConsole(vet, "/inbox", {
      userAgent: "Mozilla/5.0 (Linux; Android 15) Chrome/150.0 Mobile Safari/537.36",
    });
    await pressButton(phone, "Send from this phone");
    await expectText(tablet, "Open on your other device");
    await phone.reload();
    await pressButton(phone, "Did the text go?");
    await pressInDialog(phone, "Yes, it was sent");
    await expectText(phone, "Replies go to your phone");
    await expectText(getTimeline(tablet), /^Sent$/);
    // Desktop Chromium has no handler for sms: links, and may log that.
    expect(browserProblems.splice(0).filter((problem) => !problem.includes("sms:"))).toEqual([]);
  });

  test("an undelivered app message prompts the sender when there is no texting number", async ({
    stack,
    openConsole,
  }) => {
    const { vet, client } = await createScenario(stack, { setup: "none" });
    await linkCompanion(stack, client);
    await vet.sendMessage(client);
    const page = await openConsole(vet, getThreadPath(client));
    await stack.advanceClock(3 * MINUTE_MS);
    await pressButton(page, "Not delivered yet. Text them");
    await expect(getField(page, "Message")).toHaveValue(/sent you a message/);
  });
});

test.describe("photos", () => {
  test("go out with a caption and open in a zoomable viewer @phone", async ({
    stack,
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    await attachPhoto(page, await drawPetPhoto());
    await expect(getButton(page, "Remove attachment")).toBeVisible();
    await sendMessage(page, "Like this");
    expect(await getPhone(stack, client).waitForText()).toMatchObject({
      body: "Like this",
      media: [{ contentType: "image/jpeg" }],
    });

    await pressButton(getTimeline(page), "View photo");
    const picture = getDialog(page).getByRole("img");
    const { width } = (await picture.boundingBox())!;
    await pressButton(page, "Zoom in");
    await expect.poll(async () => (await picture.boundingBox())!.width).toBeCloseTo(width * 2, 0);
  });

  test("arrive from the companion", async ({
    scenario: { vet, client },
    openConsole,
    openCompanion,
  }) => {
    const companion = await openCompanion(client);
    await chooseFile(companion, await drawPetPhoto(), () => pressButton(companion, "Add photo"));
    await pressButton(companion, "Send");
    const page = await openConsole(vet, getThreadPath(client));
    await expect(getTimeline(page).getByRole("img", { name: "Photo" })).toHaveJSProperty(
      "naturalWidth",
      1200,
    );
  });

  for (const [title, byteCount, expectedText] of [
    ["an empty file", 0, "not a photo that can be read"],
    ["a corrupt file", 5000, "not a photo that can be read"],
    ["a 100 MB file", 100_000_000, "at most 25 MB"],
  ] as const) {
    test(`${title} is refused with the draft kept`, async ({
      scenario: { vet, client },
      openConsole,
    }) => {
      const filePath = test.info().outputPath("photo.jpg");
      writeFileSync(filePath, Buffer.alloc(byteCount, 7));
      const page = await openConsole(vet, getThreadPath(client));
      await getField(page, "Message").fill("See this");
      await attachPhoto(page, filePath);
      await expectText(page, expectedText);
      await expect(getField(page, "Message")).toHaveValue("See this");
    });
  }
});

test.describe("voice and clips", () => {
  test("sliding away cancels a recording and frees the microphone", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    await getButton(page, "Record voice message").hover();
    await page.mouse.down();
    await waitForRecordedSeconds(page, 1);
    await page.mouse.move(600, 780, { steps: 5 });
    await page.mouse.up();
    await expect(getField(page, "Message")).toBeVisible();
    await expect.poll(() => countLiveTracks(page)).toBe(0);
    await expect(getButton(page, "Remove attachment")).toBeHidden();
  });

  test("leaving the thread keeps a recording in its draft", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    await vet.sendMessage(client);
    const page = await openConsole(vet);
    await pressButton(page, /^Dana/);
    await pressButton(page, "Record voice message");
    await waitForRecordedSeconds(page, 1);
    await page.goBack();
    await expect.poll(() => countLiveTracks(page)).toBe(0);
    await pressButton(page, /^Dana/);
    await expect(getButton(page, "Remove attachment")).toBeVisible();
  });

  test("a double tap on Stop keeps the recording unsent", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    await pressButton(page, "Record voice message");
    await waitForRecordedSeconds(page, 1);
    await doubleTap(getButton(page, "Stop recording"), getButton(page, "Send"));
    await pressButton(page, "Remove attachment");
    expect((await vet.getThread(client)).items).toEqual([]);
  });

  test("the level meter moves with the sound", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client));
    // The fake microphone's short beeps can all fall between two of the meter's samples.
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = async () => {
        const audio = new AudioContext();
        const [tone, output] = [audio.createOscillator(), audio.createMediaStreamDestination()];
        tone.connect(output);
        tone.start();
        return output.stream;
      };
    });
    await pressButton(page, "Record voice message");
    await expect
      .poll(async () => Number(await page.getByRole("progressbar").getAttribute("aria-valuenow")))
      .toBeGreaterThan(10);
  });

  test("a tapped recording stops at 2:00 and is kept", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client), OWN_CONTEXT);
    await pressButton(page, "Record voice message");
    await waitForRecordedSeconds(page, 1);
    await page.clock.setSystemTime(Date.now() + 2 * MINUTE_MS);
    await expect(getButton(page, "Play voice message, 2:00")).toBeVisible();
  });

  test("a denied microphone leads to the settings", async ({
    scenario: { vet, client },
    openConsole,
  }) => {
    const page = await openConsole(vet, getThreadPath(client), { permissions: [] });
    await pressButton(page, "Record voice message");
    await pressInDialog(page, "Open settings");
    await expectText(page, "Change it in your browser");
  });

  for (const name of ["voice-30s.m4a", "voice-30s-no-duration.webm", "voice-5s.amr"] as const) {
    test(`${name} plays in the thread`, async ({
      stack,
      scenario: { practice, vet, client },
      openConsole,
    }) => {
      await getPhone(stack, client).sendText(practice, "", [
        { bytes: readSample(name), contentType: "audio/unknown" },
      ]);
      const page = await openConsole(vet, getThreadPath(client));
      await pressButton(page, /^Play voice message/);
      await expect(getButton(page, "Pause voice message")).toContainText(/0:0[1-9]/);
    });
  }

  test("a video clip plays, and stops the voice message that was playing", async ({
    stack,
    scenario: { practice, vet, client },
    openConsole,
  }) => {
    await getPhone(stack, client).sendText(practice, "", [
      { bytes: readSample("voice-30s.m4a"), contentType: "audio/mp4" },
      { bytes: readSample("clip-2s.mp4"), contentType: "video/mp4" },
    ]);
    const page = await openConsole(vet, getThreadPath(client));
    await pressButton(page, /^Play voice message/);
    await expect(getButton(page, "Pause voice message")).toContainText(/0:0[1-9]/);
    await pressButton(page, "Play video clip");
    await expect
      .poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime))
      .toBeGreaterThan(0.5);
    await expect(getButton(page, "Pause voice message")).toBeHidden();
  });

  test("the companion plays a voice message", async ({
    scenario: { vet, client },
    openConsole,
    openCompanion,
  }) => {
    const companion = await openCompanion(client);
    const page = await openConsole(vet, getThreadPath(client));
    await recordVoice(page, 2);
    await pressButton(page, "Send");
    const player = companion.locator("audio[src]");
    await expect(player).toHaveJSProperty("readyState", 4);
    await player.press("Space");
    await expect
      .poll(() => player.evaluate((audio: HTMLAudioElement) => audio.currentTime))
      .toBeGreaterThan(0.5);
  });
});
