import { hasErrorCode } from "@longlead/shared/api/errors";
import { SECOND_MS } from "@longlead/shared/durations";
import { isReadyToJoin, type LocalMediaState } from "@longlead/shared/room/localMedia";
import type { Room } from "@longlead/shared/room/room";
import { mdiClose } from "@mdi/js";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import { IconButton } from "../IconButton";
import { describeError } from "../services/errors";
import { MediaControls } from "./MediaControls";
import { SelfView } from "./Video";

/** Each attempt also tells staff that the client is still waiting. */
const WAITING_RETRY_MS = 3 * SECOND_MS;

function describeDeviceProblem({ microphone, camera }: LocalMediaState): string | null {
  if (microphone === "denied")
    return "Allow the microphone in your browser's settings for this site, then try again.";
  if (microphone === "missing") return "No microphone was found, or another app is using it.";
  if (camera === "denied")
    return "The camera is blocked in your browser's settings. You can join with audio only.";
  return camera === "missing" ? "No camera was found. You can join with audio only." : null;
}

export function Preview({ room, onClose }: { room: Room; onClose: () => void }): ReactElement {
  const mediaState = useStore(room.media.store);
  const [joinError, setJoinError] = useState<unknown>(null);
  const isWaiting = hasErrorCode(joinError, "relationship_required");
  const deviceProblem = describeDeviceProblem(mediaState);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => void room.joinRoom().catch(() => undefined), WAITING_RETRY_MS);
    return () => clearInterval(timer);
  }, [isWaiting, room]);

  return (
    <div className="stage preview">
      <h1 aria-live="polite">
        {isWaiting
          ? "Your practice knows you are here. Please wait."
          : "Check your camera and sound"}
      </h1>
      <div className="tiles">
        <SelfView media={room.media} />
      </div>
      {deviceProblem && (
        <div className="notice row">
          <p>{deviceProblem}</p>
          <button onClick={() => void room.media.startCapture()}>Try again</button>
        </div>
      )}
      {joinError !== null && !isWaiting && (
        <p role="alert" className="notice danger">
          {describeError(joinError)}
        </p>
      )}
      <div className="controls">
        <MediaControls media={room.media} />
        <IconButton iconPath={mdiClose} label="Back to the chat" onClick={onClose} />
      </div>
      <button
        disabled={isWaiting || !isReadyToJoin(mediaState)}
        onClick={() => void room.joinRoom().catch(setJoinError)}
      >
        Join consult
      </button>
    </div>
  );
}
