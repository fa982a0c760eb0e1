import { createStore, type StoreApi } from "zustand/vanilla";

import { compareStrings } from "../realtime/records";
import { type KeyValueStorage, listKeySuffixes, readJson, writeJson } from "../storage/keyValue";
import { type OutboxEntry, outboxEntrySchema } from "./entry";

const KEY_PREFIX = "outbox/";

export interface AttachmentStorage {
  readFile(fileName: string): Promise<ArrayBuffer>;
  removeFile(fileName: string): Promise<void>;
}

export interface OutboxState {
  /** In sending order. */
  entries: OutboxEntry[];
  /** The uploaded fraction of each attachment in flight, by entry id. */
  uploadProgress: Record<string, number | undefined>;
}

export interface OutboxRepository {
  store: StoreApi<OutboxState>;
  readEntry(id: string): OutboxEntry | undefined;
  addEntry(entry: OutboxEntry): void;
  /** Does nothing if the entry has been removed in the meantime. */
  updateEntry(id: string, changes: Partial<OutboxEntry>): OutboxEntry | undefined;
  removeEntry(id: string): void;
  reloadEntries(): void;
}

export function readOutboxEntries(storage: KeyValueStorage): OutboxEntry[] {
  return listKeySuffixes(storage, KEY_PREFIX)
    .flatMap((id) => readJson(storage, KEY_PREFIX + id, outboxEntrySchema) ?? [])
    .sort(
      (first, second) => first.sequence - second.sequence || compareStrings(first.id, second.id),
    );
}

/**
 * Each entry has its own key and is re-read before every update, so two browser tabs that share
 * the storage never overwrite each other's entries.
 */
export function createOutboxRepository(
  storage: KeyValueStorage,
  attachments: AttachmentStorage,
): OutboxRepository {
  const store = createStore<OutboxState>(() => ({
    entries: readOutboxEntries(storage),
    uploadProgress: {},
  }));

  function readEntry(id: string): OutboxEntry | undefined {
    return readJson(storage, KEY_PREFIX + id, outboxEntrySchema);
  }

  function removeEntry(id: string): void {
    const attachment = readEntry(id)?.attachment;
    storage.remove(KEY_PREFIX + id);
    store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
    // A file that cannot be removed only wastes space until sign-out.
    if (attachment) attachments.removeFile(attachment.fileName).catch(() => undefined);
  }

  return {
    store,
    readEntry,
    removeEntry,
    addEntry(entry) {
      writeJson(storage, KEY_PREFIX + entry.id, entry);
      store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    },
    updateEntry(id, changes) {
      const stored = readEntry(id);
      if (!stored) {
        removeEntry(id);
        return undefined;
      }
      const updated = { ...stored, ...changes };
      writeJson(storage, KEY_PREFIX + id, updated);
      store.setState(({ entries }) => ({
        entries: entries.map((entry) => (entry.id === id ? updated : entry)),
      }));
      return updated;
    },
    reloadEntries() {
      store.setState({ entries: readOutboxEntries(storage) });
    },
  };
}
