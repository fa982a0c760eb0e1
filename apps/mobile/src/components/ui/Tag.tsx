import type { ReactElement } from "react";
import { View } from "react-native";

import { type Tone, TONE_COLORS, useColors } from "@/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: TagProps): ReactElement {
  const { tint, ink } = TONE_COLORS[tone];
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1 rounded-field px-2.5 py-[3px]"
      style={{ backgroundColor: useColors()[tint] }}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="pill" color={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** The negative margin gives a 44-point target without making the row taller. */
export function TagButton({
  onPress,
  accessibleName,
  ...tag
}: TagProps & { onPress: () => void; accessibleName?: string }): ReactElement {
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      className="-my-[11px] max-w-full shrink py-[11px]"
    >
      <Tag {...tag} />
    </Touchable>
  );
}
