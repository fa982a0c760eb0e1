import { createStore, type StoreApi } from "zustand/vanilla";

import { createError, isRefusal, type RequestError } from "../api/errors";
import { SECOND_MS } from "../durations";
import type { Connection } from "../realtime/connection";
import type { CommonProtocol } from "../realtime/events";
import { isSessionOpen } from "../rules/sessionState";
import type { Admission, Roster } from "../schemas/room";
import { createLocalMedia, isSendingVideo, type LocalMedia, type RtcPlatform } from "./localMedia";
import { createMesh, type RemotePeer } from "./mesh";

const PRESENCE_INTERVAL_MS = 5 * SECOND_MS;

interface RoomState {
  phase: "preview" | "joining" | "joined" | "closed";
  peers: RemotePeer[];
  /** Why the server closed the room; null when the user left. */
  closeError: RequestError | null;
}

export interface Room {
  store: StoreApi<RoomState>;
  media: LocalMedia;
  /** Rejects with a `RequestError` and returns to the preview if admission is refused. */
  joinRoom(): Promise<void>;
  /** Stops every track. Safe to call in any phase. */
  leaveRoom(): void;
}

interface RoomOptions {
  sessionId: string;
  platform: RtcPlatform;
  connection: Omit<Connection<CommonProtocol>, "open" | "close">;
  requestAdmission: () => Promise<Admission>;
}

/** The video room engine that the console and the companion share. */
export function createRoom({
  sessionId,
  platform,
  connection,
  requestAdmission,
}: RoomOptions): Room {
  const store = createStore<RoomState>(() => ({ phase: "preview", peers: [], closeError: null }));
  const media = createLocalMedia(platform);
  const cleanupCallbacks: (() => void)[] = [];

  function closeRoom(closeError: RequestError | null): void {
    cleanupCallbacks.splice(0).forEach((runCleanup) => runCleanup());
    media.stopCapture();
    const { phase } = store.getState();
    if (phase === "joining" || phase === "joined") store.setState({ phase: "closed", closeError });
  }

  function enterRoom(initialAdmission: Admission): void {
    let admission = initialAdmission;
    let rosterVersion = 0;
    const mesh = createMesh({
      platform,
      getAdmission: () => admission,
      getLocalStream: () => media.store.getState().stream,
      sendSignal: (envelope) => connection.emitEvent("room:signal", envelope),
      onPeersChange: (peers) => store.setState({ peers }),
      onStall: () => connection.probeServer(),
    });

    function applyRoster(roster: Roster): void {
      const isCurrent = roster.sessionId === sessionId && roster.version > rosterVersion;
      if (!isCurrent || store.getState().phase === "closed") return;
      rosterVersion = roster.version;
      if (isSessionOpen(roster)) mesh.applyRoster(roster.entries);
      else closeRoom(createError("session_closed"));
    }

    /** Each answer renews the token and TURN credentials. Media keeps flowing if none arrives. */
    async function sendPresence(): Promise<void> {
      const mediaState = media.store.getState();
      try {
        const result = await connection.sendRequest("room:presence", {
          token: admission.token,
          roomName: admission.roomName,
          audioEnabled: mediaState.audioEnabled,
          videoEnabled: isSendingVideo(mediaState),
        });
        admission = result.admission;
        applyRoster(result.roster);
      } catch (error) {
        if (isRefusal(error)) closeRoom(error);
      }
    }

    const presenceTimer = setInterval(() => void sendPresence(), PRESENCE_INTERVAL_MS);
    cleanupCallbacks.push(
      connection.addListener("room:roster", applyRoster),
      connection.addListener("room:signal", (envelope) => mesh.receiveSignal(envelope)),
      connection.store.subscribe(({ status }) => {
        if (status !== "online") return;
        void sendPresence().then(() => mesh.listLinks().forEach((link) => link.resumeSignalling()));
      }),
      media.store.subscribe(({ stream }, previous) => {
        const videoTrack = stream?.getVideoTracks()[0];
        if (videoTrack && stream !== previous.stream)
          mesh.listLinks().forEach((link) => link.replaceVideoTrack(videoTrack));
        void sendPresence();
      }),
      () => clearInterval(presenceTimer),
      () => mesh.applyRoster([]),
      () => connection.emitEvent("room:leave", { sessionId, connectionId: admission.connectionId }),
    );
    void sendPresence();
    store.setState({ phase: "joined" });
  }

  return {
    store,
    media,
    leaveRoom: () => closeRoom(null),
    async joinRoom() {
      if (store.getState().phase !== "preview") return;
      store.setState({ phase: "joining" });
      const isStillJoining = (): boolean => store.getState().phase === "joining";
      try {
        const admission = await requestAdmission();
        if (isStillJoining()) enterRoom(admission);
        else
          connection.emitEvent("room:leave", { sessionId, connectionId: admission.connectionId });
      } catch (error) {
        if (isStillJoining()) store.setState({ phase: "preview" });
        throw error;
      }
    },
  };
}
