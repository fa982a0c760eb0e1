import type { Signal } from "../schemas/room";
import type { RtcPlatform } from "./localMedia";
import { createNegotiator } from "./negotiator";
import { createWatchdog, type LinkStatus, summarizeStats, type WatchdogDecision } from "./watchdog";

const SAMPLE_INTERVAL_MS = 250;
/** Both sides notice a stall at about the same time; this merges their restarts into one. */
const MIN_OFFER_INTERVAL_MS = 1000;
const VIDEO_BITRATE = 2_000_000;
/** Leaves a weak link to the audio. */
const WEAK_LINK_VIDEO_BITRATE = 120_000;

export interface PeerLinkState {
  status: LinkStatus;
  stream: MediaStream | null;
}

interface PeerLinkOptions {
  platform: RtcPlatform;
  isOfferer: boolean;
  localStream: MediaStream;
  getIceServers: () => RTCIceServer[];
  sendSignal: (signal: Signal) => void;
  onChange: () => void;
  onStall: () => void;
}

export interface PeerLink {
  getState(): PeerLinkState;
  receiveSignal(signal: Signal): void;
  replaceVideoTrack(track: MediaStreamTrack): void;
  /** Restarts a link whose signals may have been lost while the socket was down. */
  resumeSignalling(): void;
  close(): void;
}

/** The media connection to one other participant. */
export function createPeerLink(options: PeerLinkOptions): PeerLink {
  const { platform, isOfferer, localStream, sendSignal } = options;
  const buildConfiguration = (): RTCConfiguration => ({
    iceServers: options.getIceServers(),
    bundlePolicy: "max-bundle",
  });
  const connection = platform.createPeerConnection(buildConfiguration());
  const senders = new Map(
    localStream.getTracks().map((track) => [track.kind, connection.addTrack(track, localStream)]),
  );
  // An audio-only offerer still has to receive the other side's picture.
  if (isOfferer && !senders.has("video"))
    connection.addTransceiver("video", { direction: "recvonly" });

  const negotiator = createNegotiator(connection, sendSignal);
  const evaluateSample = createWatchdog(Date.now());
  let state: PeerLinkState = { status: "connecting", stream: null };
  let operationQueue = Promise.resolve();
  let lastOfferTime = 0;
  let isSampling = false;

  function updateState(changes: Partial<PeerLinkState>): void {
    state = { ...state, ...changes };
    options.onChange();
  }

  /** A failed operation leaves the link without packets, which the watchdog then repairs. */
  function enqueueOperation(operation: () => Promise<void>): void {
    operationQueue = operationQueue.then(operation).catch(() => undefined);
  }

  async function updateEncoding(kind: string, changes: RTCRtpEncodingParameters): Promise<void> {
    const sender = senders.get(kind);
    if (!sender) return;
    const parameters = sender.getParameters();
    parameters.encodings.forEach((encoding) => Object.assign(encoding, changes));
    await sender.setParameters(parameters);
  }

  /** After a socket reconnect even the latest offer may have been lost, so none is skipped. */
  function startNegotiation(isAfterReconnect = false): void {
    if (!isOfferer) {
      sendSignal({ type: "restart_request", isAfterReconnect });
    } else if (isAfterReconnect || Date.now() - lastOfferTime >= MIN_OFFER_INTERVAL_MS) {
      lastOfferTime = Date.now();
      enqueueOperation(() => negotiator.sendOffer());
    }
  }

  async function applyDecision({ status, action }: WatchdogDecision): Promise<void> {
    if (action === "request_key_frame") sendSignal({ type: "key_frame_request" });
    if (action === "probe_socket" || action === "restart_ice") options.onStall();
    if (action === "restart_ice") {
      connection.setConfiguration(buildConfiguration());
      startNegotiation();
    }
    if (status === state.status) return;
    updateState({ status });
    if (status === "good" || status === "weak") {
      await updateEncoding("video", {
        maxBitrate: status === "weak" ? WEAK_LINK_VIDEO_BITRATE : VIDEO_BITRATE,
      });
      await updateEncoding("audio", { priority: "high", networkPriority: "high" });
    }
  }

  /** Runs outside the operation queue, where slow samples would delay the negotiation. */
  async function sampleLink(): Promise<void> {
    if (isSampling) return;
    isSampling = true;
    const report = await connection.getStats().catch(() => null);
    isSampling = false;
    if (!report) return;
    const decision = evaluateSample(summarizeStats(report), Date.now());
    enqueueOperation(() => applyDecision(decision));
  }

  connection.ontrack = ({ streams }) => updateState({ stream: streams[0] ?? null });
  const sampleTimer = setInterval(() => void sampleLink(), SAMPLE_INTERVAL_MS);
  if (isOfferer) startNegotiation();

  return {
    getState: () => state,
    receiveSignal(signal) {
      enqueueOperation(async () => {
        if (signal.type === "key_frame_request") {
          // Reactivating an encoding produces a key frame on every WebRTC implementation.
          await updateEncoding("video", { active: false });
          await updateEncoding("video", { active: true });
          return;
        }
        // An ICE restart allocates a new relay, which needs unexpired TURN credentials.
        if (signal.type === "restart_request" || signal.type === "offer")
          connection.setConfiguration(buildConfiguration());
        if (signal.type !== "restart_request") await negotiator.applySignal(signal);
        else if (isOfferer) startNegotiation(signal.isAfterReconnect);
      });
    },
    replaceVideoTrack(track) {
      enqueueOperation(async () => senders.get("video")?.replaceTrack(track));
    },
    resumeSignalling() {
      if (state.status !== "good" && state.status !== "weak") startNegotiation(true);
    },
    close() {
      clearInterval(sampleTimer);
      connection.close();
    },
  };
}
