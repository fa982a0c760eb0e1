function createTrack(kind: string) {
  return {
    id: crypto.randomUUID(),
    kind,
    enabled: true,
    stop: jest.fn(),
    release: jest.fn(),
    applyConstraints: jest.fn(),
  };
}
type Track = ReturnType<typeof createTrack>;

export const RTCView = "RTCView";

export class MediaStream {
  tracks: Track[];

  constructor(tracks: Track[]) {
    this.tracks = tracks;
  }

  getTracks = () => this.tracks;
  getAudioTracks = () => this.tracks.filter(({ kind }) => kind === "audio");
  getVideoTracks = () => this.tracks.filter(({ kind }) => kind === "video");
  toURL = () => `stream:${this.tracks.map(({ id }) => id).join()}`;
}

export const mediaDevices = {
  getUserMedia: jest.fn(
    async (constraints: object) => new MediaStream(Object.keys(constraints).map(createTrack)),
  ),
};

/** Supports only the loopback that measures the microphone's level. */
export class RTCPeerConnection {
  addTrack = jest.fn();
  close = jest.fn();
  createOffer = jest.fn();
  createAnswer = jest.fn();
  setLocalDescription = jest.fn();
  setRemoteDescription = jest.fn();
  getStats = async () => new Map([["source", { type: "media-source", audioLevel: 0.4 }]]);
}
