import { randomUUID } from "node:crypto";

import { messagesApi } from "@longlead/shared/api/messages";
import type { DeviceTextResult } from "@longlead/shared/schemas/messages";
import { createScenario, createStaff } from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { startSuiteStack } from "@longlead/test/support/suite";
import { expect, test } from "vitest";

const stack = await startSuiteStack();

async function createDeviceText() {
  const scenario = await createScenario(stack, { setup: "provider" });
  const message = await scenario.vet.sendMessage(scenario.client);
  return {
    ...scenario,
    message,
    claimText: (staff = scenario.vet) =>
      staff.api.sendRequest(messagesApi.claimDeviceText, {
        id: message.id,
        body: { deviceId: randomUUID() },
      }),
    reportResult: (result: DeviceTextResult) =>
      scenario.vet.api.sendRequest(messagesApi.reportDeviceText, {
        id: message.id,
        body: { result },
      }),
  };
}

test("without a texting number, a text waits for the member's phone and skips the provider", async () => {
  const { vet, client, message } = await createDeviceText();
  await stack.waitForDueJobs();
  expect(await vet.getMessage(message)).toMatchObject({ sentAs: "mobile", status: "queued" });
  expect(getPhone(stack, client).listTexts()).toEqual([]);
});

test("only one of two devices can claim it", async () => {
  const { claimText } = await createDeviceText();
  const results = await Promise.allSettled([claimText(), claimText()]);
  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("a colleague cannot claim it", async () => {
  const { practice, claimText } = await createDeviceText();
  await expect(claimText(await createStaff(stack, practice))).rejects.toMatchObject({
    status: 403,
  });
});

test("cancelling releases the claim", async () => {
  const { client, claimText, reportResult } = await createDeviceText();
  await claimText();
  await reportResult("cancelled");
  expect((await claimText()).toE164).toBe(client.mobileE164);
});

test("it cannot be discarded while a phone has it open", async () => {
  const { claimText, reportResult } = await createDeviceText();
  await claimText();
  await expect(reportResult("discarded")).rejects.toMatchObject({ status: 409 });
});

test("confirming makes it sent, not delivered", async () => {
  const { claimText, reportResult } = await createDeviceText();
  await claimText();
  expect((await reportResult("sent")).status).toBe("sent");
});

test("it does not block later texts from the practice number", async () => {
  const { practice, vet, client } = await createDeviceText();
  await practice.changeSetup({ textingNumberE164: practice.lineE164 });
  await vet.sendMessage(client, { body: "Later" });
  expect((await getPhone(stack, client).waitForText()).body).toBe("Later");
});
