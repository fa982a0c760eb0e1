import { isSendingVideo, type LocalMedia } from "@longlead/shared/room/localMedia";
import {
  mdiCameraFlipOutline,
  mdiMicrophoneOff,
  mdiMicrophoneOutline,
  mdiVideoOffOutline,
  mdiVideoOutline,
} from "@mdi/js";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { IconButton } from "../IconButton";

export function MediaControls({ media }: { media: LocalMedia }): ReactElement {
  const state = useStore(media.store);
  const hasPicture = isSendingVideo(state);
  return (
    <>
      <IconButton
        iconPath={state.audioEnabled ? mdiMicrophoneOutline : mdiMicrophoneOff}
        label={state.audioEnabled ? "Mute" : "Unmute"}
        onClick={media.toggleAudio}
      />
      <IconButton
        iconPath={hasPicture ? mdiVideoOutline : mdiVideoOffOutline}
        label={hasPicture ? "Turn camera off" : "Turn camera on"}
        disabled={state.camera !== "ready"}
        onClick={media.toggleVideo}
      />
      <IconButton
        iconPath={mdiCameraFlipOutline}
        label="Flip"
        disabled={!hasPicture}
        onClick={() => void media.flipCamera()}
      />
    </>
  );
}
