import { readFile, stat } from "node:fs/promises";

import { formatClientName } from "@longlead/shared/format/names";
import { type Command, Option } from "commander";

import type { DateOrder } from "../clients/import/birthDates";
import { importClients, type ImportReport } from "../clients/import/importClients";
import { runWithPractice } from "./connection";

const MAX_FILE_BYTES = 50_000_000;
const PROGRESS_STEP = 500;

function printProgress(doneCount: number, totalCount: number): void {
  if (doneCount % PROGRESS_STEP === 0 || doneCount === totalCount)
    console.error(`Checked ${doneCount} of ${totalCount} clients`);
}

function printReport(report: ImportReport, isDryRun: boolean): void {
  const verb = isDryRun ? "Would add" : "Added";
  for (const { pets, ...client } of report.addedRows) {
    const fields = [
      formatClientName(client),
      client.mobileE164,
      client.email,
      ...pets.flatMap((pet) => [pet.name, pet.species, pet.birthDate]),
    ];
    console.log(`${verb}: ${fields.filter(Boolean).join(", ")}`);
  }
  for (const { lineNumber, reason } of report.refusedRows)
    console.log(`Refused line ${lineNumber}: ${reason}`);
  if (report.ignoredHeadings.length > 0)
    console.log(`Ignored columns: ${report.ignoredHeadings.join(", ")}`);
  console.log(
    `${verb} clients: ${report.addedClientCount}, pets: ${report.addedPetCount}. Refused rows: ${report.refusedRows.length}.`,
  );
}

export function addClientCommands(command: Command): void {
  command
    .command("import <practice-id> <file>")
    .description("add clients and pets from a UTF-8 CSV file with one row for each pet")
    .option("--dry-run", "report without saving", false)
    .addOption(
      new Option("--date-order <order>", "how to read a date such as 03/04/2021").choices([
        "dmy",
        "mdy",
      ]),
    )
    .action((id: string, filePath: string, options: { dryRun: boolean; dateOrder?: DateOrder }) =>
      runWithPractice(id, async (scope) => {
        if ((await stat(filePath)).size > MAX_FILE_BYTES)
          throw new Error(`${filePath} is larger than ${MAX_FILE_BYTES / 1e6} MB`);
        const report = await importClients(scope, await readFile(filePath), {
          isDryRun: options.dryRun,
          dateOrder: options.dateOrder,
          onProgress: printProgress,
        });
        printReport(report, options.dryRun);
      }),
    );
}
