import { callsApi } from "@longlead/shared/api/calls";
import { clientsApi } from "@longlead/shared/api/clients";
import { conversationsApi } from "@longlead/shared/api/conversations";
import { sessionsApi } from "@longlead/shared/api/sessions";

import { CACHE_LIMITS, listRecentConversations } from "./cacheBounds";
import type { Workspace } from "./types";

const MAX_PAGE_SIZE = 200;

type Fetcher = Pick<Workspace, "api" | "cache">;

export async function prefetchLists({ api, cache }: Fetcher): Promise<void> {
  const [conversations, openSessions, pastSessions, calls] = await Promise.all([
    api.sendRequest(conversationsApi.listConversations, { query: { limit: MAX_PAGE_SIZE } }),
    api.sendRequest(sessionsApi.listSessions, { query: { scope: "open", limit: MAX_PAGE_SIZE } }),
    api.sendRequest(sessionsApi.listSessions, { query: { scope: "past" } }),
    api.sendRequest(callsApi.listCalls, {}),
  ]);
  cache.storeChanges({
    conversations: conversations.items,
    sessions: [...openSessions.items, ...pastSessions.items],
    calls: calls.items,
    clients: [conversations, openSessions, pastSessions, calls].flatMap((page) => page.clients),
  });

  let cursor: string | undefined;
  do {
    const page = await api.sendRequest(clientsApi.listClients, {
      query: { cursor, limit: MAX_PAGE_SIZE },
    });
    cache.storeChanges({ clients: page.items });
    cursor = page.nextCursor ?? undefined;
  } while (cursor && Object.keys(cache.readRecords("clients")).length < CACHE_LIMITS.clients);
}

/** Makes recent threads readable offline although they have never been opened. */
export async function prefetchThreads({ api, cache }: Fetcher): Promise<void> {
  for (const { id, lastMessageAt } of listRecentConversations(cache, CACHE_LIMITS.threads)) {
    if (!lastMessageAt || cache.readThread(id).hasHistory) continue;
    const page = await api.sendRequest(conversationsApi.getThreadPage, {
      id,
      query: { limit: CACHE_LIMITS.messagesPerThread },
    });
    if (!cache.readThread(id).paging) cache.storeThreadPage(page);
  }
}
