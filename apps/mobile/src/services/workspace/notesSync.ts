import { isRefusal } from "@longlead/shared/api/errors";
import { mergeNotes } from "@longlead/shared/rules/notesMerge";
import type { NotesUpdate, Session } from "@longlead/shared/schemas/sessions";
import {
  type KeyValueStorage,
  listKeySuffixes,
  readJson,
  writeJson,
} from "@longlead/shared/storage/keyValue";
import * as z from "zod";
import { createStore, type StoreApi } from "zustand";

export const NOTES_KEY_PREFIX = "notes/";
const UPLOAD_DELAY_MS = 600;

const pendingNotesSchema = z.object({
  formatVersion: z.literal(1),
  /** The server's text that this edit started from. */
  baseText: z.string(),
  localText: z.string(),
  /** The text of an unanswered upload. It is repeated as it was, so that a retry merges cleanly. */
  uploadedText: z.string().nullable(),
});

type PendingNotes = z.infer<typeof pendingNotesSchema> & {
  isStorageFull?: boolean;
  refusal?: string;
};

interface NotesState {
  pending: Record<string, PendingNotes | undefined>;
  /** Sessions in which an edit met a colleague's simultaneous edit. */
  mergedSessionIds: string[];
}

/** Stores clinical notes on the device as they are typed, and uploads them when it can. */
export interface NotesSync {
  store: StoreApi<NotesState>;
  editNotes(session: Pick<Session, "id" | "notes">, text: string): void;
  uploadPendingNotes(): void;
  /** Re-reads the storage after another browser tab has changed it. */
  reloadNotes(): void;
}

export function createNotesSync(
  storage: KeyValueStorage,
  uploadNotes: (sessionId: string, update: NotesUpdate) => Promise<string>,
): NotesSync {
  function readStoredNotes(): NotesState["pending"] {
    return Object.fromEntries(
      listKeySuffixes(storage, NOTES_KEY_PREFIX).map((id) => [
        id,
        readJson(storage, NOTES_KEY_PREFIX + id, pendingNotesSchema),
      ]),
    );
  }

  const store = createStore<NotesState>(() => ({
    pending: readStoredNotes(),
    mergedSessionIds: [],
  }));
  const uploadingSessionIds = new Set<string>();
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;

  function setPending(sessionId: string, notes: PendingNotes | undefined): void {
    let isStorageFull = false;
    try {
      if (notes) writeJson(storage, NOTES_KEY_PREFIX + sessionId, notes);
      else storage.remove(NOTES_KEY_PREFIX + sessionId);
    } catch {
      isStorageFull = true;
    }
    store.setState(({ pending }) => ({
      pending: { ...pending, [sessionId]: notes && { ...notes, isStorageFull } },
    }));
  }

  function applyServerText(sessionId: string, uploadedText: string, serverText: string): void {
    const localText = mergeNotes({
      base: uploadedText,
      local: store.getState().pending[sessionId]?.localText ?? uploadedText,
      remote: serverText,
    });
    if (serverText !== uploadedText)
      store.setState(({ mergedSessionIds }) => ({
        mergedSessionIds: [...mergedSessionIds, sessionId],
      }));
    setPending(
      sessionId,
      localText === serverText
        ? undefined
        : { formatVersion: 1, baseText: serverText, localText, uploadedText: null },
    );
    if (localText !== serverText) scheduleUpload();
  }

  async function uploadSessionNotes(sessionId: string, notes: PendingNotes): Promise<void> {
    const uploadedText = notes.uploadedText ?? notes.localText;
    uploadingSessionIds.add(sessionId);
    setPending(sessionId, { ...notes, uploadedText });
    try {
      applyServerText(
        sessionId,
        uploadedText,
        await uploadNotes(sessionId, { baseNotes: notes.baseText, notes: uploadedText }),
      );
    } catch (error) {
      // Any other failure is retried at the next heartbeat.
      const current = store.getState().pending[sessionId];
      if (isRefusal(error) && current)
        setPending(sessionId, { ...current, uploadedText: null, refusal: error.message });
    } finally {
      uploadingSessionIds.delete(sessionId);
    }
  }

  function uploadPendingNotes(): void {
    clearTimeout(uploadTimer);
    uploadTimer = undefined;
    for (const [sessionId, notes] of Object.entries(store.getState().pending)) {
      if (notes && !uploadingSessionIds.has(sessionId)) void uploadSessionNotes(sessionId, notes);
    }
  }

  function scheduleUpload(): void {
    uploadTimer ??= setTimeout(uploadPendingNotes, UPLOAD_DELAY_MS);
  }

  return {
    store,
    uploadPendingNotes,
    reloadNotes() {
      const unstoredNotes = Object.entries(store.getState().pending).filter(
        ([, notes]) => notes?.isStorageFull,
      );
      store.setState({ pending: { ...readStoredNotes(), ...Object.fromEntries(unstoredNotes) } });
    },
    editNotes(session, localText) {
      const { baseText = session.notes, uploadedText = null } =
        store.getState().pending[session.id] ?? {};
      setPending(session.id, { formatVersion: 1, baseText, uploadedText, localText });
      scheduleUpload();
    },
  };
}
