import { SECOND_MS } from "@longlead/shared/durations";
import { compareStrings } from "@longlead/shared/realtime/records";
import { getTimingBlocker, isSessionOpen } from "@longlead/shared/rules/sessionState";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import { formatMoment } from "../formatMoment";
import type { Companion } from "../services/companion";

const MAX_CARDS = 3;

export function ConsultCards({
  companion,
  isOffline,
  onJoin,
}: {
  companion: Companion;
  isOffline: boolean;
  onJoin: (sessionId: string) => void;
}): ReactElement[] {
  const sessions = useStore(companion.history.store, (state) => state.sessions);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 10 * SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return Object.values(sessions)
    .filter(isSessionOpen)
    .sort((first, second) => compareStrings(first.scheduledAt, second.scheduledAt))
    .slice(0, MAX_CARDS)
    .map((session) => {
      const isTooEarly = getTimingBlocker(session, now) === "session_not_open";
      return (
        <section key={session.id} className="card row">
          <div>
            <h2>Video consult for {session.petName}</h2>
            <p className="meta">
              {formatMoment(session.scheduledAt)}, with {session.hostName}
              {isTooEarly && ". Opens 10 minutes before."}
            </p>
          </div>
          <button disabled={isTooEarly || isOffline} onClick={() => onJoin(session.id)}>
            Join
          </button>
        </section>
      );
    });
}
