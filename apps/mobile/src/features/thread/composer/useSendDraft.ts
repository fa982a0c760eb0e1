import { SECOND_MS } from "@longlead/shared/durations";
import type { Outbox } from "@longlead/shared/outbox/outbox";
import type { MessageRoute } from "@longlead/shared/rules/identity";
import { v4 as createUuid } from "uuid";

import { t } from "@/i18n";
import { showError } from "@/services/errors";
import { useServices } from "@/services/services";
import { useWorkspace } from "@/services/workspace/hooks";
import { showToast } from "@/stores/feedback";

import { useDeviceTexts } from "../useDeviceTexts";

/** Any later, the phone's composer would open over whatever the member is doing by then. */
const AUTO_OPEN_TIMEOUT_MS = 10 * SECOND_MS;

function waitForOutboxExit(outbox: Outbox, id: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, AUTO_OPEN_TIMEOUT_MS);
    const unsubscribe = outbox.store.subscribe(({ entries }) => {
      if (!entries.some((entry) => entry.id === id)) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

export function useSendDraft(conversationId: string, route: MessageRoute): () => void {
  const { outbox, drafts, cache } = useWorkspace();
  const { phone } = useServices();
  const { finishText } = useDeviceTexts();

  async function openPhoneComposer(id: string): Promise<void> {
    await waitForOutboxExit(outbox, id);
    const message = cache.readThread(conversationId).messages[id];
    if (message && (await phone.canSendText(message.mediaUrl !== null))) await finishText(message);
  }

  return function sendDraft() {
    // Reading the store, and not a rendered value, makes a double tap find an empty draft.
    const { body = "", attachment = null } = drafts.store.getState()[conversationId] ?? {};
    if (!body.trim() && !attachment) return;
    const id = createUuid();
    try {
      outbox.enqueueMessage({ id, conversationId, body: body.trim(), attachment, route });
    } catch {
      return showToast(t("composer.storageFull"));
    }
    drafts.updateDraft(conversationId, { body: "", attachment: null });
    if (route.sentAs === "mobile") openPhoneComposer(id).catch(showError);
  };
}
