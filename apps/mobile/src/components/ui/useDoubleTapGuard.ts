import { useId } from "react";
import type { GestureResponderEvent, NativeTouchEvent } from "react-native";

import { isDoubleTap } from "@/platform/doubleTap";

type PressHandler = (event: GestureResponderEvent) => void;

let lastPress: { controlKey: string; touch: NativeTouchEvent } | undefined;

function acceptPress(controlKey: string, touch: NativeTouchEvent): boolean {
  const previous = lastPress;
  lastPress = { controlKey, touch };
  return !previous || previous.controlKey === controlKey || !isDoubleTap(previous.touch, touch);
}

/**
 * Drops the second tap of a double tap when the first one put another control under the finger, as
 * Call does with Hang up. A control whose `label` has changed counts as another control.
 */
export function useDoubleTapGuard(onPress?: PressHandler | null, label = ""): PressHandler {
  const controlKey = useId() + label;
  return (event) => {
    if (acceptPress(controlKey, event.nativeEvent)) onPress?.(event);
    else event.preventDefault();
  };
}
