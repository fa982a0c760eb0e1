import { compareStrings } from "@longlead/shared/realtime/records";
import type { Client } from "@longlead/shared/schemas/clients";
import type { Page } from "@longlead/shared/schemas/common";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { useIsOffline, useRecords, useWorkspace } from "./hooks";
import type { RecordKind, RecordOf } from "./recordCache";

export type PagedQuery = UseInfiniteQueryResult<unknown>;

export interface PagedRecords<Item> {
  items: Item[];
  query: PagedQuery;
}

/** `isMatch` and `getSortKey` mirror the server's filter and order, and must be stable references. */
interface ListDefinition<Kind extends RecordKind> {
  kind: Kind;
  parameters: object;
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<Page<RecordOf<Kind>> & { clients?: Client[] }>;
  isMatch: (item: RecordOf<Kind>) => boolean;
  getSortKey: (item: RecordOf<Kind>) => string;
  isDescending: boolean;
}

/** Fetches pages into the cache, and derives the list from the cached records. */
export function usePagedRecords<Kind extends RecordKind>({
  kind,
  parameters,
  fetchPage,
  isMatch,
  getSortKey,
  isDescending,
}: ListDefinition<Kind>): PagedRecords<RecordOf<Kind>> {
  const { cache } = useWorkspace();
  const records = useRecords(kind);
  const isOffline = useIsOffline();
  const query = useInfiniteQuery({
    queryKey: ["list", kind, parameters],
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam, signal }) {
      const page = await fetchPage(pageParam, signal);
      cache.storeChanges({ clients: page.clients, [kind]: page.items });
      return {
        nextCursor: page.nextCursor,
        lastItem: page.nextCursor ? page.items.at(-1) : undefined,
      };
    },
    getNextPageParam: (page) => page.nextCursor,
  });

  // Cached records beyond the last loaded page would hide the gap before them.
  const lastLoadedItem = isOffline ? undefined : query.data?.pages.at(-1)?.lastItem;
  const items = useMemo(() => {
    const toEntry = (item: RecordOf<Kind>): { item: RecordOf<Kind>; position: string } => ({
      item,
      position: `${getSortKey(item)}\0${item.id}`,
    });
    const direction = isDescending ? -1 : 1;
    const boundary = lastLoadedItem && toEntry(lastLoadedItem).position;
    return Object.values(records)
      .filter(isMatch)
      .map(toEntry)
      .filter(({ position }) => !boundary || direction * compareStrings(position, boundary) <= 0)
      .sort((first, second) => direction * compareStrings(first.position, second.position))
      .map(({ item }) => item);
  }, [records, isMatch, getSortKey, isDescending, lastLoadedItem]);

  return { items, query };
}
