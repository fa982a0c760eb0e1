import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { type Tone, TONE_COLORS, useColors } from "@/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface NoticeProps extends PropsWithChildren {
  title?: string;
  text: string;
  tone?: Tone;
  icon?: IconName;
  maxLines?: number;
}

/** `children` are the notice's actions. */
export function Notice({
  title,
  text,
  tone = "caution",
  icon = "alert-circle-outline",
  maxLines,
  children,
}: NoticeProps): ReactElement {
  const { tint, ink } = TONE_COLORS[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-field px-3 py-2.5"
      style={{ backgroundColor: useColors()[tint] }}
    >
      <View className="shrink grow basis-52 flex-row items-center gap-2.5">
        <Icon name={icon} size={20} color={ink} />
        <Text variant="meta" color={ink} numberOfLines={maxLines} className="flex-1">
          {title && <Text variant="label" color={ink}>{`${title} `}</Text>}
          {text}
        </Text>
      </View>
      {children ? (
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-5 gap-y-2">
          {children}
        </View>
      ) : null}
    </View>
  );
}
