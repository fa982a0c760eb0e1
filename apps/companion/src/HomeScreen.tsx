import type { CompanionLink } from "@longlead/shared/schemas/companion";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import { Composer } from "./chat/Composer";
import { MessageList } from "./chat/MessageList";
import { ConsultCards } from "./consult/ConsultCards";
import { ConsultScreen } from "./consult/ConsultScreen";
import { createCompanion } from "./services/companion";

export function HomeScreen({
  link,
  onAccessLost,
}: {
  link: CompanionLink;
  onAccessLost: () => void;
}): ReactElement {
  const [companion] = useState(() => createCompanion(link, onAccessLost));
  const [consultId, setConsultId] = useState<string | null>(null);
  const isOffline = useStore(companion.connection.store, ({ status }) => status === "offline");
  useEffect(() => companion.open(), [companion]);

  return (
    <main className="frame">
      {consultId ? (
        <ConsultScreen
          companion={companion}
          sessionId={consultId}
          onClose={() => setConsultId(null)}
        />
      ) : (
        <>
          <header>
            <h1>{link.practiceName}</h1>
            <p className="meta">In an emergency, phone your practice or an emergency vet.</p>
          </header>
          {isOffline && (
            <p role="status" className="notice">
              <strong>Offline.</strong> Your messages will send when you reconnect.
            </p>
          )}
          <ConsultCards companion={companion} isOffline={isOffline} onJoin={setConsultId} />
          <MessageList companion={companion} />
          <Composer companion={companion} />
        </>
      )}
    </main>
  );
}
