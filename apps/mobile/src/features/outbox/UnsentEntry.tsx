import { formatClientName } from "@longlead/shared/format/names";
import type { OutboxEntry } from "@longlead/shared/outbox/entry";
import { isEditable } from "@longlead/shared/outbox/outbox";
import { resolveMessageRoute } from "@longlead/shared/rules/identity";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { describeRoute } from "@/features/thread/routeLabels";
import { t } from "@/i18n";
import { copyText } from "@/services/clipboard";
import { useAction } from "@/services/useAction";
import { useMembership, useRecords, useWorkspace } from "@/services/workspace/hooks";
import { askToConfirm } from "@/stores/feedback";

export function UnsentEntry({
  entry,
  onEdit,
}: {
  entry: OutboxEntry;
  onEdit: () => void;
}): ReactElement {
  const { outbox } = useWorkspace();
  const { practice } = useMembership();
  const client = Object.values(useRecords("clients")).find(
    ({ conversationId }) => conversationId === entry.conversationId,
  );
  const newRoute =
    entry.state === "route_changed" && client
      ? resolveMessageRoute(practice, client, entry.route.channel)
      : null;

  const resend = useAction(async () =>
    newRoute ? outbox.editEntry(entry.id, { route: newRoute }) : outbox.retryEntry(entry.id),
  );
  const discard = useAction(async () => {
    const releaseEntry = outbox.holdEntry(entry.id);
    try {
      const isConfirmed = await askToConfirm({
        title: t("outbox.discardTitle"),
        confirmLabel: t("common.discard"),
        isDestructive: true,
      });
      if (isConfirmed) await outbox.discardEntry(entry.id);
    } finally {
      releaseEntry();
    }
  });

  return (
    <View className="gap-2 border-t border-hairline pt-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="row" className="shrink grow">
          {client ? formatClientName(client) : t("clients.fallbackName")}
        </Text>
        {entry.attachment && (
          <Tag label={t(`media.${entry.attachment.mediaType}`)} icon="paperclip" />
        )}
        {entry.state === "queued" && <Tag label={t("thread.status.queued")} icon="clock-outline" />}
      </View>
      {entry.state === "stale" && <Notice text={t("outbox.stale")} />}
      {newRoute && (
        <Notice
          title={entry.errorMessage ?? ""}
          text={t("outbox.newRoute", { route: describeRoute(newRoute, practice).label })}
        />
      )}
      {(entry.state === "failed" || entry.state === "refused") && (
        <Notice tone="danger" text={entry.errorMessage ?? t("outbox.unreadable")} />
      )}
      {entry.body !== "" && (
        <Text selectable numberOfLines={6}>
          {entry.body}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-end gap-2">
        {entry.body !== "" && (
          <IconButton
            icon="content-copy"
            label={t("common.copyText")}
            onPress={() => void copyText(entry.body)}
          />
        )}
        <IconButton
          icon="pencil-outline"
          label={t("common.edit")}
          isDisabled={!isEditable(entry)}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-can-outline"
          variant="dangerTinted"
          label={t("common.discard")}
          isDisabled={!isEditable(entry)}
          onPress={discard.runAction}
        />
        {entry.state !== "queued" && (
          <Button
            label={t(`outbox.resend.${entry.state}`)}
            isBusy={resend.isPending}
            onPress={resend.runAction}
          />
        )}
      </View>
    </View>
  );
}
