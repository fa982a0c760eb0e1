import type { FlashListRef } from "@shopify/flash-list";
import { type ComponentType, type RefObject, useCallback } from "react";
import { View, type ViewProps } from "react-native";

type CellProps = ViewProps & { index: number };

/**
 * The `CellRendererComponent` for every FlashList. With its default one, FlashList throws when a
 * row's layout event arrives after the data has shrunk below that row's index.
 */
export function useListCell<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): ComponentType<CellProps> {
  return useCallback(
    ({ index, onLayout, ...props }: CellProps) => (
      <View
        {...props}
        onLayout={(event) => listRef.current?.getLayout(index) && onLayout?.(event)}
      />
    ),
    [listRef],
  );
}
