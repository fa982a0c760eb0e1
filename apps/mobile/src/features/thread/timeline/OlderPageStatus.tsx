import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Tag, TagButton } from "@/components/ui/Tag";
import { useIsSlow } from "@/components/ui/useIsSlow";
import { t } from "@/i18n";

/** Floats above the list, so that its appearing moves no message. */
export function OlderPageStatus({ query }: { query: UseQueryResult }): ReactElement {
  const isSlow = useIsSlow(query.isFetching);
  return (
    <View className="absolute top-3 self-center">
      {isSlow && <Tag label={t("thread.loadingOlder")} />}
      {query.isPaused && <Tag icon="wifi-off" label={t("thread.olderNeedsConnection")} />}
      {query.isError && query.fetchStatus === "idle" && (
        <TagButton
          tone="danger"
          icon="refresh"
          label={t("thread.olderFailed")}
          onPress={() => void query.refetch()}
        />
      )}
    </View>
  );
}
