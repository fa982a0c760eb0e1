import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { useDoubleTapGuard } from "./useDoubleTapGuard";

export interface TouchableProps extends PressableProps {
  /** Counts each of several quick taps, as a keypad does. */
  isRepeatable?: boolean;
}

/** The base of every custom control. It dims while pressed. */
export function Touchable({
  onPress,
  isRepeatable,
  className = "",
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={useDoubleTapGuard(onPress, isRepeatable)}
      className={`active:opacity-70 ${className}`}
    />
  );
}
