import type { Signal } from "../schemas/room";

type CandidateSignal = Extract<Signal, { type: "candidate" }>;

export interface Negotiator {
  sendOffer(): Promise<void>;
  applySignal(signal: Extract<Signal, { offerNumber: number }>): Promise<void>;
}

/**
 * Offer/answer with one fixed offerer. Offers are numbered, so lost, late and reordered signals
 * are harmless. Calls must not overlap.
 */
export function createNegotiator(
  connection: RTCPeerConnection,
  sendSignal: (signal: Signal) => void,
): Negotiator {
  let offerNumber = 0;
  let remoteOfferNumber = 0;
  let pendingCandidates: CandidateSignal[] = [];

  connection.onicecandidate = ({ candidate }) => {
    if (!candidate?.candidate) return;
    sendSignal({
      type: "candidate",
      offerNumber,
      candidate: candidate.candidate,
      sdpMid: candidate.sdpMid,
      sdpMLineIndex: candidate.sdpMLineIndex,
    });
  };

  async function applyPendingCandidates(): Promise<void> {
    const applicable = pendingCandidates.filter(
      (signal) => signal.offerNumber === remoteOfferNumber,
    );
    pendingCandidates = pendingCandidates.filter(
      (signal) => signal.offerNumber > remoteOfferNumber,
    );
    // One unusable candidate must not discard the others.
    await Promise.allSettled(
      applicable.map(({ candidate, sdpMid, sdpMLineIndex }) =>
        connection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex }),
      ),
    );
  }

  /** The description is sent first, so that the peer applies it while this side does. */
  async function publishDescription(
    type: "offer" | "answer",
    description: RTCSessionDescriptionInit,
  ): Promise<void> {
    sendSignal({ type, offerNumber, sdp: description.sdp ?? "" });
    await connection.setLocalDescription(description);
  }

  return {
    async sendOffer() {
      const offer = await connection.createOffer({ iceRestart: offerNumber > 0 });
      offerNumber += 1;
      await publishDescription("offer", offer);
    },
    async applySignal(signal) {
      if (signal.type === "candidate") {
        pendingCandidates.push(signal);
      } else {
        const isSupersededAnswer = signal.type === "answer" && signal.offerNumber !== offerNumber;
        if (signal.offerNumber <= remoteOfferNumber || isSupersededAnswer) return;
        await connection.setRemoteDescription({ type: signal.type, sdp: signal.sdp });
        remoteOfferNumber = signal.offerNumber;
        offerNumber = signal.offerNumber;
        if (signal.type === "offer")
          await publishDescription("answer", await connection.createAnswer());
      }
      await applyPendingCandidates();
    },
  };
}
