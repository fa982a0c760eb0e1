import { type ApiClient, createApiClient } from "@longlead/shared/api/client";
import { companionApi } from "@longlead/shared/api/companion";
import { createDrafts, type Drafts } from "@longlead/shared/outbox/drafts";
import { createOutbox, type Outbox } from "@longlead/shared/outbox/outbox";
import { type Connection, createConnection } from "@longlead/shared/realtime/connection";
import { COMPANION_NAMESPACE, type CompanionProtocol } from "@longlead/shared/realtime/events";
import { createTypingTracker, type TypingTracker } from "@longlead/shared/realtime/typing";
import { type CompanionLink, MAX_RECEIPT_IDS } from "@longlead/shared/schemas/companion";
import { type BlobStore, createBlobStore } from "@longlead/shared/storage/blobStore";
import { clear, createStore, del, get, set } from "idb-keyval";

import { createHistory, type History } from "./history";
import { openStorage } from "./storage";

/** Everything that belongs to one client's link to a practice. */
export interface Companion {
  conversationId: string;
  api: ApiClient;
  connection: Connection<CompanionProtocol>;
  drafts: Drafts;
  files: BlobStore;
  history: History;
  outbox: Outbox;
  typing: TypingTracker;
  /** Connects, and returns the function that disconnects. */
  open(): () => void;
}

export function createCompanion(
  { token, conversationId }: CompanionLink,
  onAccessLost: () => void,
): Companion {
  const credentials = { token };
  const storage = openStorage(conversationId);
  const files = createBlobStore(
    { createStore, get, set, del, clear },
    `longlead-companion-${conversationId}`,
  );
  const drafts = createDrafts(storage);
  const typing = createTypingTracker();

  function handleAccessLoss(): void {
    history.clearCache();
    onAccessLost();
  }

  const api = createApiClient({
    serverUrl: location.origin,
    credentials,
    onAccessLost: handleAccessLoss,
  });
  const history = createHistory(api, storage, (id) => outbox.acknowledgeMessage(id));

  async function confirmDelivery(): Promise<void> {
    const messages = Object.values(history.store.getState().messages)
      .filter(({ status }) => status === "sent")
      .slice(0, MAX_RECEIPT_IDS);
    if (messages.length === 0) return;
    await connection.sendRequest("message:delivered", { ids: messages.map(({ id }) => id) });
    history.storeMessages(messages.map((message) => ({ ...message, status: "delivered" })));
  }

  // Every heartbeat repeats both steps, so a failure needs no handling of its own.
  const ignoreFailure = (): void => undefined;
  const connection = createConnection<CompanionProtocol>({
    url: location.origin + COMPANION_NAMESPACE,
    credentials,
    onAccessLost: handleAccessLoss,
    onHeartbeat: (revision) =>
      void history.catchUp(revision).then(confirmDelivery).catch(ignoreFailure),
  });
  connection.addListener("typing", typing.addTypist);
  connection.addListener("session:update", history.storeSession);
  connection.addListener("message:new", (message) => {
    history.storeMessages([message]);
    typing.removeTypists(({ typistName }) => typistName === message.senderName);
    confirmDelivery().catch(ignoreFailure);
  });

  const outbox: Outbox = createOutbox({
    storage,
    attachments: files,
    getTime: () => Date.now(),
    transport: {
      uploadMedia: (upload) => api.sendRequest(companionApi.uploadMedia, upload),
      sendMessage: async (input) =>
        history.storeMessages([await connection.sendRequest("message:send", input)]),
      fetchMessage: async (id) =>
        history.storeMessages([await api.sendRequest(companionApi.getMessage, { id })]),
    },
  });
  connection.store.subscribe(({ status }) => outbox.setOnline(status === "online"));

  return {
    conversationId,
    api,
    connection,
    files,
    history,
    outbox,
    typing,
    drafts,
    open() {
      const listeners = new AbortController();
      const { signal } = listeners;
      addEventListener("online", () => connection.probeServer(), { signal });
      addEventListener("storage", () => outbox.reloadEntries(), { signal });
      addEventListener("storage", () => drafts.reloadDrafts(), { signal });
      document.addEventListener(
        "visibilitychange",
        () => !document.hidden && connection.probeServer(),
        { signal },
      );
      connection.open();
      return () => {
        listeners.abort();
        connection.close();
      };
    },
  };
}
