import { SECOND_MS } from "../durations";

const STALL_TIMEOUT_MS = 1.5 * SECOND_MS;
/** An address change also kills the socket. Probing early has it reconnected for the restart. */
const PROBE_TIMEOUT_MS = 500;
const RESTART_INTERVAL_MS = 3 * SECOND_MS;
const FIRST_CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const FAILURE_TIMEOUT_MS = 20 * SECOND_MS;
/** Each timeout grows by this many round trips, so that a slow mobile link is not restarted. */
const ROUND_TRIP_ALLOWANCE = 4;
const WEAK_ROUND_TRIP_MS = 500;
const WEAK_LOSS_FRACTION = 0.08;
const WEAK_HOLD_MS = 5 * SECOND_MS;

export type LinkStatus = "connecting" | "good" | "weak" | "reconnecting" | "failed";

export interface LinkSample {
  packetsReceived: number;
  roundTripMs: number;
  /** The fraction of outgoing packets that the peer reports as lost. */
  lossFraction: number;
}

export interface WatchdogDecision {
  status: LinkStatus;
  action: "probe_socket" | "restart_ice" | "request_key_frame" | null;
}

interface StatsEntry {
  type: string;
  packetsReceived?: number;
  roundTripTime?: number;
  fractionLost?: number;
}

export function summarizeStats(report: RTCStatsReport): LinkSample {
  const sample = { packetsReceived: 0, roundTripMs: 0, lossFraction: 0 };
  report.forEach((entry: StatsEntry) => {
    if (entry.type === "inbound-rtp") sample.packetsReceived += entry.packetsReceived ?? 0;
    if (entry.type === "remote-inbound-rtp") {
      sample.roundTripMs = Math.max(sample.roundTripMs, (entry.roundTripTime ?? 0) * SECOND_MS);
      sample.lossFraction = Math.max(sample.lossFraction, entry.fractionLost ?? 0);
    }
  });
  return sample;
}

/**
 * Decides from packet counters when to restart ICE. WebRTC itself takes more than 15 seconds to
 * report a dead path as `failed`.
 */
export function createWatchdog(
  startTime: number,
): (sample: LinkSample, now: number) => WatchdogDecision {
  let packetCount = 0;
  let lastPacketTime = startTime;
  let lastRestartTime = -Infinity;
  let lastProbeTime = -Infinity;
  let lastWeakTime = -Infinity;
  let isStalled = false;

  return function evaluateSample(sample, now) {
    const hasNewPackets = sample.packetsReceived > packetCount;
    if (hasNewPackets) lastPacketTime = now;
    packetCount = sample.packetsReceived;
    if (sample.roundTripMs > WEAK_ROUND_TRIP_MS || sample.lossFraction > WEAK_LOSS_FRACTION)
      lastWeakTime = now;

    const hasConnected = packetCount > 0;
    const allowanceMs = ROUND_TRIP_ALLOWANCE * Math.min(sample.roundTripMs, SECOND_MS);
    const silenceMs = now - lastPacketTime;
    const wasStalled = isStalled;
    isStalled =
      silenceMs >= (hasConnected ? STALL_TIMEOUT_MS : FIRST_CONNECT_TIMEOUT_MS) + allowanceMs;

    if (!isStalled) {
      const quality = now - lastWeakTime < WEAK_HOLD_MS ? "weak" : "good";
      if (!hasConnected) return { status: "connecting", action: null };
      if (wasStalled) return { status: quality, action: "request_key_frame" };
      const isProbeDue =
        silenceMs >= PROBE_TIMEOUT_MS + allowanceMs && lastProbeTime < lastPacketTime;
      if (isProbeDue) lastProbeTime = now;
      return { status: quality, action: isProbeDue ? "probe_socket" : null };
    }

    // Without this backoff, a slow device would abandon every first negotiation before its end.
    const backoffMs = Math.min(silenceMs / 2, FAILURE_TIMEOUT_MS);
    const restartIntervalMs = (hasConnected ? RESTART_INTERVAL_MS : backoffMs) + allowanceMs;
    const isRestartDue = now - lastRestartTime >= restartIntervalMs;
    if (isRestartDue) lastRestartTime = now;
    const pendingStatus = hasConnected ? "reconnecting" : "connecting";
    return {
      status: silenceMs >= FAILURE_TIMEOUT_MS ? "failed" : pendingStatus,
      action: isRestartDue ? "restart_ice" : null,
    };
  };
}
