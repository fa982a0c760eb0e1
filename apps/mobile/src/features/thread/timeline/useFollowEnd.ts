import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type RefObject, useEffect, useLayoutEffect, useRef } from "react";

import { useWorkspace } from "@/services/workspace/hooks";

import type { TimelineItem } from "./buildTimeline";

/** The distance from the end, in list heights, within which the reader counts as at the end. */
export const END_THRESHOLD = 0.2;
/** About a screen of items. FlashList itself keeps the position when earlier ones are added. */
const TAIL_LENGTH = 20;

/**
 * Keeps the newest item in view until the reader scrolls back. FlashList's auto-scroll alone stops
 * short after a burst of items, because it scrolls before they are measured.
 */
export function useFollowEnd(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  conversationId: string,
  items: TimelineItem[],
): Pick<FlashListProps<TimelineItem>, "onLoad" | "onScroll"> {
  const { outbox } = useWorkspace();
  // A list under another screen cannot scroll, so it catches up when its screen returns.
  const isFocused = useIsFocused();
  const isFollowingRef = useRef(false);
  const lastOffsetRef = useRef(0);
  const tailIds = items
    .slice(-TAIL_LENGTH)
    .map(({ id }) => id)
    .join();

  useEffect(
    () =>
      outbox.store.subscribe(({ entries }, previous) => {
        const isOwnNewEntry =
          entries.length > previous.entries.length &&
          entries.at(-1)?.conversationId === conversationId;
        if (isOwnNewEntry) isFollowingRef.current = true;
      }),
    [outbox, conversationId],
  );

  useLayoutEffect(() => {
    if (isFocused && isFollowingRef.current) listRef.current?.scrollToEnd({ animated: false });
  }, [listRef, isFocused, tailIds]);

  return {
    onLoad() {
      isFollowingRef.current = true;
      listRef.current?.scrollToEnd({ animated: false });
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (distanceToEnd <= END_THRESHOLD * layoutMeasurement.height) isFollowingRef.current = true;
      else if (contentOffset.y < lastOffsetRef.current) isFollowingRef.current = false;
      lastOffsetRef.current = contentOffset.y;
    },
  };
}
