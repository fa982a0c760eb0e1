import { mergeRecords, type RecordMap } from "@longlead/shared/realtime/records";
import type { ChangeSet } from "@longlead/shared/schemas/changes";
import type { ThreadPage } from "@longlead/shared/schemas/conversations";
import type { Message } from "@longlead/shared/schemas/messages";
import type { QueryClient } from "@tanstack/react-query";

export const RECORD_KINDS = ["clients", "conversations", "sessions", "calls"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
export type RecordOf<Kind extends RecordKind> = NonNullable<ChangeSet[Kind]>[number];

export interface CachedThread {
  messages: RecordMap<Message>;
  /** Null until the newest page has been fetched in this run of the app. */
  paging: { nextCursor: string | null; oldestCreatedAt: string } | null;
  /** False when the thread holds only what events have delivered. */
  hasHistory: boolean;
}

export const EMPTY_THREAD: CachedThread = { messages: {}, paging: null, hasHistory: false };

/** Keys that start with "stored" are persisted. */
export const queryKeys = {
  membership: ["stored", "membership"],
  deviceTexts: ["stored", "deviceTexts"],
  getRecordsKey: (kind: RecordKind) => ["stored", kind],
  getThreadKey: (conversationId: string) => ["stored", "thread", conversationId],
};

/**
 * The query cache holds each record once. Responses, events and catch-up all merge into it by
 * version, and every list is derived from it, so lists work the same offline.
 */
export interface RecordCache {
  readRecords<Kind extends RecordKind>(kind: Kind): RecordMap<RecordOf<Kind>>;
  readThread(conversationId: string): CachedThread;
  storeChanges(changes: ChangeSet): void;
  storeThreadPage(page: ThreadPage): void;
}

export function createRecordCache(
  queryClient: QueryClient,
  onMessageStored: (message: Message) => void,
): RecordCache {
  function readRecords<Kind extends RecordKind>(kind: Kind): RecordMap<RecordOf<Kind>> {
    return queryClient.getQueryData(queryKeys.getRecordsKey(kind)) ?? {};
  }

  function readThread(conversationId: string): CachedThread {
    return queryClient.getQueryData(queryKeys.getThreadKey(conversationId)) ?? EMPTY_THREAD;
  }

  function storeMessages(messages: Message[]): void {
    for (const conversationId of new Set(messages.map((message) => message.conversationId))) {
      const thread = readThread(conversationId);
      const ownMessages = messages.filter((message) => message.conversationId === conversationId);
      queryClient.setQueryData(queryKeys.getThreadKey(conversationId), {
        ...thread,
        messages: mergeRecords(thread.messages, ownMessages),
      });
    }
    messages.forEach(onMessageStored);
    if (messages.some((message) => message.sentAs === "mobile"))
      void queryClient.invalidateQueries({ queryKey: queryKeys.deviceTexts });
  }

  function storeChanges(changes: ChangeSet): void {
    for (const kind of RECORD_KINDS) {
      const records = changes[kind];
      if (records?.length)
        queryClient.setQueryData(
          queryKeys.getRecordsKey(kind),
          mergeRecords(readRecords(kind), records),
        );
    }
    if (changes.messages) storeMessages(changes.messages);
    if (changes.practices) void queryClient.invalidateQueries({ queryKey: queryKeys.membership });
  }

  return {
    readRecords,
    readThread,
    storeChanges,
    storeThreadPage({ items, nextCursor, calls, sessions, conversation, client }) {
      storeChanges({
        messages: items,
        calls,
        sessions,
        conversations: [conversation],
        clients: [client],
      });
      const paging = { nextCursor, oldestCreatedAt: (nextCursor && items.at(-1)?.createdAt) ?? "" };
      queryClient.setQueryData(queryKeys.getThreadKey(conversation.id), {
        ...readThread(conversation.id),
        paging,
        hasHistory: true,
      });
    },
  };
}
