import { createFieldError } from "@longlead/shared/api/errors";
import {
  createTextSchema,
  idSchema,
  type Page,
  type PageQuery,
  timestampSchema,
} from "@longlead/shared/schemas/common";
import sql, { empty, type Sql } from "sql-template-tag";
import * as z from "zod";

import type { Database } from "./database";

const CURSOR_SCHEMAS = {
  timestamp: z.object({ key: timestampSchema, id: idSchema }),
  text: z.object({ key: createTextSchema(1000), id: idSchema }),
};
const UUID_LENGTH = 36;

type KeyType = keyof typeof CURSOR_SCHEMAS;

export interface PageOrder<Item> {
  keyColumn: Sql;
  idColumn: Sql;
  keyType: KeyType;
  isDescending: boolean;
  getKey: (item: Item) => string | null;
}

export function decodeCursor(cursor: string, keyType: KeyType): { key: string; id: string } {
  const text = Buffer.from(cursor, "base64url").toString();
  const result = CURSOR_SCHEMAS[keyType].safeParse({
    id: text.slice(0, UUID_LENGTH),
    key: text.slice(UUID_LENGTH),
  });
  if (!result.success) throw createFieldError("cursor", "This cursor is not valid.");
  return result.data;
}

/** Keyset pagination. `selection` must end in a WHERE clause. */
export async function queryPage<Item extends { id: string }>(
  db: Database,
  selection: Sql,
  { keyColumn, idColumn, keyType, isDescending, getKey }: PageOrder<Item>,
  { cursor, limit }: PageQuery,
): Promise<Page<Item>> {
  const position = cursor ? decodeCursor(cursor, keyType) : null;
  const direction = isDescending ? sql`DESC` : sql`ASC`;
  const comparison = isDescending ? sql`<` : sql`>`;
  const rows = await db.queryRowsWithFreshPlan<Item>(sql`
    ${selection}
    ${position ? sql`AND (${keyColumn}, ${idColumn}) ${comparison} (${position.key}, ${position.id})` : empty}
    ORDER BY ${keyColumn} ${direction}, ${idColumn} ${direction}
    LIMIT ${limit + 1}`);

  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem
      ? Buffer.from(`${lastItem.id}${getKey(lastItem)}`).toString("base64url")
      : null,
  };
}
