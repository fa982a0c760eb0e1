import { compareStrings, type RecordMap } from "@longlead/shared/realtime/records";
import { isSessionOpen } from "@longlead/shared/rules/sessionState";
import type { Conversation } from "@longlead/shared/schemas/conversations";
import type { QueryKey } from "@tanstack/react-query";

import { RECORD_KINDS, type RecordCache, type RecordKind } from "./recordCache";

export const CACHE_LIMITS = {
  conversations: 200,
  clients: 800,
  sessions: 200,
  calls: 100,
  threads: 30,
  messagesPerThread: 30,
};

function keepHighest<Item extends { id: string }>(
  records: RecordMap<Item>,
  limit: number,
  getRank: (item: Item) => string,
): RecordMap<Item> {
  const kept = Object.values(records)
    .sort((first, second) => compareStrings(getRank(second), getRank(first)))
    .slice(0, limit);
  return Object.fromEntries(kept.map((item) => [item.id, item]));
}

export function listRecentConversations(cache: RecordCache, limit: number): Conversation[] {
  const conversations = keepHighest(
    cache.readRecords("conversations"),
    limit,
    ({ lastMessageAt }) => lastMessageAt ?? "",
  );
  return Object.values(conversations);
}

/** Returns a function that gives the part of a query's data to persist, or undefined for none. */
export function createCacheTrimmer(
  cache: RecordCache,
): (queryKey: QueryKey, data: unknown) => unknown {
  const recentConversations = listRecentConversations(cache, CACHE_LIMITS.conversations);
  const threadIds = recentConversations.slice(0, CACHE_LIMITS.threads).map(({ id }) => id);
  const sessions = keepHighest(
    cache.readRecords("sessions"),
    CACHE_LIMITS.sessions,
    (session) => `${Number(isSessionOpen(session))}${session.createdAt}`,
  );
  const calls = keepHighest(
    cache.readRecords("calls"),
    CACHE_LIMITS.calls,
    (call) => call.createdAt,
  );
  const referencedIds = new Set(
    [...recentConversations, ...Object.values(sessions), ...Object.values(calls)].map(
      ({ clientId }) => clientId,
    ),
  );

  const records: Record<RecordKind, unknown> = {
    sessions,
    calls,
    conversations: Object.fromEntries(
      recentConversations.map((conversation) => [conversation.id, conversation]),
    ),
    clients: keepHighest(cache.readRecords("clients"), CACHE_LIMITS.clients, ({ id }) =>
      String(Number(referencedIds.has(id))),
    ),
  };

  return function trimQueryData([, name, conversationId], data) {
    const kind = RECORD_KINDS.find((candidate) => candidate === name);
    if (kind) return records[kind];
    if (name !== "thread") return data;

    const threadId = threadIds.find((id) => id === conversationId);
    if (!threadId) return undefined;
    const { messages, hasHistory } = cache.readThread(threadId);
    return {
      hasHistory,
      paging: null,
      messages: keepHighest(
        messages,
        CACHE_LIMITS.messagesPerThread,
        (message) => message.createdAt,
      ),
    };
  };
}
