import type { StoreApi } from "zustand/vanilla";

import { createError, hasErrorCode } from "../api/errors";
import type { KeyValueStorage } from "../storage/keyValue";
import { createDispatcher, type OutboxTransport } from "./dispatcher";
import { OUTBOX_FORMAT_VERSION, type OutboxEntry } from "./entry";
import { type AttachmentStorage, createOutboxRepository, type OutboxState } from "./repository";

type NewEntry = Pick<OutboxEntry, "id" | "conversationId" | "body" | "attachment" | "route">;
type EntryEdit = Partial<Pick<OutboxEntry, "body" | "route">>;

export interface Outbox {
  store: StoreApi<OutboxState>;
  /** The message is durable when this returns. Throws if the storage is full. */
  enqueueMessage(entry: NewEntry): void;
  /** Queues a stale, failed or refused entry again, unchanged. */
  retryEntry(id: string): void;
  /** Keeps an entry from being sent while the user edits it. Returns the release function. */
  holdEntry(id: string): () => void;
  /** Rejects unless the server is known not to have the message. */
  editEntry(id: string, edit: EntryEdit): Promise<void>;
  /** Rejects unless the server is known not to have the message. */
  discardEntry(id: string): Promise<void>;
  /** Drops the entry for a message that arrived from the server before its acknowledgement. */
  acknowledgeMessage(id: string): void;
  /** Re-reads the storage after another browser tab has changed it. */
  reloadEntries(): void;
  setOnline(isOnline: boolean): void;
}

interface OutboxOptions {
  /** Must be scoped to one sender and one practice. */
  storage: KeyValueStorage;
  attachments: AttachmentStorage;
  transport: OutboxTransport;
  getTime: () => number;
}

export function createOutbox(options: OutboxOptions): Outbox {
  const repository = createOutboxRepository(options.storage, options.attachments);
  const dispatcher = createDispatcher(repository, options);

  /** `mediaId` is reset because the server deletes uploads that stay unattached. */
  function buildQueuedFields(): Pick<
    OutboxEntry,
    "state" | "errorMessage" | "retryCount" | "mediaId" | "approvedAt"
  > {
    return {
      state: "queued",
      errorMessage: null,
      retryCount: 0,
      mediaId: null,
      approvedAt: options.getTime(),
    };
  }

  async function checkServerForEntry(id: string): Promise<void> {
    try {
      await options.transport.fetchMessage(id);
      repository.removeEntry(id);
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
    }
  }

  async function changeUnsentEntry(id: string, applyChange: () => void): Promise<void> {
    const entry = repository.readEntry(id);
    if (entry?.mayBeOnServer && entry.state !== "queued") await checkServerForEntry(id);

    const current = repository.readEntry(id);
    if (!current)
      throw createError("wrong_state", { message: "This message has already been sent." });
    if (!isEditable(current))
      throw createError("wrong_state", { message: "This message is already on its way." });
    applyChange();
  }

  return {
    store: repository.store,
    setOnline: (isOnline) => dispatcher.setOnline(isOnline),
    holdEntry: dispatcher.holdEntry,
    enqueueMessage(entry) {
      const now = options.getTime();
      const lastSequence = repository.store.getState().entries.at(-1)?.sequence ?? 0;
      repository.addEntry({
        ...entry,
        ...buildQueuedFields(),
        formatVersion: OUTBOX_FORMAT_VERSION,
        // Time orders entries across tabs; the increment survives a clock that moves backwards.
        sequence: Math.max(now, lastSequence + 1),
        mayBeOnServer: false,
        createdAt: now,
      });
      dispatcher.dispatchQueued();
    },
    retryEntry(id) {
      repository.updateEntry(id, buildQueuedFields());
      dispatcher.dispatchQueued();
    },
    editEntry: (id, edit) =>
      changeUnsentEntry(id, () =>
        repository.updateEntry(id, { ...edit, ...buildQueuedFields(), mayBeOnServer: false }),
      ).finally(() => dispatcher.dispatchQueued()),
    discardEntry: (id) =>
      changeUnsentEntry(id, () => repository.removeEntry(id)).finally(() =>
        dispatcher.dispatchQueued(),
      ),
    acknowledgeMessage(id) {
      if (!repository.store.getState().entries.some((entry) => entry.id === id)) return;
      repository.removeEntry(id);
      dispatcher.dispatchQueued();
    },
    reloadEntries() {
      repository.reloadEntries();
      dispatcher.dispatchQueued();
    },
  };
}

/** A queued entry that has been transmitted may be stored by the server at any moment. */
export function isEditable(entry: OutboxEntry): boolean {
  return entry.state !== "queued" || !entry.mayBeOnServer;
}
