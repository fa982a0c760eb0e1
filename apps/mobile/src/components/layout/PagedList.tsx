import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { ScrollView, View } from "react-native";

import type { PagedQuery } from "@/services/workspace/usePagedRecords";

import { LoadStatus } from "./LoadStatus";
import { useListCell } from "./useListCell";

interface PagedListProps<Item> {
  items: Item[];
  query: PagedQuery;
  renderRow: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
}

export function PagedList<Item extends { id: string }>({
  items,
  query,
  renderRow,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const ListCell = useListCell(listRef);
  // A paused query means offline, where the cached records are all there is to show.
  const status = query.isFetching || query.isError ? <LoadStatus query={query} /> : null;
  if (items.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
        {query.isSuccess ? emptyState : <LoadStatus query={query} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View className="gap-2 px-4 pb-2.5">{renderRow(item, index)}</View>
      )}
      // A new first row should appear, not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      onEndReached={() => void (query.hasNextPage && !query.isFetching && query.fetchNextPage())}
      ListFooterComponent={status}
    />
  );
}
