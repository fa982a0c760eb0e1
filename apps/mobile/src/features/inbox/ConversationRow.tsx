import { formatClientName } from "@longlead/shared/format/names";
import { formatRecency, formatTimer } from "@longlead/shared/format/time";
import type { Conversation, Preview } from "@longlead/shared/schemas/conversations";
import type { Membership } from "@longlead/shared/schemas/practices";
import type { Href } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Avatar } from "@/components/ui/Avatar";
import { CardButton } from "@/components/ui/Card";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { describeClient } from "@/features/clients/describeClient";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { useTypingLabel } from "@/features/thread/queries";
import { t } from "@/i18n";
import { useMembership, useRecord, useWorkspace } from "@/services/workspace/hooks";

function describeContent({ kind, text, durationSec }: Preview): string {
  if (kind === "text") return text?.replace(/\s+/g, " ") ?? t("thread.emptyMessage");
  return [t(`inbox.preview.${kind}`), durationSec ? formatTimer(durationSec) : text]
    .filter(Boolean)
    .join(", ");
}

function describePreview(preview: Preview | null, { member, colleagues }: Membership): string {
  if (!preview) return "";
  const authorName =
    preview.memberId === member.id
      ? t("common.you")
      : colleagues.find(({ id }) => id === preview.memberId)?.displayName;
  return authorName ? `${authorName}: ${describeContent(preview)}` : describeContent(preview);
}

interface ConversationRowProps {
  conversation: Conversation;
  isSelected: boolean;
  onOpen: (href: Href) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  isSelected,
  onOpen,
}: ConversationRowProps): ReactElement {
  const { id, clientId, unreadCount, needsReply, lastMessageAt } = conversation;
  const membership = useMembership();
  const { outbox } = useWorkspace();
  const { now, timezone } = useTimeFormat();
  const [client] = useRecord("clients", clientId);
  const typingLabel = useTypingLabel(id);
  const hasStuckEntry = useStore(outbox.store, ({ entries }) =>
    entries.some((entry) => entry.conversationId === id && entry.state !== "queued"),
  );
  const hasFailure = conversation.hasFailedMessage || hasStuckEntry;
  const summary = client && describeClient(client, membership.practice.country);

  return (
    <CardButton isSelected={isSelected} onPress={() => onOpen(`/inbox/${id}`)}>
      <Avatar icon={summary?.icon ?? "account-outline"} tone={summary?.tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="row" numberOfLines={1} className="shrink">
            {client ? formatClientName(client) : t("clients.fallbackName")}
          </Text>
          <Text variant="meta" numberOfLines={1} className="flex-1">
            {summary?.detail}
          </Text>
          <Text variant="meta" className="shrink-0">
            {lastMessageAt && formatRecency(lastMessageAt, timezone, now)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant={unreadCount > 0 ? "label" : "meta"}
            color={unreadCount > 0 ? "ink" : "quiet"}
            numberOfLines={1}
            className="flex-1"
          >
            {typingLabel ?? describePreview(conversation.preview, membership)}
          </Text>
          {unreadCount > 0 && (
            <View
              role="img"
              aria-label={t("inbox.unreadCount", { total: unreadCount })}
              className="min-w-[22px] items-center rounded-full bg-accent px-1.5 py-[3px]"
            >
              <Text variant="pill" color="onPrimary">
                {unreadCount}
              </Text>
            </View>
          )}
        </View>
        {(needsReply || hasFailure) && (
          <View className="flex-row flex-wrap gap-1.5 pt-0.5">
            {needsReply && <Tag tone="caution" label={t("inbox.filters.needs_reply")} />}
            {hasFailure && (
              <Tag tone="danger" icon="alert-circle-outline" label={t("inbox.failedMessage")} />
            )}
          </View>
        )}
      </View>
    </CardButton>
  );
});
