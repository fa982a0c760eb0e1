import { SECOND_MS } from "../durations";
import type { MessageInput } from "../schemas/messages";
import { isStale, listQueueHeads, type OutboxEntry, planAfterFailure } from "./entry";
import type { AttachmentStorage, OutboxRepository } from "./repository";

const STORAGE_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Every method rejects with a `RequestError`. */
export interface OutboxTransport {
  uploadMedia(upload: {
    body: ArrayBuffer;
    signal: AbortSignal;
    onProgress: (fraction: number) => void;
  }): Promise<{ id: string }>;
  /** Resolves once the server has the message and the app has cached it. */
  sendMessage(input: MessageInput): Promise<void>;
  /** Fetches and caches a stored message; rejects with `not_found` if the server lacks it. */
  fetchMessage(id: string): Promise<void>;
}

export interface Dispatcher {
  setOnline(isOnline: boolean): void;
  dispatchQueued(): void;
  holdEntry(id: string): () => void;
}

/** Sends one entry at a time within a conversation, and conversations independently. */
export function createDispatcher(
  repository: OutboxRepository,
  options: { attachments: AttachmentStorage; transport: OutboxTransport; getTime: () => number },
): Dispatcher {
  const { attachments, transport, getTime } = options;
  const activeConversationIds = new Set<string>();
  const heldEntryIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  /** Exists while online; aborting it cancels the uploads of a lost connection. */
  let onlineController: AbortController | null = null;

  function setUploadProgress(id: string, fraction: number | undefined): void {
    repository.store.setState(({ uploadProgress }) => ({
      uploadProgress: { ...uploadProgress, [id]: fraction },
    }));
  }

  async function uploadAttachment(
    id: string,
    fileName: string,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      const body = await attachments.readFile(fileName);
      const media = await transport.uploadMedia({
        body,
        signal,
        onProgress: (fraction) => setUploadProgress(id, fraction),
      });
      repository.updateEntry(id, { mediaId: media.id });
    } finally {
      setUploadProgress(id, undefined);
    }
  }

  async function transmitEntry(head: OutboxEntry, signal: AbortSignal): Promise<void> {
    if (isStale(head, getTime())) {
      repository.updateEntry(head.id, { state: "stale" });
      return;
    }
    if (head.attachment && !head.mediaId)
      await uploadAttachment(head.id, head.attachment.fileName, signal);
    if (signal.aborted || heldEntryIds.has(head.id)) return;

    const entry = repository.updateEntry(head.id, { mayBeOnServer: true });
    if (!entry) return;
    const { id, conversationId, body, mediaId, route } = entry;
    await transport.sendMessage({ id, conversationId, body, mediaId, ...route });
    repository.removeEntry(id);
  }

  function delayConversation(conversationId: string, delayMs: number): void {
    if (!onlineController || delayMs === 0) return;
    const timer = setTimeout(() => {
      retryTimers.delete(conversationId);
      dispatchQueued();
    }, delayMs);
    retryTimers.set(conversationId, timer);
  }

  function recordFailure(entry: OutboxEntry, error: unknown): void {
    const { changes, retryDelayMs } = planAfterFailure(entry, error);
    try {
      repository.updateEntry(entry.id, changes);
      delayConversation(entry.conversationId, retryDelayMs);
    } catch {
      delayConversation(entry.conversationId, STORAGE_RETRY_DELAY_MS);
    }
  }

  function dispatchQueued(): void {
    if (!onlineController) return;
    for (const head of listQueueHeads(repository.store.getState().entries)) {
      const isBusy =
        activeConversationIds.has(head.conversationId) || retryTimers.has(head.conversationId);
      if (head.state !== "queued" || isBusy || heldEntryIds.has(head.id)) continue;
      activeConversationIds.add(head.conversationId);
      void transmitEntry(head, onlineController.signal)
        .catch((error: unknown) => recordFailure(head, error))
        .finally(() => {
          activeConversationIds.delete(head.conversationId);
          dispatchQueued();
        });
    }
  }

  return {
    dispatchQueued,
    holdEntry(id) {
      heldEntryIds.add(id);
      return () => {
        heldEntryIds.delete(id);
        dispatchQueued();
      };
    },
    setOnline(isOnline) {
      if (isOnline) {
        onlineController ??= new AbortController();
        dispatchQueued();
        return;
      }
      onlineController?.abort();
      onlineController = null;
      retryTimers.forEach((timer) => clearTimeout(timer));
      retryTimers.clear();
    },
  };
}
