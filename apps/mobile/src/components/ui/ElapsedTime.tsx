import { SECOND_MS } from "@longlead/shared/durations";
import { formatTimer } from "@longlead/shared/format/time";

import { useNow } from "./useNow";

export function useElapsedTime(since: string): string {
  return formatTimer((useNow(SECOND_MS) - Date.parse(since)) / SECOND_MS);
}

/** Ticks without re-rendering its parent. It must be placed inside a `Text`. */
export function ElapsedTime({ since }: { since: string }): string {
  return useElapsedTime(since);
}
