import type { VersionedRecord } from "../schemas/common";

export type RecordMap<Item> = Record<string, Item>;

/** Keeps the highest version of each record, so repeated and reordered deliveries are harmless. */
export function mergeRecords<Item extends VersionedRecord>(
  current: RecordMap<Item>,
  incoming: Item[],
): RecordMap<Item> {
  const merged = { ...current };
  for (const record of incoming) {
    if (record.version >= (merged[record.id]?.version ?? 0)) merged[record.id] = record;
  }
  return merged;
}

/** Compares by code unit, which orders ISO timestamps and matches the server's "C" collation. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
