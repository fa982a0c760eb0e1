import { conversationsApi } from "@longlead/shared/api/conversations";
import type { Conversation } from "@longlead/shared/schemas/conversations";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { t } from "@/i18n";
import { useIsAppActive } from "@/services/appState";
import { useIsOffline, useWorkspace } from "@/services/workspace/hooks";
import { type CachedThread, EMPTY_THREAD, queryKeys } from "@/services/workspace/recordCache";

export function useCachedThread(conversationId: string): CachedThread {
  return (
    useQuery<CachedThread>({ queryKey: queryKeys.getThreadKey(conversationId), queryFn: skipToken })
      .data ?? EMPTY_THREAD
  );
}

/** Fetches the newest page if it is missing. Each `refetch` then adds the next older page. */
export function useThreadPaging(conversationId: string): UseQueryResult {
  const { api, cache } = useWorkspace();
  return useQuery({
    queryKey: ["threadPage", conversationId],
    enabled: () => cache.readThread(conversationId).paging === null,
    async queryFn() {
      const cursor = cache.readThread(conversationId).paging?.nextCursor ?? undefined;
      cache.storeThreadPage(
        await api.sendRequest(conversationsApi.getThreadPage, {
          id: conversationId,
          query: { cursor },
        }),
      );
      return true;
    },
  });
}

export function useMarkRead({ id, unreadCount, lastMessageAt }: Conversation): void {
  const { api, cache } = useWorkspace();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const seenThrough =
    isFocused && isAppActive && !isOffline && unreadCount > 0 ? lastMessageAt : null;

  useEffect(() => {
    if (!seenThrough) return;
    api.sendRequest(conversationsApi.markRead, { id, body: { seenThrough } }).then(
      (conversation) => cache.storeChanges({ conversations: [conversation] }),
      // The conversation stays unread, which is the safe side.
      () => undefined,
    );
  }, [api, cache, id, seenThrough]);
}

/** Names the client or colleague who is typing in this conversation. */
export function useTypingLabel(conversationId: string): string | undefined {
  const { typing, memberId } = useWorkspace();
  const name = useStore(
    typing.store,
    ({ typists }) =>
      typists.find(
        (typist) => typist.conversationId === conversationId && typist.typistId !== memberId,
      )?.typistName,
  );
  return name && t("thread.typing", { name });
}
