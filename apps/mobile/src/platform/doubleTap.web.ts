import type { NativeTouchEvent } from "react-native";

/** A browser counts the clicks itself, with the user's double-click speed. */
export function isDoubleTap(_first: NativeTouchEvent, second: NativeTouchEvent): boolean {
  return "detail" in second && second.detail === 2;
}
