import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useLayout } from "@/components/layout/useLayout";
import { Notice } from "@/components/ui/Notice";
import { t } from "@/i18n";
import { useIsOffline, useWorkspace } from "@/services/workspace/hooks";

export function OfflineNotice(): ReactElement | null {
  const queuedCount = useStore(
    useWorkspace().outbox.store,
    ({ entries }) => entries.filter(({ state }) => state === "queued").length,
  );
  if (!useIsOffline()) return null;
  const text = queuedCount > 0 ? t("offline.queued", { count: queuedCount }) : t("offline.text");
  return (
    <Notice
      icon="wifi-off"
      title={t("offline.title")}
      text={`${text} ${t("offline.needsConnection")}`}
    />
  );
}

/** For a detail screen. The list beside it, if there is one, already shows the notice. */
export function DetailOfflineNotice(): ReactElement | null {
  return useLayout().hasListPane ? null : <OfflineNotice />;
}
