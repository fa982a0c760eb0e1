import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type MediaStream as NativeMediaStream, RTCView } from "react-native-webrtc";

import type { VideoSurfaceProps } from "./types";

export function VideoSurface({
  stream,
  isLocal,
  isMirrored,
  label,
}: VideoSurfaceProps): ReactElement {
  return (
    <RTCView
      // The view looks up its track once, and a remote video track can arrive after the stream.
      key={stream.getVideoTracks()[0]?.id}
      accessible
      accessibilityLabel={label}
      streamURL={(stream as unknown as NativeMediaStream).toURL()}
      objectFit={isLocal ? "cover" : "contain"}
      mirror={isMirrored}
      zOrder={isLocal ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
