import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { create } from "zustand";

const PROGRESS_INTERVAL_MS = 200;

interface PlaybackState {
  /** The URI of the one voice message or video clip that may make sound. */
  activeUri: string | null;
  isPlaying: boolean;
  positionSec: number;
}

const IDLE_STATE: PlaybackState = { activeUri: null, isPlaying: false, positionSec: 0 };

export const usePlaybackStore = create<PlaybackState>(() => IDLE_STATE);

let activeVoice: { player: AudioPlayer; subscription: { remove: () => void } } | null = null;

export function stopPlayback(): void {
  activeVoice?.subscription.remove();
  activeVoice?.player.pause();
  activeVoice?.player.remove();
  activeVoice = null;
  usePlaybackStore.setState(IDLE_STATE);
}

export function releasePlayback(uri: string | undefined): void {
  if (usePlaybackStore.getState().activeUri === uri) stopPlayback();
}

export function claimPlayback(uri: string): void {
  stopPlayback();
  usePlaybackStore.setState({ activeUri: uri, isPlaying: true });
}

export async function toggleVoicePlayback(uri: string): Promise<void> {
  const { activeUri, isPlaying } = usePlaybackStore.getState();
  if (activeUri === uri && activeVoice) {
    if (isPlaying) activeVoice.player.pause();
    else activeVoice.player.play();
    usePlaybackStore.setState({ isPlaying: !isPlaying });
    return;
  }

  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  claimPlayback(uri);
  // By default iOS deactivates the audio session just after a pause, also under a new recording.
  const player = createAudioPlayer(
    { uri },
    { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (status.didJustFinish) stopPlayback();
    else usePlaybackStore.setState({ positionSec: status.currentTime });
  });
  activeVoice = { player, subscription };
  player.play();
}
