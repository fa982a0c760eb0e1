import { type ReactElement, useEffect, useRef } from "react";

import type { VideoSurfaceProps } from "./types";

export function VideoSurface({
  stream,
  isLocal,
  isMirrored,
  label,
}: VideoSurfaceProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-label={label}
      autoPlay
      playsInline
      muted={isLocal}
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        objectFit: isLocal ? "cover" : "contain",
        transform: isMirrored ? "scaleX(-1)" : "none",
      }}
    />
  );
}
