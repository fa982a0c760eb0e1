import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ColorName } from "@longlead/shared/theme/tokens";
import type { ReactElement } from "react";

import { useColors } from "@/theme/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = "quiet" }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
