import { createStore, type StoreApi } from "zustand/vanilla";

type FacingMode = "user" | "environment";
export type TrackKind = "audio" | "video";

/** `denied`: permission refused. `missing`: no such device, or it could not be started. */
export type CaptureResult = MediaStreamTrack | "denied" | "missing";
type DeviceStatus = "starting" | "ready" | "denied" | "missing";

/** The WebRTC implementation of a browser or a device. */
export interface RtcPlatform {
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection;
  createStream(tracks: MediaStreamTrack[]): MediaStream;
  captureTrack(kind: TrackKind): Promise<CaptureResult>;
  /** Returns the same track or a replacement, which the caller then owns. */
  switchCamera(track: MediaStreamTrack, facingMode: FacingMode): Promise<CaptureResult>;
  releaseTrack(track: MediaStreamTrack): void;
  /** Reports the input level from 0 to 1 until the returned function is called. */
  watchMicrophoneLevel(stream: MediaStream, onLevel: (level: number) => void): () => void;
}

export const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 24 };

export interface LocalMediaState {
  microphone: DeviceStatus;
  camera: DeviceStatus;
  stream: MediaStream | null;
  audioEnabled: boolean;
  videoEnabled: boolean;
  facingMode: FacingMode;
}

export interface LocalMedia {
  store: StoreApi<LocalMediaState>;
  /** Captures whichever device is not yet running; call again after permissions change. */
  startCapture(): Promise<void>;
  toggleAudio(): void;
  toggleVideo(): void;
  flipCamera(): Promise<void>;
  /** Also releases a track whose capture is still in progress. */
  stopCapture(): void;
}

export function createLocalMedia(platform: RtcPlatform): LocalMedia {
  const store = createStore<LocalMediaState>(() => ({
    microphone: "starting",
    camera: "starting",
    stream: null,
    audioEnabled: true,
    videoEnabled: true,
    facingMode: "user",
  }));
  const tracks = new Map<TrackKind, MediaStreamTrack>();
  let isStopped = false;
  let isCapturing = false;

  function applyEnabledFlags(): void {
    const { audioEnabled, videoEnabled } = store.getState();
    tracks.forEach(
      (track, kind) => (track.enabled = kind === "audio" ? audioEnabled : videoEnabled),
    );
  }

  function adoptResult(kind: TrackKind, result: CaptureResult): void {
    const isTrack = typeof result !== "string";
    if (isStopped) {
      if (isTrack) platform.releaseTrack(result);
      return;
    }
    if (isTrack) tracks.set(kind, result);
    else tracks.delete(kind);
    applyEnabledFlags();

    const status = isTrack ? "ready" : result;
    const stream = tracks.size > 0 ? platform.createStream([...tracks.values()]) : null;
    store.setState(kind === "audio" ? { stream, microphone: status } : { stream, camera: status });
  }

  async function runCapture(capture: () => Promise<void>): Promise<void> {
    if (isCapturing) return;
    isCapturing = true;
    try {
      await capture();
    } finally {
      isCapturing = false;
    }
  }

  return {
    store,
    startCapture() {
      isStopped = false;
      return runCapture(async () => {
        // A combined request would fail whole if either device were denied.
        for (const kind of ["audio", "video"] as const) {
          if (!isStopped && !tracks.has(kind)) adoptResult(kind, await platform.captureTrack(kind));
        }
      });
    },
    toggleAudio() {
      store.setState(({ audioEnabled }) => ({ audioEnabled: !audioEnabled }));
      applyEnabledFlags();
    },
    toggleVideo() {
      store.setState(({ videoEnabled }) => ({ videoEnabled: !videoEnabled }));
      applyEnabledFlags();
    },
    flipCamera: () =>
      runCapture(async () => {
        const track = tracks.get("video");
        if (!track) return;
        const facingMode = store.getState().facingMode === "user" ? "environment" : "user";
        adoptResult("video", await platform.switchCamera(track, facingMode));
        store.setState({ facingMode });
      }),
    stopCapture() {
      isStopped = true;
      tracks.forEach((track) => platform.releaseTrack(track));
      tracks.clear();
      store.setState({
        stream: null,
        microphone: "starting",
        camera: "starting",
        facingMode: "user",
      });
    },
  };
}

export function isSendingVideo(media: LocalMediaState): boolean {
  return media.camera === "ready" && media.videoEnabled;
}

/** A microphone is required; a camera is not. */
export function isReadyToJoin(media: LocalMediaState): boolean {
  return media.microphone === "ready" && media.camera !== "starting";
}
