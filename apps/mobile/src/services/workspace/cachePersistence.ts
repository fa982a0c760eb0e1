import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import type { MMKV } from "react-native-mmkv";

import { createCacheTrimmer } from "./cacheBounds";
import { CACHE_KEY } from "./localData";
import type { RecordCache } from "./recordCache";

/** Change this when a cached record's shape changes: the cache is then dropped and refetched. */
const CACHE_FORMAT = "1";
const SAVE_THROTTLE_MS = 1000;

interface CachePersistence {
  restoreCache(): Promise<void>;
  /** Returns a function that stops saving, including a save that is already scheduled. */
  startSaving(): () => void;
}

export function createCachePersistence(
  queryClient: QueryClient,
  cache: RecordCache,
  storage: MMKV,
): CachePersistence {
  let isSaving = false;

  function serializeTrimmed(client: PersistedClient): string {
    const trimQueryData = createCacheTrimmer(cache);
    const queries = client.clientState.queries.flatMap((query) => {
      const data = trimQueryData(query.queryKey, query.state.data);
      return data === undefined
        ? []
        : { ...query, state: { ...query.state, data, status: "success", error: null } };
    });
    return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  }

  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    throttleTime: SAVE_THROTTLE_MS,
    serialize: serializeTrimmed,
    storage: {
      getItem: (key) => storage.getString(key),
      setItem: (key, value) => isSaving && storage.set(key, value),
      removeItem: (key) => void storage.remove(key),
    },
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT };

  return {
    // A cache that cannot be read is discarded by the library and refetched.
    restoreCache: () =>
      persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined),
    startSaving() {
      isSaving = true;
      const unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
          shouldDehydrateQuery: (query) =>
            query.queryKey[0] === "stored" && query.state.data !== undefined,
        },
      });
      return () => {
        isSaving = false;
        unsubscribe();
      };
    },
  };
}
