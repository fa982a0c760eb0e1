import { randomUUID } from "node:crypto";

import { dropDatabase, ensureDatabase } from "@longlead/dev/support/databases";
import type { Database } from "@longlead/server/database/database";
import sql, { raw } from "sql-template-tag";

export async function createTestDatabase() {
  const name = `longlead_test_${randomUUID().replaceAll("-", "")}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** Many times faster than TRUNCATE. In one statement, the foreign keys impose no order. */
export async function deleteAllRows(db: Database): Promise<void> {
  const tables = await db.queryRows<{ name: string }>(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker') AND tablename NOT LIKE '%migrations'`);
  const deletions = tables.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await db.execute(raw(`WITH ${deletions.join()} SELECT`));
}
