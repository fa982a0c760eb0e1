import type { ReactElement } from "react";
import { View } from "react-native";

import { type Tone, TONE_COLORS, useColors } from "@/theme/theme";

import { Icon, type IconName } from "./Icon";

export function Avatar({ icon, tone = "accent" }: { icon: IconName; tone?: Tone }): ReactElement {
  const { tint, ink } = TONE_COLORS[tone];
  return (
    <View
      className="h-[46px] w-[46px] items-center justify-center rounded-field"
      style={{ backgroundColor: useColors()[tint] }}
    >
      <Icon name={icon} size={24} color={ink} />
    </View>
  );
}
