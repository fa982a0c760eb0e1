import type { Conversation } from "@longlead/shared/schemas/conversations";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { useMembership, useRecords, useWorkspace } from "@/services/workspace/hooks";
import type { CachedThread } from "@/services/workspace/recordCache";

import { buildTimeline, type TimelineItem } from "./buildTimeline";

export function useTimeline(
  conversation: Conversation,
  thread: CachedThread,
  isMessagesOnly: boolean,
): TimelineItem[] {
  const { timezone } = useMembership().practice;
  const calls = useRecords("calls");
  const sessions = useRecords("sessions");
  const entries = useStore(useWorkspace().outbox.store, (state) => state.entries);
  // Opening the thread clears the unread count, but the mark stays for this visit.
  const [firstUnreadAt] = useState(conversation.firstUnreadAt);
  const { id } = conversation;

  return useMemo(() => {
    const isInThread = ({ conversationId }: { conversationId: string | null }): boolean =>
      conversationId === id;
    return buildTimeline({
      messages: Object.values(thread.messages),
      calls: isMessagesOnly ? [] : Object.values(calls).filter(isInThread),
      sessions: isMessagesOnly ? [] : Object.values(sessions).filter(isInThread),
      unsentEntries: entries.filter(isInThread),
      oldestCreatedAt: thread.paging?.oldestCreatedAt ?? "",
      firstUnreadAt,
      timezone,
    });
  }, [id, thread, calls, sessions, entries, firstUnreadAt, timezone, isMessagesOnly]);
}
