import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { useDoubleTapGuard } from "./useDoubleTapGuard";

/** The base of every custom control. It dims while pressed. */
export function Touchable({ onPress, className = "", ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={useDoubleTapGuard(onPress, props["aria-label"])}
      className={`active:opacity-70 ${className}`}
    />
  );
}
