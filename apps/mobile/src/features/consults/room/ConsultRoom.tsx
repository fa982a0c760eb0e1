import { sessionsApi } from "@longlead/shared/api/sessions";
import { createRoom } from "@longlead/shared/room/room";
import { Redirect } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import { rtcPlatform } from "@/platform/rtc";
import { useWorkspace } from "@/services/workspace/hooks";
import { showToast } from "@/stores/feedback";

import type { ConsultProps } from "./consultProps";
import { InCall } from "./InCall";
import { Preview } from "./Preview";

export function ConsultRoom(props: ConsultProps): ReactElement {
  const sessionId = props.session.id;
  const { api, connection } = useWorkspace();
  const [room] = useState(() =>
    createRoom({
      sessionId,
      connection,
      platform: rtcPlatform,
      requestAdmission: () => api.sendRequest(sessionsApi.joinSession, { id: sessionId }),
    }),
  );
  const phase = useStore(room.store, (state) => state.phase);
  const closeError = useStore(room.store, (state) => state.closeError);

  useEffect(() => {
    void room.media.startCapture();
    return room.leaveRoom;
  }, [room]);

  useEffect(() => {
    // The summary itself shows that a session is over.
    if (closeError && closeError.code !== "session_closed") showToast(closeError.message);
  }, [closeError]);

  if (phase === "closed") return <Redirect href={`/video/${sessionId}`} />;
  return phase === "joined" ? (
    <InCall {...props} room={room} />
  ) : (
    <Preview {...props} room={room} />
  );
}
