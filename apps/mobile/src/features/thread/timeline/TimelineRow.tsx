import { formatDay } from "@longlead/shared/format/time";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { CallEntry } from "@/features/calls/CallEntry";
import { SessionCard } from "@/features/consults/SessionCard";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { t } from "@/i18n";

import type { TimelineItem } from "./buildTimeline";
import { MessageBubble } from "./MessageBubble";
import { UnsentBubble } from "./UnsentBubble";

function DaySeparator({ dayStart }: { dayStart: string }): ReactElement {
  const { now, timezone, zoneSuffix } = useTimeFormat();
  return (
    <View className="items-center pt-2">
      <Tag label={formatDay(dayStart, timezone, now) + zoneSuffix} />
    </View>
  );
}

function UnreadMark(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-px flex-1 bg-accent" />
      <Text variant="pill" color="accentInk">
        {t("thread.unreadMark")}
      </Text>
      <View className="h-px flex-1 bg-accent" />
    </View>
  );
}

function renderContent(item: TimelineItem): ReactElement {
  switch (item.type) {
    case "day":
      return <DaySeparator dayStart={item.id} />;
    case "unread":
      return <UnreadMark />;
    case "message":
      return <MessageBubble message={item.record} />;
    case "unsent":
      return <UnsentBubble key={item.id} entry={item.entry} />;
    case "call":
      return <CallEntry call={item.record} />;
    case "session":
      return (
        <View className="w-full max-w-[520px] self-center">
          <SessionCard
            session={item.record}
            title={t("video.consultFor", { pet: item.record.petName })}
          />
        </View>
      );
  }
}

export function renderTimelineItem({ item }: { item: TimelineItem }): ReactElement {
  return <View className="px-4 pb-2">{renderContent(item)}</View>;
}
