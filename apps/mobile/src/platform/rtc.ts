import {
  type RtcPlatform,
  type TrackKind,
  VIDEO_CONSTRAINTS,
} from "@longlead/shared/room/localMedia";
import { Camera } from "expo-camera";
import * as WebRTC from "react-native-webrtc";

const LEVEL_INTERVAL_MS = 150;

// react-native-webrtc implements the standard interfaces but declares classes of its own.
const toNativeTrack = (track: MediaStreamTrack): WebRTC.MediaStreamTrack =>
  track as unknown as WebRTC.MediaStreamTrack;

function createPeerConnection({ iceServers, bundlePolicy }: RTCConfiguration): RTCPeerConnection {
  return new WebRTC.RTCPeerConnection({ iceServers, bundlePolicy }) as unknown as RTCPeerConnection;
}

async function requestPermission(kind: TrackKind): Promise<boolean> {
  const response =
    kind === "audio"
      ? await Camera.requestMicrophonePermissionsAsync()
      : await Camera.requestCameraPermissionsAsync();
  return response.granted;
}

async function connectLoopback(
  sender: RTCPeerConnection,
  receiver: RTCPeerConnection,
): Promise<void> {
  const offer = await sender.createOffer();
  await receiver.setRemoteDescription(offer);
  sender.onicecandidate = ({ candidate }) =>
    void (candidate && receiver.addIceCandidate(candidate).catch(() => undefined));
  await sender.setLocalDescription(offer);
  const answer = await receiver.createAnswer();
  await receiver.setLocalDescription(answer);
  await sender.setRemoteDescription(answer);
}

export const rtcPlatform: RtcPlatform = {
  createPeerConnection,
  createStream: (tracks) =>
    new WebRTC.MediaStream(tracks.map(toNativeTrack)) as unknown as MediaStream,

  async captureTrack(kind) {
    if (!(await requestPermission(kind))) return "denied";
    try {
      const stream = await WebRTC.mediaDevices.getUserMedia(
        kind === "audio"
          ? { audio: true }
          : { video: { ...VIDEO_CONSTRAINTS, facingMode: "user" } },
      );
      return (stream as unknown as MediaStream).getTracks()[0] ?? "missing";
    } catch {
      return "missing";
    }
  },

  async switchCamera(track, facingMode) {
    await toNativeTrack(track).applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode });
    return track;
  },

  releaseTrack(track) {
    track.stop();
    toNativeTrack(track).release();
  },

  // A device has no Web Audio, and reports a level only for a track that is being sent.
  watchMicrophoneLevel(stream, onLevel) {
    const sender = createPeerConnection({});
    const receiver = createPeerConnection({});
    receiver.ontrack = ({ track }) => void (track.enabled = false);
    for (const track of stream.getAudioTracks()) sender.addTrack(track, stream);

    async function reportLevel(): Promise<void> {
      (await sender.getStats()).forEach((entry: { type: string; audioLevel?: number }) => {
        if (entry.type === "media-source") onLevel(entry.audioLevel ?? 0);
      });
    }
    const reportSilence = (): void => onLevel(0);
    connectLoopback(sender, receiver).catch(reportSilence);
    const timer = setInterval(() => void reportLevel().catch(reportSilence), LEVEL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      sender.close();
      receiver.close();
    };
  },
};
