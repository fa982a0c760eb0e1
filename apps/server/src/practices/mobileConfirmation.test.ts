import { practicesApi } from "@longlead/shared/api/practices";
import { MINUTE_MS } from "@longlead/shared/durations";
import { createPhoneNumber, createScenario } from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { startSuiteStack } from "@longlead/test/support/suite";
import { expect, test } from "vitest";

const stack = await startSuiteStack();

async function requestCode() {
  const { vet } = await createScenario(stack);
  const mobileE164 = createPhoneNumber();
  await vet.api.sendRequest(practicesApi.changeMobile, { body: { mobileE164 } });
  const code = /\d{6}/.exec((await getPhone(stack, { mobileE164 }).waitForText()).body)![0];
  return {
    vet,
    mobileE164,
    code,
    submitCode: (guess: string) =>
      vet.api.sendRequest(practicesApi.confirmMobile, { body: { code: guess } }),
  };
}

test("the texted code confirms the new mobile", async () => {
  const { mobileE164, code, submitCode } = await requestCode();
  expect((await submitCode(code)).member).toMatchObject({ mobileE164, mobileConfirmed: true });
});

test("the old mobile stays until the code is entered", async () => {
  const { vet } = await requestCode();
  expect((await vet.api.sendRequest(practicesApi.getMembership, {})).member.mobileE164).toBe(
    vet.mobileE164,
  );
});

test("five wrong guesses void the code", async () => {
  const { code, submitCode } = await requestCode();
  const wrongCode = code === "000000" ? "000001" : "000000";
  await Promise.allSettled(Array.from({ length: 5 }, () => submitCode(wrongCode)));
  await expect(submitCode(code)).rejects.toThrow("expired");
});

test("the code expires after ten minutes", async () => {
  const { code, submitCode } = await requestCode();
  await stack.advanceClock(11 * MINUTE_MS);
  await expect(submitCode(code)).rejects.toThrow("expired");
});

test("without a provider the number is stored unconfirmed", async () => {
  const { vet } = await createScenario(stack, { setup: "none" });
  await vet.api.sendRequest(practicesApi.changeMobile, { body: { mobileE164: "202 555 0111" } });
  expect((await vet.api.sendRequest(practicesApi.getMembership, {})).member).toMatchObject({
    mobileE164: "+12025550111",
    mobileConfirmed: false,
  });
});
