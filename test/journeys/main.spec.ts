import { addMember } from "@longlead/server/practices/setup";
import { expect } from "@playwright/test";

import { createNetworkAccount, createPractice } from "../support/actors";
import { getPhone } from "../support/phones";
import { test } from "./support/fixtures";
import { expectPictureAndSound } from "./support/probes";
import {
  activateControl,
  confirmRelationship,
  expectText,
  fillField,
  fillNewClient,
  getTimeline,
  joinAsClient,
  pressButton,
  pressInDialog,
  sendMessage,
  signIn,
} from "./support/steps";

for (const tag of ["@phone", "@keyboard"]) {
  test(`a vet signs in, adds a client, then texts, chats, phones and holds a consult ${tag}`, async ({
    stack,
    openPage,
  }) => {
    const practice = await createPractice(stack);
    const account = createNetworkAccount(stack);
    await addMember(practice.scope, { networkMemberId: account.sub, email: null });
    const clientPhone = getPhone(stack, { mobileE164: "+12025550143" });
    const page = await openPage("/");
    const openClientDetail = () =>
      activateControl(page.getByRole("link", { name: "Dana Whitlock" }));

    await test.step("sign in and add a client", async () => {
      await signIn(page, stack, account.email);
      await pressButton(page, "Add client");
      await fillNewClient(page, "(202) 555-0143");
      await pressButton(page, "Save");
    });

    await test.step("exchange texts", async () => {
      await pressButton(page, "Text (SMS)");
      await sendMessage(page, "How is Biscuit today?");
      await clientPhone.waitForText(/How is Biscuit/);
      await clientPhone.sendText(practice, "Still licking the stitches");
      await expectText(getTimeline(page), "Still licking the stitches");
    });

    const companion = await test.step("invite and link", async () => {
      await openClientDetail();
      await pressButton(page, "Send app invite");
      await pressInDialog(page, "Send invite");
      const inviteUrl = /http\S+/.exec((await clientPhone.waitForText(/enter the code/)).body)![0];
      const companionPage = await openPage(inviteUrl);
      await pressButton(companionPage, "Link to my practice");
      await expectText(page, "Companion app linked");
      return companionPage;
    });

    await test.step("chat both ways", async () => {
      await pressButton(page, "Chat");
      await sendMessage(page, "Welcome to the app");
      await expectText(companion, "Welcome to the app");
      await sendMessage(companion, "Thank you");
      await expectText(getTimeline(page), "Thank you");
    });

    await test.step("place a call", async () => {
      await pressButton(page, "Call");
      await expectText(page, "Dana will see");
      await pressButton(page, "Call");
      await getPhone(stack, { mobileE164: account.phone_number! }).acceptCall();
      await clientPhone.answerCall();
      await expectText(page, "Connected");
      await pressButton(page, "Hang up");
      await pressButton(page, "Open thread");
      await expectText(getTimeline(page), /You called · Talked for .* · Shown as Practice number/);
    });

    await test.step("confirm the relationship and hold a consult", async () => {
      await pressButton(page, "Start video");
      await confirmRelationship(page);
      await pressButton(page, "Join consult");
      await joinAsClient(companion);
      await expectPictureAndSound(page, "Dana Whitlock");
      await expectPictureAndSound(companion, "Dr. Ife Okafor");
    });

    await test.step("save the notes", async () => {
      await pressButton(page, "Notes");
      await fillField(page, "Clinical notes", "Incision closed and dry.");
      await pressButton(page, "Close");
      await pressButton(page, "End");
      await pressInDialog(page, "End for everyone");
      await expectText(page, "Dr. Ife Okafor, Dana Whitlock");
      await pressButton(page, "Save");
      await expect(getTimeline(page)).toContainText("Incision closed and dry.");
    });
  });
}
