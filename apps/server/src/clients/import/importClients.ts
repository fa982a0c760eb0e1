import { randomUUID } from "node:crypto";

import { formatClientName } from "@longlead/shared/format/names";
import { MAX_PETS_PER_CLIENT } from "@longlead/shared/limits";
import { buildSortName, normalizeSearchText } from "@longlead/shared/rules/search";
import type { ClientInput } from "@longlead/shared/schemas/clients";

import { getPractice } from "../../practices/queries";
import { type OperatorScope, writeAsOperator } from "../../practices/setup";
import {
  analyzeClientTables,
  type ClientValues,
  listClientsByMobile,
  saveClients,
} from "../queries";
import { type DateOrder, inferDateOrder } from "./birthDates";
import { readCsvTable } from "./csvTable";
import { parseRow } from "./rows";

/** Small batches keep the practice's write lock short, and each catch-up page small. */
const CLIENTS_PER_TRANSACTION = 50;

interface ImportOptions {
  isDryRun: boolean;
  dateOrder?: DateOrder;
  onProgress?: (doneCount: number, totalCount: number) => void;
}

export interface ImportReport {
  addedRows: ImportRow[];
  addedClientCount: number;
  addedPetCount: number;
  refusedRows: { lineNumber: number; reason: string }[];
  ignoredHeadings: string[];
}

interface ImportRow extends ClientInput {
  lineNumber: number;
}

/** Applies the rows of one mobile number. Returns the client to save, or nothing if unchanged. */
function mergeRows(
  existing: ClientValues | undefined,
  rows: ImportRow[],
  report: ImportReport,
): ClientValues[] {
  let client = existing;
  for (const row of rows) {
    const previous = client;
    if (!client || client.isUnknown) {
      client = {
        ...row,
        id: client?.id ?? randomUUID(),
        email: row.email ?? null,
        isUnknown: false,
        pets: client?.pets ?? [],
      };
      report.addedClientCount += 1;
    } else if (buildSortName(client) !== buildSortName(row)) {
      report.refusedRows.push({
        lineNumber: row.lineNumber,
        reason: `mobile ${row.mobileE164} already belongs to ${formatClientName(client)}`,
      });
      continue;
    }

    const [pet] = row.pets;
    const isNewPet =
      pet &&
      !client.pets.some(
        ({ name, species }) =>
          species === pet.species && normalizeSearchText(name) === normalizeSearchText(pet.name),
      );
    if (isNewPet && client.pets.length >= MAX_PETS_PER_CLIENT) {
      report.refusedRows.push({
        lineNumber: row.lineNumber,
        reason: `a client can have at most ${MAX_PETS_PER_CLIENT} pets`,
      });
    } else if (isNewPet) {
      client = {
        ...client,
        email: client.email ?? row.email ?? null,
        pets: [...client.pets, { ...pet, id: randomUUID(), birthDate: pet.birthDate ?? null }],
      };
      report.addedPetCount += 1;
    }
    if (client !== previous) report.addedRows.push(row);
  }
  return client && client !== existing ? [client] : [];
}

/** Only ever adds, so running it twice or after an interruption is safe. */
export async function importClients(
  scope: OperatorScope,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportReport> {
  const { country } = await getPractice(scope);
  const { rows, ignoredHeadings } = readCsvTable(bytes);
  const dateOrder = options.dateOrder ?? inferDateOrder(rows.map((row) => row.birthDate));
  const report: ImportReport = {
    addedRows: [],
    addedClientCount: 0,
    addedPetCount: 0,
    refusedRows: [],
    ignoredHeadings,
  };

  const rowsByMobile = new Map<string, ImportRow[]>();
  for (const csvRow of rows) {
    try {
      const row = { ...parseRow(csvRow, country, dateOrder), lineNumber: csvRow.lineNumber };
      rowsByMobile.set(row.mobileE164, [...(rowsByMobile.get(row.mobileE164) ?? []), row]);
    } catch (error) {
      report.refusedRows.push({ lineNumber: csvRow.lineNumber, reason: (error as Error).message });
    }
  }

  const mobiles = [...rowsByMobile.keys()];
  for (let offset = 0; offset < mobiles.length; offset += CLIENTS_PER_TRANSACTION) {
    const batch = mobiles.slice(offset, offset + CLIENTS_PER_TRANSACTION);
    await writeAsOperator(scope, async (transaction) => {
      const existingClients = await listClientsByMobile(transaction, batch);
      const changedClients = batch.flatMap((mobile) =>
        mergeRows(
          existingClients.find((client) => client.mobileE164 === mobile),
          rowsByMobile.get(mobile) ?? [],
          report,
        ),
      );
      if (!options.isDryRun && changedClients.length > 0)
        await saveClients(transaction, changedClients);
    });
    const hasDoubled = Number.isInteger(Math.log2(offset / CLIENTS_PER_TRANSACTION));
    if (hasDoubled && !options.isDryRun) await analyzeClientTables(scope);
    options.onProgress?.(offset + batch.length, mobiles.length);
  }
  report.refusedRows.sort((first, second) => first.lineNumber - second.lineNumber);
  return report;
}
