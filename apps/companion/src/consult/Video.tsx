import { isSendingVideo, type LocalMedia } from "@longlead/shared/room/localMedia";
import { type ComponentProps, type ReactElement, useEffect, useRef } from "react";
import { useStore } from "zustand";

export function Video({
  stream,
  ...props
}: ComponentProps<"video"> & { stream: MediaStream | null }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);
  return <video ref={videoRef} autoPlay playsInline {...props} />;
}

export function SelfView({ media }: { media: LocalMedia }): ReactElement {
  const state = useStore(media.store);
  return (
    <Video
      muted
      aria-label="Your picture"
      stream={isSendingVideo(state) ? state.stream : null}
      className={state.facingMode === "user" ? "self mirrored" : "self"}
    />
  );
}
