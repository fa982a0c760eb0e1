import { companionApi } from "@longlead/shared/api/companion";
import { createBrowserRtcPlatform } from "@longlead/shared/room/browserPlatform";
import { createRoom } from "@longlead/shared/room/room";
import { isSessionOpen } from "@longlead/shared/rules/sessionState";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Companion } from "../services/companion";
import { InCall } from "./InCall";
import { Preview } from "./Preview";

interface ConsultProps {
  companion: Companion;
  sessionId: string;
  onClose: () => void;
}

function ClosedNotice({ text, onClose }: { text: string; onClose: () => void }): ReactElement {
  return (
    <div className="welcome">
      <h1>{text}</h1>
      <button onClick={onClose}>Back to the chat</button>
    </div>
  );
}

function ConsultRoom({ companion, sessionId, onClose }: ConsultProps): ReactElement {
  const { api, connection } = companion;
  const [room] = useState(() =>
    createRoom({
      sessionId,
      connection,
      platform: createBrowserRtcPlatform(window),
      requestAdmission: () => api.sendRequest(companionApi.joinSession, { id: sessionId }),
    }),
  );
  const { phase, closeError } = useStore(room.store);

  useEffect(() => {
    void room.media.startCapture();
    return () => {
      room.leaveRoom();
      // This ends a wait outside the room, and has no effect otherwise.
      connection.emitEvent("room:leave", { sessionId, connectionId: null });
    };
  }, [room, connection, sessionId]);

  if (phase === "closed")
    return <ClosedNotice text={closeError?.message ?? "You left the consult."} onClose={onClose} />;
  return phase === "joined" ? (
    <InCall companion={companion} room={room} />
  ) : (
    <Preview room={room} onClose={onClose} />
  );
}

/** Unmounting the room when the session closes is what stops the camera. */
export function ConsultScreen(props: ConsultProps): ReactElement {
  const session = useStore(
    props.companion.history.store,
    ({ sessions }) => sessions[props.sessionId],
  );
  if (session && isSessionOpen(session)) return <ConsultRoom {...props} />;
  return (
    <ClosedNotice
      text={
        session?.status === "cancelled"
          ? "Your practice cancelled this consult."
          : "This consult is over."
      }
      onClose={props.onClose}
    />
  );
}
