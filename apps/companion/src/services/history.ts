import type { ApiClient } from "@longlead/shared/api/client";
import { companionApi } from "@longlead/shared/api/companion";
import { compareStrings, mergeRecords, type RecordMap } from "@longlead/shared/realtime/records";
import {
  type CompanionMessage,
  companionMessageSchema,
  type CompanionSession,
  companionSessionSchema,
} from "@longlead/shared/schemas/companion";
import { type KeyValueStorage, readJson, writeJson } from "@longlead/shared/storage/keyValue";
import { createStore, type StoreApi } from "zustand";

const MESSAGES_KEY = "messages";
const SESSIONS_KEY = "sessions";
const MAX_CACHED_MESSAGES = 50;

interface HistoryState {
  messages: RecordMap<CompanionMessage>;
  sessions: RecordMap<CompanionSession>;
  olderCursor: string | null;
}

/** The client's messages and sessions. The newest are kept on the device for an offline start. */
export interface History {
  store: StoreApi<HistoryState>;
  storeMessages(messages: CompanionMessage[]): void;
  storeSession(session: CompanionSession): void;
  /** Fetches whatever has changed up to the server's `revision`. */
  catchUp(revision: number): Promise<void>;
  loadOlderMessages(): Promise<void>;
  clearCache(): void;
}

export function sortMessages(messages: RecordMap<CompanionMessage>): CompanionMessage[] {
  return Object.values(messages).sort((first, second) =>
    compareStrings(first.createdAt, second.createdAt),
  );
}

export function createHistory(
  api: ApiClient,
  storage: KeyValueStorage,
  onMessageStored: (id: string) => void,
): History {
  const store = createStore<HistoryState>(() => ({
    messages: mergeRecords(
      {},
      readJson(storage, MESSAGES_KEY, companionMessageSchema.array()) ?? [],
    ),
    sessions: mergeRecords(
      {},
      readJson(storage, SESSIONS_KEY, companionSessionSchema.array()) ?? [],
    ),
    olderCursor: null,
  }));
  let syncedRevision: number | null = null;

  const stopCaching = store.subscribe(({ messages, sessions }) => {
    try {
      writeJson(storage, MESSAGES_KEY, sortMessages(messages).slice(-MAX_CACHED_MESSAGES));
      writeJson(storage, SESSIONS_KEY, Object.values(sessions));
    } catch {
      // With the storage full, only the offline copy is out of date.
    }
  });

  function storeMessages(messages: CompanionMessage[]): void {
    store.setState((state) => ({ messages: mergeRecords(state.messages, messages) }));
    for (const { id } of messages) onMessageStored(id);
  }

  async function fetchMessages(query: {
    afterVersion?: number;
    cursor?: string;
  }): Promise<string | null> {
    const page = await api.sendRequest(companionApi.listMessages, { query });
    storeMessages(page.items);
    return page.nextCursor;
  }

  async function fetchSessions(revision: number): Promise<void> {
    const home = await api.sendRequest(companionApi.getHome, {});
    // A session that the list no longer holds has closed, unless an event brought it more recently.
    const newerSessions = Object.values(store.getState().sessions).filter(
      ({ version }) => version > revision,
    );
    store.setState({ sessions: mergeRecords({}, [...home.sessions, ...newerSessions]) });
  }

  return {
    store,
    storeMessages,
    storeSession: (session) =>
      store.setState((state) => ({ sessions: mergeRecords(state.sessions, [session]) })),
    async catchUp(revision) {
      if (revision === syncedRevision) return;
      await fetchSessions(revision);
      if (syncedRevision === null) {
        store.setState({ olderCursor: await fetchMessages({}) });
      } else {
        const afterVersion = syncedRevision;
        let cursor = await fetchMessages({ afterVersion });
        while (cursor) cursor = await fetchMessages({ afterVersion, cursor });
      }
      syncedRevision = revision;
    },
    async loadOlderMessages() {
      store.setState({
        olderCursor: await fetchMessages({ cursor: store.getState().olderCursor ?? undefined }),
      });
    },
    clearCache() {
      stopCaching();
      storage.remove(MESSAGES_KEY);
      storage.remove(SESSIONS_KEY);
    },
  };
}
