import { type CaptureResult, type RtcPlatform, VIDEO_CONSTRAINTS } from "./localMedia";

const LEVEL_INTERVAL_MS = 100;

type BrowserGlobals = Pick<
  typeof globalThis,
  "navigator" | "RTCPeerConnection" | "MediaStream" | "AudioContext"
>;

/** Adapts the browser APIs that the console's web build and the companion pass in. */
export function createBrowserRtcPlatform(browser: BrowserGlobals): RtcPlatform {
  async function requestTrack(constraints: MediaStreamConstraints): Promise<CaptureResult> {
    try {
      const stream = await browser.navigator.mediaDevices.getUserMedia(constraints);
      return stream.getTracks()[0] ?? "missing";
    } catch (error) {
      return error instanceof Error && error.name === "NotAllowedError" ? "denied" : "missing";
    }
  }

  return {
    createPeerConnection: (configuration) => new browser.RTCPeerConnection(configuration),
    createStream: (tracks) => new browser.MediaStream(tracks),
    captureTrack: (kind) =>
      requestTrack(
        kind === "audio"
          ? { audio: true }
          : { video: { ...VIDEO_CONSTRAINTS, facingMode: "user" } },
      ),
    releaseTrack: (track) => track.stop(),

    async switchCamera(track, facingMode) {
      const settings = track.getSettings();
      const devices = await browser.navigator.mediaDevices.enumerateDevices();
      const otherCamera = devices.find(
        ({ kind, deviceId }) => kind === "videoinput" && deviceId !== settings.deviceId,
      );
      if (!otherCamera) return track;

      // Many phones cannot open two cameras at once. Desktop cameras report no facing mode.
      track.stop();
      const selector = settings.facingMode
        ? { facingMode }
        : { deviceId: { exact: otherCamera.deviceId } };
      return requestTrack({ video: { ...VIDEO_CONSTRAINTS, ...selector } });
    },

    watchMicrophoneLevel(stream, onLevel) {
      const audioContext = new browser.AudioContext();
      const analyser = audioContext.createAnalyser();
      analyser.fftSize = 8192;
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const samples = new Float32Array(analyser.fftSize);
      const timer = setInterval(() => {
        analyser.getFloatTimeDomainData(samples);
        onLevel(
          Math.min(
            1,
            samples.reduce((peak, sample) => Math.max(peak, sample), 0),
          ),
        );
      }, LEVEL_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        void audioContext.close();
      };
    },
  };
}

/** Keeps the screen awake until the returned function is called. */
export function holdWakeLock({
  navigator: { wakeLock },
  document: page,
}: Pick<typeof globalThis, "navigator" | "document">): () => void {
  let lockRequest: Promise<WakeLockSentinel | null> = Promise.resolve(null);

  // The browser drops the lock whenever the page is hidden, and may refuse it to save battery.
  function requestLock(): void {
    if (wakeLock && !page.hidden) lockRequest = wakeLock.request("screen").catch(() => null);
  }

  requestLock();
  page.addEventListener("visibilitychange", requestLock);
  return () => {
    page.removeEventListener("visibilitychange", requestLock);
    void lockRequest.then((lock) => lock?.release());
  };
}
