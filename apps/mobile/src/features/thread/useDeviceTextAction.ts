import type { Message } from "@longlead/shared/schemas/messages";
import { useQuery } from "@tanstack/react-query";

import { t } from "@/i18n";
import { useServices } from "@/services/services";
import { useAction } from "@/services/useAction";
import { useDeviceState } from "@/stores/deviceState";

import { useDeviceTexts } from "./useDeviceTexts";

/** The label and handler of the control on a text that waits for the member's own phone. */
export function useDeviceTextAction(message: Message): { label: string; onPress: () => void } {
  const { phone } = useServices();
  const { finishText } = useDeviceTexts();
  const deviceId = useDeviceState((state) => state.deviceId);
  const hasAttachment = message.mediaUrl !== null;
  const { data: canSendText } = useQuery({
    queryKey: ["canSendText", hasAttachment],
    queryFn: () => phone.canSendText(hasAttachment),
    networkMode: "always",
  });
  const { runAction: onPress } = useAction(() => finishText(message));

  if (message.claimedByDeviceId) {
    return {
      onPress,
      label:
        message.claimedByDeviceId === deviceId
          ? t("deviceText.askTitle")
          : t("deviceText.openElsewhere"),
    };
  }
  return { onPress, label: canSendText ? t("deviceText.sendNow") : t("deviceText.finishOnPhone") };
}
