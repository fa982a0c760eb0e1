import { messagesApi } from "@longlead/shared/api/messages";
import { formatClientName } from "@longlead/shared/format/names";
import type { Message } from "@longlead/shared/schemas/messages";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Banner } from "@/features/frame/Banner";
import { t } from "@/i18n";
import { useLocation } from "@/services/navigation";
import { useCachedRecord, useWorkspace } from "@/services/workspace/hooks";
import { queryKeys } from "@/services/workspace/recordCache";

import { useDeviceTextAction } from "./useDeviceTextAction";

function OldestTextBanner({
  message,
  totalCount,
}: {
  message: Message;
  totalCount: number;
}): ReactElement {
  const client = useCachedRecord(
    "clients",
    useCachedRecord("conversations", message.conversationId)?.clientId,
  );
  const { label, onPress } = useDeviceTextAction(message);
  const name = client ? formatClientName(client) : t("clients.fallbackName");
  return (
    <Banner
      icon="cellphone-message"
      text={t("deviceText.banner", { count: totalCount, name })}
      actionLabel={label}
      onPress={onPress}
    />
  );
}

export function DeviceTextBanner(): ReactElement | null {
  const { api } = useWorkspace();
  const { selectedId } = useLocation();
  const { data } = useQuery({
    queryKey: queryKeys.deviceTexts,
    queryFn: () => api.sendRequest(messagesApi.listDeviceTexts, {}),
    staleTime: 0,
  });
  // The open thread already shows the control on its own texts.
  const messages = data?.items.filter(({ conversationId }) => conversationId !== selectedId) ?? [];
  return messages[0] ? (
    <OldestTextBanner message={messages[0]} totalCount={messages.length} />
  ) : null;
}
