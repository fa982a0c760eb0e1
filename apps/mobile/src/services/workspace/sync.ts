import { practicesApi } from "@longlead/shared/api/practices";
import { createCatchUp } from "@longlead/shared/realtime/catchUp";
import type { ChangeSet } from "@longlead/shared/schemas/changes";

import { prefetchLists, prefetchThreads } from "./prefetch";
import type { Workspace } from "./types";

const REVISION_KEY = ["stored", "revision"];

interface Sync {
  handleHeartbeat(serverRevision: number): Promise<void>;
  listenForChanges(connection: Workspace["connection"]): void;
}

/** Keeps the cache current: events first, and catch-up for whatever they missed. */
export function createSync(
  workspace: Pick<Workspace, "api" | "cache" | "queryClient" | "typing">,
): Sync {
  const { api, cache, queryClient, typing } = workspace;
  const getRevision = (): number | null => queryClient.getQueryData<number>(REVISION_KEY) ?? null;
  const setRevision = (revision: number): void =>
    void queryClient.setQueryData(REVISION_KEY, revision);
  const catchUp = createCatchUp({
    getRevision,
    setRevision,
    fetchChanges: (after) => api.sendRequest(practicesApi.listChanges, { query: { after } }),
    storeChanges: cache.storeChanges,
    clearCache: () => void queryClient.resetQueries(),
  });

  function storeEvent(version: number, changes: ChangeSet): void {
    cache.storeChanges(changes);
    catchUp.observeEvent(version);
  }

  return {
    async handleHeartbeat(serverRevision) {
      await catchUp.observeHeartbeat(serverRevision);
      // As queries, the lists load once, and neither task overlaps itself.
      await queryClient.prefetchQuery({
        queryKey: ["prefetch", "lists"],
        queryFn: () => prefetchLists(workspace).then(() => true),
      });
      await queryClient.prefetchQuery({
        queryKey: ["prefetch", "threads"],
        queryFn: () => prefetchThreads(workspace).then(() => true),
        staleTime: 0,
      });
    },

    listenForChanges(connection) {
      connection.store.subscribe(({ status }) => {
        // The previous connection may have ended between two events of its last revision.
        const revision = getRevision();
        if (status === "online" && revision) setRevision(revision - 1);
      });
      connection.addListener("practice:update", (practice) =>
        storeEvent(practice.version, { practices: [practice] }),
      );
      connection.addListener("client:update", (client) =>
        storeEvent(client.version, { clients: [client] }),
      );
      connection.addListener("conversation:update", (conversation) =>
        storeEvent(conversation.version, { conversations: [conversation] }),
      );
      connection.addListener("session:update", (session) =>
        storeEvent(session.version, { sessions: [session] }),
      );
      connection.addListener("call:update", (call) => storeEvent(call.version, { calls: [call] }));
      connection.addListener("message:status", (message) =>
        storeEvent(message.version, { messages: [message] }),
      );
      connection.addListener("message:new", (message) => {
        storeEvent(message.version, { messages: [message] });
        typing.removeTypists(({ typistId }) => typistId === message.senderId);
      });
      connection.addListener("typing", typing.addTypist);
    },
  };
}
