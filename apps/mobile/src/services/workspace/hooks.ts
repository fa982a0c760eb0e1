import { callsApi } from "@longlead/shared/api/calls";
import { clientsApi } from "@longlead/shared/api/clients";
import { sessionsApi } from "@longlead/shared/api/sessions";
import type { RecordMap } from "@longlead/shared/realtime/records";
import type { Membership } from "@longlead/shared/schemas/practices";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useStore } from "zustand";

import { queryKeys, type RecordKind, type RecordOf } from "./recordCache";
import type { Workspace } from "./types";

const NO_RECORDS = {};
const RECORD_ENDPOINTS = {
  clients: clientsApi.getClient,
  sessions: sessionsApi.getSession,
  calls: callsApi.getCall,
};

export const WorkspaceContext = createContext<{
  workspace: Workspace;
  membership: Membership;
} | null>(null);

function useWorkspaceContext(): { workspace: Workspace; membership: Membership } {
  const context = use(WorkspaceContext);
  if (!context) throw new Error("A workspace hook was called outside WorkspaceProvider");
  return context;
}

export function useWorkspace(): Workspace {
  return useWorkspaceContext().workspace;
}

export function useMembership(): Membership {
  return useWorkspaceContext().membership;
}

export function useIsOffline(): boolean {
  return useStore(useWorkspace().connection.store, ({ status }) => status === "offline");
}

export function useRecords<Kind extends RecordKind>(kind: Kind): RecordMap<RecordOf<Kind>> {
  return (
    useQuery<RecordMap<RecordOf<Kind>>>({
      queryKey: queryKeys.getRecordsKey(kind),
      queryFn: skipToken,
    }).data ?? NO_RECORDS
  );
}

/** Re-renders only when this one record changes. */
export function useCachedRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
): RecordOf<Kind> | undefined {
  const selectRecord = (records: RecordMap<RecordOf<Kind>>): RecordOf<Kind> | undefined =>
    records[id ?? ""];
  return useQuery({
    queryKey: queryKeys.getRecordsKey(kind),
    queryFn: skipToken,
    select: selectRecord,
  }).data;
}

/** Reads a record from the cache, and fetches it if it is not there. */
export function useRecord<Kind extends keyof typeof RECORD_ENDPOINTS>(
  kind: Kind,
  id: string | null | undefined,
): [RecordOf<Kind> | undefined, UseQueryResult] {
  const { api, cache } = useWorkspace();
  const record = useCachedRecord(kind, id);
  const query = useQuery({
    queryKey: ["fetch", kind, id],
    enabled: Boolean(id) && !record,
    async queryFn() {
      cache.storeChanges({
        [kind]: [
          await api.sendRequest<(typeof RECORD_ENDPOINTS)[keyof typeof RECORD_ENDPOINTS]>(
            RECORD_ENDPOINTS[kind],
            { id: id ?? "" },
          ),
        ],
      });
      return true;
    },
  });
  return [record, query];
}
