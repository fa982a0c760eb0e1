import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { useLayout } from "@/components/layout/useLayout";
import type { Tone } from "@/theme/theme";

import { Avatar } from "./Avatar";
import type { IconName } from "./Icon";
import { Text } from "./Text";

interface SummaryProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  /** Follows the text on a tablet, and sits below it on a phone. */
  badge?: ReactElement;
}

/** The avatar, title and detail line that most rows and cards start with. */
export function Summary({
  icon,
  tone,
  title,
  detail,
  badge,
  children,
}: SummaryProps): ReactElement {
  const { hasRail } = useLayout();
  return (
    <View className="max-w-full shrink grow flex-row items-center gap-2.5">
      <Avatar icon={icon} tone={tone} />
      <View className="shrink grow">
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {children}
        {badge && !hasRail && <View className="flex-row pt-1">{badge}</View>}
      </View>
      {badge && hasRail && <View>{badge}</View>}
    </View>
  );
}
