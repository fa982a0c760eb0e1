import { sessionsApi } from "@longlead/shared/api/sessions";
import { canChangeSession } from "@longlead/shared/rules/sessionState";
import type { Client } from "@longlead/shared/schemas/clients";
import type { Session } from "@longlead/shared/schemas/sessions";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { t } from "@/i18n";
import { sharing } from "@/platform/sharing";
import { copyText } from "@/services/clipboard";
import { useAction } from "@/services/useAction";
import { useCachedRecord, useMembership, useWorkspace } from "@/services/workspace/hooks";
import { askToConfirm } from "@/stores/feedback";

import { describeClientNotice } from "./clientNotice";
import { buildConsultRecord } from "./consultRecord";
import { useNotesText } from "./NotesEditor";

export function BookingActions({ session }: { session: Session }): ReactElement | null {
  const { api, cache } = useWorkspace();
  const { member, practice } = useMembership();
  const client = useCachedRecord("clients", session.clientId);
  const { id } = session;

  const takeOver = useAction(async () => {
    cache.storeChanges({
      sessions: [
        await api.sendRequest(sessionsApi.updateSession, { id, body: { hostId: member.id } }),
      ],
    });
  });
  const cancellation = useAction(async () => {
    const text = client && describeClientNotice(client, practice);
    if (
      !(await askToConfirm({
        title: t("video.cancelTitle"),
        text,
        confirmLabel: t("video.cancel"),
        cancelLabel: t("video.keep"),
        isDestructive: true,
      }))
    )
      return;
    cache.storeChanges({ sessions: [await api.sendRequest(sessionsApi.cancelSession, { id })] });
  });

  if (!canChangeSession(session, member)) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {session.hostId !== member.id && (
        <Button
          label={t("video.takeOver")}
          variant="neutral"
          isBusy={takeOver.isPending}
          onPress={takeOver.runAction}
        />
      )}
      {session.status === "scheduled" && (
        <>
          <Button
            label={t("schedule.reschedule")}
            icon="calendar-edit-outline"
            variant="neutral"
            onPress={() => router.push(`/video/schedule?sessionId=${id}`)}
          />
          <Button
            label={t("video.cancel")}
            variant="dangerTinted"
            isBusy={cancellation.isPending}
            onPress={cancellation.runAction}
          />
        </>
      )}
    </View>
  );
}

export function RecordActions({
  session,
  client,
}: {
  session: Session;
  client: Client;
}): ReactElement {
  const { practice } = useMembership();
  const notes = useNotesText(session);
  const { shareText } = sharing;
  const { runAction: exportRecord } = useAction((exportText: (text: string) => Promise<void>) =>
    exportText(buildConsultRecord({ ...session, notes }, client, practice)),
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t("record.copy")}
        icon="content-copy"
        variant="neutral"
        onPress={() => exportRecord(copyText)}
      />
      {shareText && (
        <Button
          label={t("record.share")}
          icon="share-variant-outline"
          variant="neutral"
          onPress={() => exportRecord(shareText)}
        />
      )}
    </View>
  );
}
