import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type KeyValueStorage, listKeySuffixes, readJson, writeJson } from "../storage/keyValue";
import { attachmentSchema } from "./entry";

export const DRAFT_KEY_PREFIX = "draft/";

const draftSchema = z.object({
  formatVersion: z.literal(1),
  body: z.string(),
  attachment: attachmentSchema.nullable(),
  preferredChannel: z.enum(["app", "sms"]),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  formatVersion: 1,
  body: "",
  attachment: null,
  preferredChannel: "app",
};

export interface Drafts {
  store: StoreApi<Record<string, Draft | undefined>>;
  updateDraft(conversationId: string, changes: Partial<Draft>): void;
  /** Re-reads the storage after another browser tab has changed it. */
  reloadDrafts(): void;
}

export function createDrafts(storage: KeyValueStorage): Drafts {
  const unsavedDrafts = new Map<string, Draft>();

  function readDrafts(): Record<string, Draft | undefined> {
    const storedDrafts = listKeySuffixes(storage, DRAFT_KEY_PREFIX).map(
      (id) => [id, readJson(storage, DRAFT_KEY_PREFIX + id, draftSchema)] as const,
    );
    return Object.fromEntries([...storedDrafts, ...unsavedDrafts]);
  }

  const store = createStore(readDrafts);
  return {
    store,
    reloadDrafts: () => store.setState(readDrafts(), true),
    updateDraft(conversationId, changes) {
      const draft = { ...(store.getState()[conversationId] ?? EMPTY_DRAFT), ...changes };
      const key = DRAFT_KEY_PREFIX + conversationId;
      store.setState({ [conversationId]: draft });
      unsavedDrafts.delete(conversationId);
      try {
        if (draft.body || draft.attachment) return writeJson(storage, key, draft);
        storage.remove(key);
        if (draft.preferredChannel !== EMPTY_DRAFT.preferredChannel)
          unsavedDrafts.set(conversationId, draft);
      } catch {
        // With the storage full, the text stays in the composer, and sending reports the problem.
        unsavedDrafts.set(conversationId, draft);
      }
    },
  };
}
