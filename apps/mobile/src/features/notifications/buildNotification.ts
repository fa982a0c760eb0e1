import type { StaffAlert } from "@longlead/shared/rules/alerts";

import { describeClient } from "@/features/clients/describeClient";
import { t } from "@/i18n";
import type { LocalNotification } from "@/platform/types";
import type { RecordCache } from "@/services/workspace/recordCache";

function getTargetPath({ kind, recordId, conversationId }: StaffAlert): string {
  if (kind === "waiting") return `/consult/${recordId}`;
  return conversationId ? `/inbox/${conversationId}` : `/calls/${recordId}`;
}

/** Notifications appear on lock screens, so they name the client but never quote a message. */
export function buildNotification(
  alert: StaffAlert,
  cache: RecordCache,
  country: string,
): LocalNotification {
  const client = Object.values(cache.readRecords("clients")).find(
    ({ conversationId }) => conversationId === alert.conversationId,
  );
  const summary = client && describeClient(client, country);
  return {
    id: alert.recordId,
    title: t(`notifications.titles.${alert.kind}`),
    body: summary ? `${summary.title} · ${summary.detail}` : t("notifications.tapToOpen"),
    path: getTargetPath(alert),
  };
}
