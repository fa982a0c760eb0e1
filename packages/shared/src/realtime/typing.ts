import { createStore, type StoreApi } from "zustand/vanilla";

import { SECOND_MS } from "../durations";
import type { TypingEvent } from "./events";

const REPORT_INTERVAL_MS = 2.5 * SECOND_MS;
const INDICATOR_TIMEOUT_MS = 4 * SECOND_MS;

export interface TypingTracker {
  store: StoreApi<{ typists: TypingEvent[] }>;
  addTypist: (event: TypingEvent) => void;
  removeTypists: (isMatch: (typist: TypingEvent) => boolean) => void;
  /** Throttles the local user's typing reports: returns true when the next one is due. */
  claimReport: () => boolean;
}

export function createTypingTracker(): TypingTracker {
  const store = createStore<{ typists: TypingEvent[] }>(() => ({ typists: [] }));
  let lastReportTime = 0;

  function removeTypists(isMatch: (typist: TypingEvent) => boolean): void {
    const { typists } = store.getState();
    if (typists.some(isMatch))
      store.setState({ typists: typists.filter((typist) => !isMatch(typist)) });
  }

  return {
    store,
    removeTypists,
    addTypist(event) {
      const otherTypists = store
        .getState()
        .typists.filter((typist) => typist.typistId !== event.typistId);
      store.setState({ typists: [...otherTypists, event] });
      setTimeout(() => removeTypists((typist) => typist === event), INDICATOR_TIMEOUT_MS);
    },
    claimReport() {
      if (Date.now() - lastReportTime < REPORT_INTERVAL_MS) return false;
      lastReportTime = Date.now();
      return true;
    },
  };
}
