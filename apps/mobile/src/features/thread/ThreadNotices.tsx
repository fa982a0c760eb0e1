import type { Client } from "@longlead/shared/schemas/clients";
import type { ReactElement } from "react";
import { View } from "react-native";

import { UnknownClientNotice } from "@/features/clients/UnknownClientNotice";
import { DetailOfflineNotice } from "@/features/outbox/OfflineNotice";
import { useIsOffline } from "@/services/workspace/hooks";

export function ThreadNotices({ client }: { client: Client }): ReactElement | null {
  if (!useIsOffline() && !client.isUnknown) return null;
  return (
    <View className="gap-2 px-4 py-2.5">
      <DetailOfflineNotice />
      <UnknownClientNotice client={client} />
    </View>
  );
}
