import type { KeyValueStorage } from "@longlead/shared/storage/keyValue";

export function openStorage(id: string): KeyValueStorage {
  const prefix = `companion/${id}/`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage).flatMap((key) =>
        key.startsWith(prefix) ? key.slice(prefix.length) : [],
      ),
  };
}
