import type * as z from "zod";

/** Synchronous, durable storage. The method names are MMKV's. `set` throws when storage is full. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

/** Returns undefined for a missing value or one that does not match `schema`, leaving it stored. */
export function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(storage.getString(key) ?? "null")).data;
  } catch {
    return undefined;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}

export function listKeySuffixes(storage: KeyValueStorage, prefix: string): string[] {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}
