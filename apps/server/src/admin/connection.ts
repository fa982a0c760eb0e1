import { parsePhoneInput } from "@longlead/shared/format/phone";
import type { Practice } from "@longlead/shared/schemas/practices";

import { systemClock } from "../context";
import { createDatabase, createPool, type Database } from "../database/database";
import { migrateDatabase } from "../database/migrate";
import { createLogger } from "../logger";
import { listPractices } from "../practices/queries";
import type { OperatorScope } from "../practices/setup";
import { parseSetting } from "../settings";

/** Migrates first, so that a practice can be set up before the server's first start. */
export async function runWithDatabase(work: (db: Database) => Promise<void>): Promise<void> {
  const logger = createLogger("error", process.stderr);
  const pool = createPool(parseSetting("DATABASE_URL", process.env), logger);
  try {
    await migrateDatabase(pool, logger);
    await work(createDatabase(pool));
  } finally {
    await pool.end();
  }
}

export function runWithPractice(
  practiceId: string,
  work: (scope: OperatorScope, practice: Practice) => Promise<void>,
): Promise<void> {
  return runWithDatabase(async (db) => {
    const practice = (await listPractices(db)).find(({ id }) => id === practiceId.toLowerCase());
    if (!practice) throw new Error(`No practice has the id "${practiceId}"; see \`practice list\``);
    await work({ db, practiceId: practice.id, clock: systemClock }, practice);
  });
}

export function parsePhoneOption(optionName: string, value: string, { country }: Practice): string {
  const e164 = parsePhoneInput(value, country);
  if (!e164) throw new Error(`${optionName} "${value}" is not a valid phone number`);
  return e164;
}
