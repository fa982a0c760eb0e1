import { createApiClient } from "@longlead/shared/api/client";
import { isRefusal, type RequestError } from "@longlead/shared/api/errors";
import { messagesApi } from "@longlead/shared/api/messages";
import { sessionsApi } from "@longlead/shared/api/sessions";
import { createDrafts } from "@longlead/shared/outbox/drafts";
import { createOutbox } from "@longlead/shared/outbox/outbox";
import { createConnection } from "@longlead/shared/realtime/connection";
import type { StaffProtocol } from "@longlead/shared/realtime/events";
import { createTypingTracker } from "@longlead/shared/realtime/typing";
import type { Member, Practice } from "@longlead/shared/schemas/practices";
import { notifyManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";

import { deviceStorage } from "@/platform/storage";
import { addForegroundListener } from "@/services/appState";

import { createCachePersistence } from "./cachePersistence";
import { openLocalData } from "./localData";
import { createNotesSync } from "./notesSync";
import { createRecordCache, queryKeys } from "./recordCache";
import { createSync } from "./sync";
import type { Workspace } from "./types";

// A sent message must move from the outbox to the cache within one frame.
notifyManager.setScheduler(queueMicrotask);
// "Online" means that the server answers, so the platform's own signal is ignored.
onlineManager.setEventListener(() => undefined);

interface WorkspaceOptions {
  serverUrl: string;
  token: string;
  member: Member;
  practice: Practice;
  onAccessLost: (error: RequestError) => void;
}

function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // Events and catch-up keep every result current, so nothing goes stale by age.
    defaultOptions: {
      queries: {
        staleTime: Infinity,
        structuralSharing: false,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
    },
  });
  queryClient.setQueryDefaults(["stored"], { gcTime: Infinity });
  return queryClient;
}

/** Returns the functions that undo each subscription. */
function watchConnectivity({
  connection,
  outbox,
  drafts,
  notes,
  queryClient,
}: Workspace): ((() => void) | undefined)[] {
  const networkSubscription = addNetworkStateListener(() => connection.probeServer());
  onlineManager.setOnline(false);
  return [
    () => networkSubscription.remove(),
    addForegroundListener(connection.probeServer),
    deviceStorage.watchExternalWrites?.(() => {
      outbox.reloadEntries();
      drafts.reloadDrafts();
      notes.reloadNotes();
    }),
    connection.store.subscribe(({ status }) => {
      outbox.setOnline(status === "online");
      onlineManager.setOnline(status === "online");
      if (status !== "online") return;
      void queryClient.invalidateQueries({ queryKey: queryKeys.membership });
      void queryClient.refetchQueries({
        type: "active",
        predicate: (query) => query.state.status === "error",
      });
    }),
  ];
}

export function createWorkspace({
  serverUrl,
  token,
  member,
  practice,
  onAccessLost,
}: WorkspaceOptions): Workspace {
  const credentials = { token, practiceId: practice.id };
  const { storage, files } = openLocalData(member.id, practice.id);
  const cleanupCallbacks: ((() => void) | undefined)[] = [];
  let isOpen = false;

  function handleAccessLoss(error: RequestError): void {
    if (!isOpen) return;
    workspace.close();
    onAccessLost(error);
  }

  const api = createApiClient({ serverUrl, credentials, onAccessLost: handleAccessLoss });
  const queryClient = createQueryClient();
  const cache = createRecordCache(queryClient, (message) => outbox.acknowledgeMessage(message.id));
  const persistence = createCachePersistence(queryClient, cache, storage);
  const typing = createTypingTracker();
  const sync = createSync({ api, cache, queryClient, typing });

  const notes = createNotesSync(storage, async (id, body) => {
    const session = await api.sendRequest(sessionsApi.saveNotes, { id, body });
    cache.storeChanges({ sessions: [session] });
    return session.notes;
  });

  const connection = createConnection<StaffProtocol>({
    url: serverUrl,
    credentials,
    onAccessLost: handleAccessLoss,
    onHeartbeat(revision) {
      notes.uploadPendingNotes();
      void sync.handleHeartbeat(revision);
    },
  });
  sync.listenForChanges(connection);

  const outbox: Workspace["outbox"] = createOutbox({
    storage,
    attachments: files,
    getTime: () => Date.now(),
    transport: {
      uploadMedia: (upload) => api.sendRequest(messagesApi.uploadMedia, upload),
      sendMessage: async (input) =>
        cache.storeChanges({ messages: [await connection.sendRequest("message:send", input)] }),
      fetchMessage: async (id) =>
        cache.storeChanges({ messages: [await api.sendRequest(messagesApi.getMessage, { id })] }),
    },
  });

  const workspace: Workspace = {
    memberId: member.id,
    practiceId: practice.id,
    initialMembership: { member, practice, colleagues: [member], takesCalls: false },
    drafts: createDrafts(storage),
    storage,
    files,
    api,
    connection,
    queryClient,
    cache,
    outbox,
    notes,
    typing,
    async open() {
      isOpen = true;
      await persistence.restoreCache();
      if (!isOpen || cleanupCallbacks.length > 0) return;
      cleanupCallbacks.push(
        connection.close,
        persistence.startSaving(),
        ...watchConnectivity(workspace),
      );
      connection.open();
    },
    close() {
      isOpen = false;
      for (const runCleanup of cleanupCallbacks.splice(0)) runCleanup?.();
    },
  };
  return workspace;
}
