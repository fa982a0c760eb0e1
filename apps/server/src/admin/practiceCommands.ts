import { MAX_SMS_LENGTH } from "@longlead/shared/limits";
import { resolveCallIdentity, resolveTextIdentity } from "@longlead/shared/rules/identity";
import type { Practice } from "@longlead/shared/schemas/practices";
import type { Command } from "commander";

import { parseOpeningHours } from "../practices/openingHours";
import { getPractice, insertPractice, listPractices } from "../practices/queries";
import { changePracticeSetup, type PracticeChanges } from "../practices/setup";
import { parsePhoneOption, runWithDatabase, runWithPractice } from "./connection";
import { parseBoolean, parseCountry, parseName, parseTimezone } from "./optionParsers";
import { addProviderCommands } from "./providerCommands";

interface SetOptions {
  name?: string;
  timezone?: string;
  number?: string;
  callerValidated?: boolean;
  textingNumber?: string;
  landlineTexting?: boolean;
  allowedCountries?: string[];
  openingHours?: string;
  emergencyMessage?: string;
}

/** An omitted option changes nothing, and `none` clears the setting. */
function parseClearable<Value>(
  value: string | undefined,
  parseValue: (text: string) => Value,
): Value | null | undefined {
  if (value === undefined) return undefined;
  return value === "none" || value === "" ? null : parseValue(value);
}

function buildChanges(
  { number, textingNumber, openingHours, emergencyMessage, ...options }: SetOptions,
  practice: Practice,
): PracticeChanges {
  if (emergencyMessage && emergencyMessage.length > MAX_SMS_LENGTH) {
    throw new Error(`--emergency-message exceeds ${MAX_SMS_LENGTH} characters`);
  }
  const practiceNumberE164 = parseClearable(number, (text) =>
    parsePhoneOption("--number", text, practice),
  );
  const isNumberReplaced =
    practiceNumberE164 !== undefined &&
    practice.practiceNumberE164 !== null &&
    practiceNumberE164 !== practice.practiceNumberE164;
  const changes: PracticeChanges = {
    ...options,
    practiceNumberE164,
    // A validation applies to one number, so it does not carry over to a replacement.
    callerValidated: options.callerValidated ?? (isNumberReplaced ? false : undefined),
    textingNumberE164: parseClearable(textingNumber, (text) =>
      parsePhoneOption("--texting-number", text, practice),
    ),
    openingHours: parseClearable(openingHours, parseOpeningHours),
    emergencyMessage: parseClearable(emergencyMessage, (text) => text.trim()),
  };
  return Object.fromEntries(
    Object.entries<unknown>(changes).filter(([, value]) => value !== undefined),
  );
}

function describePractice(practice: Practice): string {
  const callerId =
    resolveCallIdentity(practice, { mobileE164: null }).callerIdE164 ?? "member's mobile";
  const textSender = resolveTextIdentity(practice).fromE164 ?? "member's mobile";
  return [
    practice.id,
    practice.name,
    practice.timezone,
    `calls show: ${callerId}`,
    `texts show: ${textSender}`,
  ].join("\t");
}

export function addPracticeCommands(command: Command): void {
  command
    .command("add")
    .description("create a practice and print its id")
    .requiredOption("--name <name>", "the name that clients see", parseName)
    .requiredOption("--timezone <zone>", "an IANA time zone", parseTimezone)
    .option("--country <code>", "the country in which local numbers are read", parseCountry, "US")
    .action((options: Pick<Practice, "name" | "timezone" | "country">) =>
      runWithDatabase(async (db) => console.log(await insertPractice(db, options))),
    );

  command
    .command("list")
    .description("list every practice")
    .action(() =>
      runWithDatabase(async (db) =>
        (await listPractices(db)).forEach((practice) => console.log(describePractice(practice))),
      ),
    );

  command
    .command("set <id>")
    .description('change a practice; the value "none" clears a number, the hours or the message')
    .option("--name <name>", "the name that clients see", parseName)
    .option("--timezone <zone>", "an IANA time zone", parseTimezone)
    .option("--number <e164>", "the practice's main number")
    .option(
      "--caller-validated <boolean>",
      "whether the provider has validated that number",
      parseBoolean,
    )
    .option("--texting-number <e164>", "a number that the provider hosts for texts")
    .option("--landline-texting <boolean>", "whether the main number can send texts", parseBoolean)
    .option("--allowed-countries <codes>", "countries that may be called, such as US,CA", (codes) =>
      codes.split(",").map(parseCountry),
    )
    .option("--opening-hours <ranges>", 'such as "Mon-Fri 8:00-18:00, Sat 9:00-13:00"')
    .option("--emergency-message <text>", "the reply outside opening hours")
    .action((id: string, options: SetOptions) =>
      runWithPractice(id, async (scope, practice) => {
        await changePracticeSetup(scope, buildChanges(options, practice));
        console.log(describePractice(await getPractice(scope)));
      }),
    );

  addProviderCommands(command);
}
