import { router } from "expo-router";
import type { ReactElement } from "react";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { useIsOffline } from "@/services/workspace/hooks";

import { useSessions } from "./queries";
import { SessionCard } from "./SessionCard";

export function ClientSessions({ clientId }: { clientId: string }): ReactElement {
  const { items, query } = useSessions("all", clientId);
  const isOffline = useIsOffline();
  return (
    <>
      <SectionHeading title={t("video.consults")}>
        <Button
          label={t("schedule.title")}
          icon="calendar-plus-outline"
          variant="neutral"
          isDisabled={isOffline}
          onPress={() => router.push(`/video/schedule?clientId=${clientId}`)}
        />
      </SectionHeading>
      {items.map((session) => (
        <SessionCard key={session.id} session={session} title={session.petName} />
      ))}
      {items.length === 0 &&
        (query.isSuccess ? (
          <Text color="quiet">{t("video.noneForClient")}</Text>
        ) : (
          <LoadStatus query={query} />
        ))}
      {query.hasNextPage && (
        <Button
          label={t("common.showMore")}
          variant="plain"
          isBusy={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
