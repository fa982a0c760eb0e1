import type { Conversation } from "@longlead/shared/schemas/conversations";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { useListCell } from "@/components/layout/useListCell";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";

import { useCachedThread, useMarkRead, useThreadPaging } from "../queries";
import type { TimelineItem } from "./buildTimeline";
import { OlderPageStatus } from "./OlderPageStatus";
import { TimelineFooter } from "./TimelineFooter";
import { renderTimelineItem } from "./TimelineRow";
import { END_THRESHOLD, useFollowEnd } from "./useFollowEnd";
import { useTimeline } from "./useTimeline";

// The auto-scroll keeps the end in view when a row grows or the keyboard opens.
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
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
  const thread = useCachedThread(conversation.id);
  const paging = useThreadPaging(conversation.id);
  const items = useTimeline(conversation, thread, isMessagesOnly);
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const ListCell = useListCell(listRef);
  const { onLoad, onScroll } = useFollowEnd(listRef, conversation.id, items);
  const hasOlderPage = Boolean(thread.paging?.nextCursor);
  useMarkRead(conversation);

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
        onLoad={onLoad}
        onScroll={onScroll}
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
