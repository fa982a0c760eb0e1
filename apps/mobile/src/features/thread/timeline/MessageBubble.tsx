import { formatDayAndTime, formatTime } from "@longlead/shared/format/time";
import type { Message } from "@longlead/shared/schemas/messages";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { MediaView } from "@/features/media/MediaView";
import { t } from "@/i18n";
import { useMembership } from "@/services/workspace/hooks";

import { describeShownIdentity } from "../routeLabels";
import { Bubble } from "./Bubble";
import { DeliveryStatus } from "./DeliveryStatus";

function renderMedia(message: Message): ReactElement | null {
  if (message.mediaUrl) return <MediaView source={message} />;
  if (!message.mediaDownload) return null;
  return (
    <View className="flex-row p-2.5">
      <Tag
        icon="paperclip"
        tone={message.mediaDownload === "failed" ? "danger" : "neutral"}
        label={t(`media.download.${message.mediaDownload}`)}
      />
    </View>
  );
}

function describeTime({ createdAt, providerSentAt }: Message, timezone: string): string {
  if (!providerSentAt) return formatTime(createdAt, timezone);
  return t("thread.sentEarlier", { time: formatDayAndTime(providerSentAt, timezone, Date.now()) });
}

export const MessageBubble = memo(function MessageBubble({
  message,
}: {
  message: Message;
}): ReactElement {
  const { member, practice } = useMembership();
  const isOutgoing = message.senderType === "member";
  const media = renderMedia(message);
  const details = [
    isOutgoing && (message.senderName ?? t("thread.automatic")),
    message.sentAs && describeShownIdentity(message.sentAs, message.senderId === member.id),
    describeTime(message, practice.timezone),
  ];

  return (
    <Bubble
      isOutgoing={isOutgoing}
      channel={message.channel}
      body={message.body ?? (media ? null : t("thread.emptyMessage"))}
      media={media}
    >
      <Text variant="meta" className="shrink">
        {details.filter(Boolean).join(", ")}
      </Text>
      {isOutgoing && <DeliveryStatus key={message.id} message={message} />}
    </Bubble>
  );
});
