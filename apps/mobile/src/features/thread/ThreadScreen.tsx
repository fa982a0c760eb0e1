import type { ReactElement } from "react";
import { View } from "react-native";

import { LoadingScreen } from "@/components/layout/LoadStatus";
import { t } from "@/i18n";
import { useCachedRecord } from "@/services/workspace/hooks";

import { Composer } from "./composer/Composer";
import { useThreadPaging } from "./queries";
import { ThreadHeader } from "./ThreadHeader";
import { ThreadNotices } from "./ThreadNotices";
import { Timeline } from "./timeline/Timeline";

export function ThreadScreen({ conversationId }: { conversationId: string }): ReactElement {
  const query = useThreadPaging(conversationId);
  const conversation = useCachedRecord("conversations", conversationId);
  const client = useCachedRecord("clients", conversation?.clientId);
  if (!conversation || !client)
    return <LoadingScreen title={t("thread.title")} parentHref="/inbox" query={query} />;

  return (
    <View className="flex-1 bg-ground">
      <ThreadHeader client={client} />
      <ThreadNotices client={client} />
      <Timeline conversation={conversation} />
      <Composer client={client} />
    </View>
  );
}
