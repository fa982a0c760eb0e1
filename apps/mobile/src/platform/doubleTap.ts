import type { NativeTouchEvent } from "react-native";

const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 24;

/** Compares the touches' own timestamps, because rendering a screen delays the second event. */
export function isDoubleTap(first: NativeTouchEvent, second: NativeTouchEvent): boolean {
  return (
    second.timestamp - first.timestamp < MAX_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < MAX_DISTANCE
  );
}
