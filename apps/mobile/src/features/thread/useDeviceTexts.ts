import { messagesApi } from "@longlead/shared/api/messages";
import type { DeviceTextResult, Message } from "@longlead/shared/schemas/messages";

import { downloadMedia } from "@/features/media/useMediaUri";
import { t } from "@/i18n";
import { useServices } from "@/services/services";
import { useWorkspace } from "@/services/workspace/hooks";
import { getDeviceId, updateDeviceState, useDeviceState } from "@/stores/deviceState";
import { askToChoose, askToConfirm, showExplanation } from "@/stores/feedback";

interface DeviceTexts {
  /** Takes the next step for a text that waits for the member's own phone. */
  finishText: (message: Message) => Promise<void>;
  discardText: (message: Message) => Promise<void>;
}

export function useDeviceTexts(): DeviceTexts {
  const workspace = useWorkspace();
  const { api, cache } = workspace;
  const { phone } = useServices();

  async function reportResult({ id }: Message, result: DeviceTextResult): Promise<void> {
    cache.storeChanges({
      messages: [await api.sendRequest(messagesApi.reportDeviceText, { id, body: { result } })],
    });
    if (result !== "sent" || useDeviceState.getState().hasSeenMobileTextNote) return;
    updateDeviceState({ hasSeenMobileTextNote: true });
    await showExplanation(t("deviceText.repliesTitle"), t("deviceText.repliesText"));
  }

  /** Without an answer the claim stays, so no device can send the text a second time. */
  async function askForResult(message: Message): Promise<void> {
    const result = await askToChoose({
      title: t("deviceText.askTitle"),
      text: t("deviceText.askText"),
      cancelLabel: t("deviceText.askLater"),
      choices: [
        { value: "sent", label: t("deviceText.wasSent"), variant: "primary" },
        { value: "cancelled", label: t("deviceText.wasNotSent") },
      ],
    });
    if (result) await reportResult(message, result);
  }

  async function openComposer(message: Message): Promise<void> {
    const attachment = message.mediaUrl
      ? await downloadMedia(workspace, message, "mms")
      : undefined;
    const claim = await api.sendRequest(messagesApi.claimDeviceText, {
      id: message.id,
      body: { deviceId: getDeviceId() },
    });
    cache.storeChanges({ messages: [claim.message] });
    const result = await phone.composeText({ toE164: claim.toE164, body: claim.body, attachment });
    await (result === "unknown" ? askForResult(message) : reportResult(message, result));
  }

  return {
    async finishText(message) {
      if (message.claimedByDeviceId) await askForResult(message);
      else if (await phone.canSendText(message.mediaUrl !== null)) await openComposer(message);
      else await showExplanation(t("deviceText.finishOnPhone"), t("deviceText.finishOnPhoneText"));
    },
    async discardText(message) {
      const isConfirmed = await askToConfirm({
        title: t("outbox.discardTitle"),
        confirmLabel: t("common.discard"),
        isDestructive: true,
      });
      if (isConfirmed) await reportResult(message, "discarded");
    },
  };
}
