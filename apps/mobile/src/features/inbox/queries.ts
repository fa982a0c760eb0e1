import { conversationsApi } from "@longlead/shared/api/conversations";
import { getDayRange } from "@longlead/shared/format/time";
import { matchesSearchTerms, parseSearchTerms } from "@longlead/shared/rules/search";
import type { Conversation, InboxFilter } from "@longlead/shared/schemas/conversations";
import { useMemo } from "react";

import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { useRecords, useWorkspace } from "@/services/workspace/hooks";
import { type PagedRecords, usePagedRecords } from "@/services/workspace/usePagedRecords";

const getSortKey = (conversation: Conversation): string => conversation.lastMessageAt ?? "";

export function useUnreadCount(): number {
  return Object.values(useRecords("conversations")).filter(({ unreadCount }) => unreadCount > 0)
    .length;
}

export function useConversations(
  filter: InboxFilter,
  searchText: string,
): PagedRecords<Conversation> {
  const { api, cache } = useWorkspace();
  const clients = useRecords("clients");
  const sessions = useRecords("sessions");
  const { now, timezone } = useTimeFormat();
  const today = getDayRange(now, timezone);
  const [dayStart, dayEnd] = [today.start.toISOString(), today.end.toISOString()];

  const isMatch = useMemo(() => {
    const terms = parseSearchTerms(searchText);
    const sessionsToday = Object.values(sessions).filter(
      ({ scheduledAt, status }) =>
        scheduledAt >= dayStart && scheduledAt < dayEnd && status !== "cancelled",
    );
    const filters: Record<InboxFilter, (conversation: Conversation) => boolean> = {
      all: () => true,
      archived: () => true,
      unread: ({ unreadCount }) => unreadCount > 0,
      needs_reply: ({ needsReply }) => needsReply,
      video_today: ({ id }) => sessionsToday.some(({ conversationId }) => conversationId === id),
    };
    return (conversation: Conversation): boolean => {
      if (
        !conversation.lastMessageAt ||
        conversation.archived !== (filter === "archived") ||
        !filters[filter](conversation)
      )
        return false;
      const client = clients[conversation.clientId];
      return client ? matchesSearchTerms(client, terms) : terms.length === 0;
    };
  }, [filter, searchText, clients, sessions, dayStart, dayEnd]);

  return usePagedRecords({
    kind: "conversations",
    parameters: { filter, searchText, dayStart },
    async fetchPage(cursor, signal) {
      const page = await api.sendRequest(conversationsApi.listConversations, {
        query: { filter, q: searchText, cursor },
        signal,
      });
      cache.storeChanges({ sessions: page.sessions });
      return page;
    },
    isMatch,
    getSortKey,
    isDescending: true,
  });
}
