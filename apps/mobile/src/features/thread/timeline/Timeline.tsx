import type { Conversation } from "@longlead/shared/schemas/conversations";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { useListCell } from "@/components/layout/useListCell";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";
import { useWorkspace } from "@/services/workspace/hooks";

import { useCachedThread, useMarkRead, useThreadPaging } from "../queries";
import type { TimelineItem } from "./buildTimeline";
import { OlderPageStatus } from "./OlderPageStatus";
import { TimelineFooter } from "./TimelineFooter";
import { renderTimelineItem } from "./TimelineRow";
import { useTimeline } from "./useTimeline";

// New items scroll into view only while the reader is already near the end.
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** FlashList's default on a device. In a browser its default is twice this, which slows opening. */
const DRAW_DISTANCE = 250;

const getItemKey = (item: TimelineItem): string => item.id;
const getItemType = (item: TimelineItem): string => item.type;

export function Timeline({
  conversation,
  isMessagesOnly = false,
}: {
  conversation: Conversation;
  isMessagesOnly?: boolean;
}): ReactElement {
  const { outbox } = useWorkspace();
  const thread = useCachedThread(conversation.id);
  const paging = useThreadPaging(conversation.id);
  const items = useTimeline(conversation, thread, isMessagesOnly);
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const ListCell = useListCell(listRef);
  const hasOlderPage = Boolean(thread.paging?.nextCursor);
  useMarkRead(conversation);

  useEffect(
    () =>
      outbox.store.subscribe(({ entries }, previous) => {
        const isOwnNewEntry =
          entries.length > previous.entries.length &&
          entries.at(-1)?.conversationId === conversation.id;
        if (isOwnNewEntry) listRef.current?.scrollToEnd({ animated: false });
      }),
    [outbox, conversation.id],
  );

  function loadOlderPage(): void {
    if (hasOlderPage) void paging.refetch({ cancelRefetch: false });
  }

  if (items.length === 0) {
    return (
      <View className="flex-1">
        {thread.hasHistory || !conversation.lastMessageAt ? (
          <EmptyState icon="chat-outline" text={t("thread.empty")} />
        ) : (
          <LoadStatus query={paging} />
        )}
        <TimelineFooter conversation={conversation} />
      </View>
    );
  }
  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        role="log"
        aria-label={t("thread.title")}
        aria-live="off"
        tabIndex={0}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderTimelineItem}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        drawDistance={DRAW_DISTANCE}
        onStartReachedThreshold={1}
        onStartReached={loadOlderPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {(hasOlderPage || !thread.hasHistory) && <OlderPageStatus query={paging} />}
      <TimelineFooter conversation={conversation} />
    </View>
  );
}
