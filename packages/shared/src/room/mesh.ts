import type { Admission, RosterEntry, Signal, SignalEnvelope } from "../schemas/room";
import type { RtcPlatform } from "./localMedia";
import { createPeerLink, type PeerLink, type PeerLinkState } from "./peerLink";

const MAX_EARLY_SIGNALS = 200;

export type RemotePeer = RosterEntry & PeerLinkState;

const STATUSES_WORST_FIRST = ["failed", "reconnecting", "connecting", "weak", "good"] as const;

export function getWorstLinkStatus(peers: RemotePeer[]): RemotePeer["status"] | undefined {
  return STATUSES_WORST_FIRST.find((status) => peers.some((peer) => peer.status === status));
}

interface MeshOptions {
  platform: RtcPlatform;
  getAdmission: () => Admission;
  getLocalStream: () => MediaStream | null;
  sendSignal: (envelope: SignalEnvelope) => void;
  onPeersChange: (peers: RemotePeer[]) => void;
  onStall: () => void;
}

export interface Mesh {
  applyRoster(entries: RosterEntry[]): void;
  receiveSignal(envelope: SignalEnvelope): void;
  listLinks(): PeerLink[];
}

/** Keeps exactly one link to each other connection in the roster. */
export function createMesh(options: MeshOptions): Mesh {
  const links = new Map<string, PeerLink>();
  let remoteEntries: RosterEntry[] = [];
  /** Signals that overtook the roster that announces their sender. */
  let earlySignals: SignalEnvelope[] = [];

  function publishPeers(): void {
    options.onPeersChange(
      remoteEntries.flatMap((entry) => {
        const link = links.get(entry.connectionId);
        return link ? { ...entry, ...link.getState() } : [];
      }),
    );
  }

  function receiveSignal(envelope: SignalEnvelope): void {
    const link = links.get(envelope.connectionId);
    if (link) link.receiveSignal(envelope.signal);
    else earlySignals = [...earlySignals, envelope].slice(-MAX_EARLY_SIGNALS);
  }

  function openLink(connectionId: string, localStream: MediaStream): PeerLink {
    return createPeerLink({
      platform: options.platform,
      isOfferer: options.getAdmission().connectionId < connectionId,
      localStream,
      getIceServers: () => options.getAdmission().iceServers,
      sendSignal: (signal: Signal) => options.sendSignal({ connectionId, signal }),
      onChange: publishPeers,
      onStall: options.onStall,
    });
  }

  return {
    receiveSignal,
    listLinks: () => [...links.values()],
    applyRoster(entries) {
      remoteEntries = entries.filter(
        (entry) => entry.connectionId !== options.getAdmission().connectionId,
      );
      const remoteIds = new Set(remoteEntries.map((entry) => entry.connectionId));
      for (const [connectionId, link] of links) {
        if (remoteIds.has(connectionId)) continue;
        link.close();
        links.delete(connectionId);
      }
      const localStream = options.getLocalStream();
      for (const connectionId of remoteIds) {
        if (localStream && !links.has(connectionId))
          links.set(connectionId, openLink(connectionId, localStream));
      }
      earlySignals.splice(0).forEach(receiveSignal);
      publishPeers();
    },
  };
}
