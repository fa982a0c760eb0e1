import * as z from "zod";

import { MAX_SEARCH_LENGTH } from "../limits";

/** PostgreSQL stores neither NUL nor unpaired surrogates. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, "");
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .refine((text) => text.length <= maxLength, {
      error: `Use at most ${maxLength.toLocaleString("en-US")} characters.`,
      abort: true,
    })
    .meta({ maxLength });
}

export const idSchema = z.guid().toLowerCase();

/** Converted to UTC, because ISO 8601 allows offsets that PostgreSQL rejects. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine((value) => value >= "2000" && value < "3000", "Choose a date in this century.");

/** `version` is the practice revision of the transaction that last wrote the record. */
export const recordSchema = z.object({ id: idSchema, version: z.number() });
export type VersionedRecord = z.infer<typeof recordSchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(MAX_SEARCH_LENGTH).default(""),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const emptySchema = z.object({});
