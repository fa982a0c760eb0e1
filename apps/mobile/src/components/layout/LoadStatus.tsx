import { hasErrorCode } from "@longlead/shared/api/errors";
import type { Href } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Spinner } from "@/components/ui/Spinner";
import { t } from "@/i18n";
import { describeError } from "@/services/errors";
import { useIsOffline } from "@/services/workspace/hooks";

import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

interface PendingQuery {
  error: Error | null;
  refetch: () => unknown;
}

/** Stands in for content that is loading, failed to load, or is not cached while offline. */
export function LoadStatus({ query }: { query: PendingQuery }): ReactElement {
  const isOffline = useIsOffline();
  if (hasErrorCode(query.error, "not_found"))
    return <EmptyState icon="magnify" tone="neutral" text={t("common.notFound")} />;
  if (isOffline) return <EmptyState icon="wifi-off" tone="caution" text={t("offline.notCached")} />;
  if (!query.error) return <Spinner />;
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" text={describeError(query.error)}>
      <Button label={t("common.tryAgain")} variant="neutral" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

export function LoadingScreen({
  title,
  parentHref,
  query,
}: {
  title: string;
  parentHref: Href;
  query: PendingQuery;
}): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} parentHref={parentHref} />}>
      <LoadStatus query={query} />
    </Screen>
  );
}
