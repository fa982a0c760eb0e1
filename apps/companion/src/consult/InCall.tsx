import { holdWakeLock } from "@longlead/shared/room/browserPlatform";
import { getWorstLinkStatus } from "@longlead/shared/room/mesh";
import type { Room } from "@longlead/shared/room/room";
import { mdiChatOutline, mdiPhoneHangupOutline } from "@mdi/js";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import { Composer } from "../chat/Composer";
import { MessageList } from "../chat/MessageList";
import { IconButton } from "../IconButton";
import type { Companion } from "../services/companion";
import { MediaControls } from "./MediaControls";
import { SelfView, Video } from "./Video";

const LINK_TEXTS = {
  waiting: "Waiting for your practice to join",
  connecting: "Connecting…",
  good: "Good connection",
  weak: "Weak connection",
  reconnecting: "Reconnecting…",
  failed: "The video is not connecting. Your practice may phone you instead.",
};

export function InCall({ companion, room }: { companion: Companion; room: Room }): ReactElement {
  const peers = useStore(room.store, (state) => state.peers);
  const [isChatOpen, setIsChatOpen] = useState(false);
  useEffect(() => holdWakeLock(window), []);

  return (
    <>
      <div className="stage">
        <h1 aria-live="polite">{LINK_TEXTS[getWorstLinkStatus(peers) ?? "waiting"]}</h1>
        <div className="tiles">
          {peers.map(({ connectionId, stream, name, audioEnabled, videoEnabled }) => (
            <figure key={connectionId}>
              <Video stream={stream} aria-label={`Video of ${name}`} />
              <figcaption>
                {audioEnabled ? name : `${name} is muted`}
                {!videoEnabled && ", camera off"}
              </figcaption>
            </figure>
          ))}
          <SelfView media={room.media} />
        </div>
        <div className="controls">
          <MediaControls media={room.media} />
          <IconButton
            iconPath={mdiChatOutline}
            label="Chat"
            aria-pressed={isChatOpen}
            onClick={() => setIsChatOpen(!isChatOpen)}
          />
          <IconButton
            iconPath={mdiPhoneHangupOutline}
            label="Leave"
            className="leave"
            onClick={room.leaveRoom}
          />
        </div>
      </div>
      {isChatOpen && (
        <>
          <MessageList companion={companion} />
          <Composer companion={companion} />
        </>
      )}
    </>
  );
}
