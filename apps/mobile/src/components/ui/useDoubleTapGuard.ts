import { useId } from "react";
import type { GestureResponderEvent, NativeTouchEvent } from "react-native";

import { isDoubleTap } from "@/platform/doubleTap";

type PressHandler = (event: GestureResponderEvent) => void;

let lastPress: { controlId: string; touch: NativeTouchEvent } | undefined;

function acceptPress(controlId: string, touch: NativeTouchEvent, isRepeatable: boolean): boolean {
  const previous = lastPress;
  lastPress = { controlId, touch };
  if (!previous || !isDoubleTap(previous.touch, touch)) return true;
  return isRepeatable && previous.controlId === controlId;
}

/**
 * Drops the second tap of a double tap, also when the first one has put another control under the
 * finger, as Call does with Hang up.
 */
export function useDoubleTapGuard(
  onPress: PressHandler | null | undefined,
  isRepeatable = false,
): PressHandler {
  const controlId = useId();
  return (event) => {
    if (acceptPress(controlId, event.nativeEvent, isRepeatable)) onPress?.(event);
    else event.preventDefault();
  };
}
