import { formatPhoneNumber } from "@longlead/shared/format/phone";
import { useEffect, useState } from "react";

import type { ControlState } from "../control/types";

const POLL_INTERVAL_MS = 500;

export function sendCommand(path: string, body: object = {}): void {
  void fetch(`/dev-page/api/${path}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
}

/** Null until the first answer, and whenever `npm run dev` is not running. */
export function useControlState(): ControlState | null {
  const [state, setState] = useState<ControlState | null>(null);
  useEffect(() => {
    function fetchState(): void {
      fetch("/dev-page/api/state")
        .then((response) => response.json() as Promise<ControlState>)
        .then(setState, () => setState(null));
    }
    fetchState();
    const timer = setInterval(fetchState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return state;
}

export function formatNumber(e164: string): string {
  return formatPhoneNumber(e164, "US");
}
