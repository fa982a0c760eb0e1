import type { NativeTouchEvent } from "react-native";

/** A browser counts the clicks itself. A press by keyboard comes without a mouse event. */
export function isDoubleTap(_first: NativeTouchEvent, second: NativeTouchEvent): boolean {
  return second instanceof MouseEvent && second.detail > 1;
}
