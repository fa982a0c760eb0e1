import { text as readText } from "node:stream/consumers";

import type { Practice } from "@longlead/shared/schemas/practices";
import type { Command } from "commander";

import { connectProvider } from "../practices/providerAccounts";
import {
  changePracticeSetup,
  type OperatorScope,
  type PracticeChanges,
  setProviderAccount,
} from "../practices/setup";
import { createRestTelephony } from "../providers/telephony/restTelephony";
import type { ProviderSetup } from "../providers/telephony/types";
import { createSecrets, type Secrets } from "../security/secrets";
import { parseSetting } from "../settings";
import { parsePhoneOption, runWithPractice } from "./connection";
import { parseServiceUrl } from "./optionParsers";

interface ProviderOptions {
  url: string;
  account: string;
  line: string;
  mms: boolean;
  whisper: boolean;
}

function loadSecrets(): Secrets {
  return createSecrets(parseSetting("SECRET_KEY", process.env));
}

async function connectAccount(
  scope: OperatorScope,
  practice: Practice,
  options: ProviderOptions,
): Promise<void> {
  const secrets = loadSecrets();
  const lineE164 = parsePhoneOption("--line", options.line, practice);
  if (process.stdin.isTTY) console.error("Type the account's secret, then Enter and Ctrl-D:");
  const [secret, signingKey] = (await readText(process.stdin)).trim().split(/\s*\n\s*/);
  if (!secret) throw new Error("Standard input must hold the provider account's secret");

  await setProviderAccount(
    { ...scope, secrets },
    {
      baseUrl: options.url,
      accountId: options.account,
      secret,
      signingKey: signingKey ?? secret,
      lineE164,
      supportsMms: options.mms,
      supportsWhisper: options.whisper,
    },
  );
  const webhookUrl = `${process.env.PUBLIC_URL ?? "PUBLIC_URL"}/api/telephony/${practice.id}`;
  console.log(
    `Connected. Point the provider's webhooks at:\n${webhookUrl}/message\n${webhookUrl}/voice`,
  );
}

function deriveStatus(
  practice: Practice,
  { validatedNumbers, hostedNumbers }: ProviderSetup,
): PracticeChanges {
  const canText = (e164: string | null): boolean =>
    hostedNumbers.some((number) => number.e164 === e164 && number.canText);
  const isHosted = hostedNumbers.some((number) => number.e164 === practice.practiceNumberE164);
  return {
    // A provider that cannot list validated numbers leaves the operator's setting as it is.
    callerValidated:
      isHosted ||
      (validatedNumbers?.includes(practice.practiceNumberE164 ?? "") ?? practice.callerValidated),
    textingNumberE164: canText(practice.textingNumberE164) ? practice.textingNumberE164 : null,
    landlineTexting: canText(practice.practiceNumberE164),
  };
}

async function printStatus(
  scope: OperatorScope,
  practice: Practice,
  shouldApply: boolean,
): Promise<void> {
  const { telephony } = await connectProvider({
    ...scope,
    secrets: loadSecrets(),
    createTelephony: createRestTelephony,
  });
  const setup = await telephony.readSetup();
  const status = deriveStatus(practice, setup);
  const textingNumbers = setup.hostedNumbers
    .filter((number) => number.canText)
    .map((number) => number.e164);
  console.log(
    `caller validated: ${status.callerValidated}${setup.validatedNumbers ? "" : " (the provider cannot list validated numbers)"}`,
  );
  console.log(`texting number: ${status.textingNumberE164 ?? "none"}`);
  console.log(`landline texting: ${status.landlineTexting}`);
  console.log(`hosted numbers that can text: ${textingNumbers.join(", ") || "none"}`);
  if (shouldApply) await changePracticeSetup(scope, status);
}

export function addProviderCommands(command: Command): void {
  command
    .command("provider <id>")
    .description(
      "connect a provider account; standard input holds its secret, then any separate signing key",
    )
    .requiredOption("--url <url>", "the provider's base URL", parseServiceUrl)
    .requiredOption("--account <id>", "the account id")
    .requiredOption("--line <e164>", "the voice line that the provider hosts")
    .option("--no-mms", "the provider cannot send media")
    .option("--no-whisper", "the provider ignores a Number's url")
    .action((id: string, options: ProviderOptions) =>
      runWithPractice(id, (scope, practice) => connectAccount(scope, practice, options)),
    );

  command
    .command("status <id>")
    .description("read caller validation and texting status from the provider")
    .option("--apply", "store what the provider reports", false)
    .action((id: string, options: { apply: boolean }) =>
      runWithPractice(id, (scope, practice) => printStatus(scope, practice, options.apply)),
    );
}
