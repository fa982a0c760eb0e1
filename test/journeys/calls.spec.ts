import { callsApi } from "@longlead/shared/api/calls";
import { expect } from "@playwright/test";

import { createPhoneNumber, createScenario, createStaff } from "../support/actors";
import { getPhone } from "../support/phones";
import { waitUntil } from "../support/wait";
import { test } from "./support/fixtures";
import {
  doubleTap,
  expectText,
  getButton,
  getChoice,
  getField,
  getThreadPath,
  getTimeline,
  openSection,
  pressButton,
  pressInDialog,
} from "./support/steps";

test("the dialer formats as you type and names the client", async ({
  scenario: { vet },
  openConsole,
}) => {
  await vet.addClient({ firstName: "Owen", lastName: "Achebe", mobileE164: "+12025550168" });
  const page = await openConsole(vet, "/calls");
  await pressButton(page, "Open dialer");
  for (const digit of "2025550168") await pressButton(page, digit);
  await expect(getField(page, "Phone number")).toHaveValue("(202) 555-0168");
  await expectText(page, "Owen Achebe, with Biscuit");
});

test("the dialer refuses an emergency number", async ({ scenario: { vet }, openConsole }) => {
  const page = await openConsole(vet, "/calls/dial");
  await getField(page, "Phone number").fill("911");
  await pressButton(page, "Call");
  await expectText(page, "cannot reach emergency or short numbers");
});

test("an outgoing call is followed live, shrinks to a bar, and survives a restart @phone", async ({
  stack,
  scenario: { vet, client },
  openConsole,
}) => {
  const page = await openConsole(vet, `/calls/dial?clientId=${client.id}`);
  await expectText(page, "Dana will see");
  await pressButton(page, "Call");
  await expectText(page, /^Ringing your mobile$/);
  await getPhone(stack, vet).acceptCall();
  await expectText(page, /^Calling the client$/);
  await getPhone(stack, client).answerCall();
  await expect(page.getByRole("timer")).toHaveText(/0:0[1-9]/);

  await pressButton(page, "Open thread");
  await page.reload();
  await pressButton(page, "Show call");
  await pressButton(page, "Hang up");
  await expect(getButton(page, "Call back")).toBeVisible();
  await pressButton(page, "Add a note");
  await getField(page, "Note").fill("Advised rest.");
  await pressInDialog(page, "Save");
  await pressButton(page, "Open thread");
  await expect(getTimeline(page)).toContainText(/Talked for.*Advised rest\./);
});

test.describe("a double tap", () => {
  test("on Call places one call", async ({ stack, scenario: { vet, client }, openConsole }) => {
    const page = await openConsole(vet, `/calls/dial?clientId=${client.id}`);
    let isHeld = true;
    await page.route("**/api/calls", (route) =>
      waitUntil(() => !isHeld).then(() => route.continue()),
    );
    await getButton(page, "Call").dblclick();
    isHeld = false;
    await expectText(page, /^Ringing your mobile$/);
    await getPhone(stack, vet).acceptCall();
    expect(getPhone(stack, vet).listLegs()).toHaveLength(1);
  });

  test("on Call does not hang up", async ({ stack, scenario: { vet, client }, openConsole }) => {
    const page = await openConsole(vet, `/calls/dial?clientId=${client.id}`);
    await doubleTap(getButton(page, "Call"), getButton(page, "Hang up"));
    await pressButton(page, "Open thread");
    await getPhone(stack, vet).acceptCall();
    await expectText(page, "Calling the client");
  });

  test("on a key enters its digit twice", async ({ scenario: { vet }, openConsole }) => {
    const page = await openConsole(vet, "/calls/dial");
    await getButton(page, "5").dblclick();
    await expect(getField(page, "Phone number")).toHaveValue("55");
  });

  test("on Hang up does not call back", async ({ scenario: { vet, client }, openConsole }) => {
    const page = await openConsole(vet, `/calls/dial?clientId=${client.id}`);
    await pressButton(page, "Call");
    await doubleTap(getButton(page, "Hang up"), getButton(page, "Call back"));
    await pressButton(page, "Open thread");
    expect((await vet.api.sendRequest(callsApi.listCalls, {})).items).toHaveLength(1);
  });
});

test("the mobile is confirmed by a texted code before it is first rung", async ({
  stack,
  scenario: { practice, client },
  openConsole,
}) => {
  const mobileE164 = createPhoneNumber();
  const phone = getPhone(stack, { mobileE164 });
  const page = await openConsole(
    await createStaff(stack, practice, { phone_number: undefined }),
    `/calls/dial?clientId=${client.id}`,
  );
  await pressButton(page, "Call");
  await getField(page, "Mobile number").fill(mobileE164);
  await pressInDialog(page, "Text me a code");
  await getField(page, "Code").fill(/\d{6}/.exec((await phone.waitForText()).body)![0]);
  await pressInDialog(page, "Confirm");
  await pressButton(page, "Call");
  await expect.poll(phone.listLegs).toHaveLength(1);
});

test("a refused caller ID is explained, and the member chooses to call from their own phone", async ({
  scenario: { practice, vet, client },
  stack,
  openConsole,
}) => {
  practice.account.validatedNumbers.length = 0;
  const page = await openConsole(vet, `/calls/dial?clientId=${client.id}`);
  await pressButton(page, "Call");
  await getPhone(stack, vet).acceptCall();
  await expectText(page, "The provider refused to show the practice's number");
  await pressButton(page, "Call from my phone");
  await expect
    .poll(async () => (await vet.api.sendRequest(callsApi.listCalls, {})).items)
    .toMatchObject([{ route: "device", callerIdShown: "mobile" }, { status: "failed" }]);
});

test("a dial that fails without a reason also offers the member's own phone", async ({
  scenario: { practice, vet, client },
  stack,
  openConsole,
}) => {
  practice.account.validatedNumbers.length = 0;
  stack.telephony.state.faults.interceptWebhook = ({ fields }, deliverWebhook) => {
    delete fields.ErrorCode;
    return deliverWebhook();
  };
  const page = await openConsole(vet, `/calls/dial?clientId=${client.id}`);
  await pressButton(page, "Call");
  await getPhone(stack, vet).acceptCall();
  await expectText(page, "The provider could not ring the client.");
  await expect(getButton(page, "Call from my phone")).toBeEnabled();
});

test("a call from the phone's own dialer is logged, and the member is asked how it went", async ({
  stack,
  openConsole,
}) => {
  const { vet, client } = await createScenario(stack, { setup: "none" });
  const page = await openConsole(vet, `/calls/dial?clientId=${client.id}`);
  await pressButton(page, "Call");
  await getField(page, "Minutes talked (optional)").fill("4");
  await pressButton(page, "We talked");
  await pressButton(page, "Open thread");
  await expect(getTimeline(page)).toContainText("Talked for 4 min · Shown as Your mobile number");
});

test("an incoming call is announced, answered and logged @phone", async ({
  stack,
  scenario: { practice, vet, client },
  openConsole,
}) => {
  const page = await openConsole(vet);
  await pressButton(page, "Turn on");
  await expect(getButton(page, "Turn on")).toBeHidden();
  getPhone(stack, client).callPractice(practice);
  await expectText(page, "Incoming call: Dana Whitlock, with Biscuit");
  await pressButton(page, "Open thread");
  await expect(page).toHaveURL(getThreadPath(client));
  await getPhone(stack, vet).acceptCall();
  await expectText(page, /Connected 0:0/);
  await getPhone(stack, client).endCall();
  await expect(getTimeline(page)).toContainText("You answered · Talked for");
});

test("a missed call's voicemail plays, and one tap calls back @phone", async ({
  stack,
  scenario: { practice, vet, client },
  openConsole,
}) => {
  const page = await openConsole(vet);
  getPhone(stack, client).callPractice(practice);
  await getPhone(stack, client).leaveVoicemail();
  await pressButton(page, /^Dana Whitlock.*Voicemail.*1 unread.*Needs reply/);
  await pressButton(page, "Play voice message, 0:04");
  await expect(getButton(page, "Pause voice message")).toContainText(/0:0[1-3]/);

  await openSection(page, "Calls");
  await getChoice(page, "Missed").click();
  await pressButton(page, "Call back Dana Whitlock");
  await getPhone(stack, vet).acceptCall();
  expect((await getPhone(stack, client).answerCall()).from).toBe(practice.numberE164);
});
