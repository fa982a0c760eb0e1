import { execFile } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { getPractice } from "@longlead/server/practices/queries";
import sql from "sql-template-tag";
import { expect, onTestFinished, test } from "vitest";

import {
  createNetworkAccount,
  createPractice,
  createScenario,
  signInStaff,
} from "../support/actors";
import { getPhone } from "../support/phones";
import { startSuiteStack } from "../support/suite";

const stack = await startSuiteStack();

async function runAdmin(commandLine: string, standardInput = ""): Promise<string> {
  const execution = promisify(execFile)(
    "npm",
    ["run", "--silent", "admin", "--", ...commandLine.split(" ")],
    { env: { ...process.env, ...stack.environment } },
  );
  execution.child.stdin!.end(standardInput);
  return (await execution).stdout.trim();
}

test("a practice set up by command can text its clients", async () => {
  const { account, lineE164 } = await createPractice(stack);
  const member = createNetworkAccount(stack);
  const id = await runAdmin("practice add --name Alder --timezone Europe/Dublin");
  await runAdmin(
    `practice provider ${id} --url ${stack.telephony.state.baseUrl} --account ${account.accountId} --line ${lineE164}`,
    `${account.secret}\n`,
  );
  await runAdmin(`practice set ${id} --texting-number ${lineE164}`);
  await runAdmin(`member add ${id} --network-id ${member.sub}`);

  const vet = await signInStaff(stack, member);
  const client = await vet.addClient();
  await vet.sendMessage(client);
  expect((await getPhone(stack, client).waitForText()).from).toBe(lineE164);
});

test("the provider's secret is stored encrypted", async () => {
  const { account } = await createPractice(stack);
  expect(
    JSON.stringify(await stack.context.db.queryRows(sql`SELECT * FROM provider_accounts`)),
  ).not.toContain(account.secret);
});

test("texting cannot be set up without a provider", async () => {
  const { id } = await createPractice(stack, { setup: "none" });
  await expect(runAdmin(`practice set ${id} --landline-texting true`)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("require a provider"),
  });
});

test("replacing the practice number drops its validation", async () => {
  const { id } = await createPractice(stack);
  expect(await runAdmin(`practice set ${id} --number 2025550123`)).toContain(
    "calls show: member's mobile",
  );
});

test("status reads validation from the provider, and can store it", async () => {
  const { id, account, numberE164, scope } = await createPractice(stack, { setup: "provider" });
  account.validatedNumbers.push(numberE164);
  expect(await runAdmin(`practice status ${id} --apply`)).toContain("caller validated: true");
  expect((await getPractice(scope)).callerValidated).toBe(true);
});

test("practices and members can be listed", async () => {
  const { practice, vet } = await createScenario(stack);
  expect(await runAdmin("practice list")).toContain(practice.id);
  expect(await runAdmin(`member list ${practice.id}`)).toContain(
    `${vet.account.sub}\tDr. Ife Okafor\tvet`,
  );
});

test("a member removed by command loses API access", async () => {
  const { practice, vet } = await createScenario(stack);
  await runAdmin(`member remove ${practice.id} --email ${vet.account.email}`);
  await expect(vet.getInbox()).rejects.toMatchObject({ status: 403 });
});

test("an import prints what it added and each refused row", async () => {
  const { id } = await createPractice(stack);
  const directory = mkdtempSync(join(tmpdir(), "longlead-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(
    join(directory, "clients.csv"),
    "First name,Last name,Mobile\nAnn,Lee,2025550111\nBo,Kim,12\n",
  );
  expect(
    (await runAdmin(`clients import ${id} ${join(directory, "clients.csv")}`)).split("\n"),
  ).toEqual([
    "Added: Ann Lee, +12025550111",
    'Refused line 3: mobile "12" is not a valid phone number in US',
    "Added clients: 1, pets: 0. Refused rows: 1.",
  ]);
});
