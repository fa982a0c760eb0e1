import { SECOND_MS } from "@longlead/shared/durations";
import { MAX_VOICE_SECONDS } from "@longlead/shared/limits";
import {
  AudioQuality,
  IOSOutputFormat,
  type RecordingOptions,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { AppState, Platform } from "react-native";

import { t } from "@/i18n";
import { showError } from "@/services/errors";
import { explainDeniedPermission } from "@/services/permissions";
import { showToast } from "@/stores/feedback";
import { stopPlayback } from "@/stores/playback";

import type { CapturedMedia } from "./useDraft";

/** At this rate two minutes fit in an MMS without conversion. */
const BIT_RATE = 24_000;
const MIN_DURATION_MS = 500;
const METER_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -55;

const RECORDING_OPTIONS: RecordingOptions = {
  extension: ".m4a",
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: BIT_RATE,
  isMeteringEnabled: true,
  android: { outputFormat: "mpeg4", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: { mimeType: "audio/webm", bitsPerSecond: BIT_RATE },
};

export interface VoiceRecorder {
  /** Null while nothing is being recorded. */
  progress: { elapsedSec: number; level: number } | null;
  startRecording: () => void;
  stopRecording: (outcome: "keep" | "discard") => void;
}

export function useVoiceRecorder(
  onRecorded: (media: CapturedMedia) => Promise<void>,
): VoiceRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [progress, setProgress] = useState<VoiceRecorder["progress"]>(null);
  // Resolves to whether recording began. A stop awaits it, because a release can beat the start.
  const startRef = useRef<Promise<boolean> | null>(null);
  const isFocused = useIsFocused();
  const isRecording = progress !== null;

  async function beginCapture(): Promise<boolean> {
    if (!(await requestRecordingPermissionsAsync()).granted) {
      void explainDeniedPermission(t("permissions.microphoneDenied"));
      return false;
    }
    stopPlayback();
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    setProgress({ elapsedSec: 0, level: 0 });
    return true;
  }

  async function endCapture(outcome: "keep" | "discard"): Promise<void> {
    const { durationMillis } = recorder.getStatus();
    setProgress(null);
    // A device's recorder may be released while it stops; a browser's has a URI only afterwards.
    const uriBeforeStop = recorder.uri;
    await recorder.stop();
    const uri = Platform.OS === "web" ? recorder.uri : uriBeforeStop;
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    if (outcome === "discard" || !uri) return;
    if (durationMillis < MIN_DURATION_MS) return showToast(t("composer.recordingTooShort"));
    await onRecorded({
      uri,
      mediaType: "audio",
      aspectRatio: null,
      durationSec: Math.min(MAX_VOICE_SECONDS, Math.round(durationMillis / SECOND_MS)),
    });
  }

  function startRecording(): void {
    startRef.current ??= beginCapture()
      .catch(showError)
      .then((hasBegun) => {
        if (!hasBegun) startRef.current = null;
        return hasBegun === true;
      });
  }

  function stopRecording(outcome: "keep" | "discard"): void {
    startRef.current
      ?.then((hasBegun) => (hasBegun ? endCapture(outcome) : undefined))
      .catch(showError);
    startRef.current = null;
  }

  const updateProgress = useEffectEvent(() => {
    if (!startRef.current) return;
    const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
    const isInterrupted = !isFocused || AppState.currentState === "background";
    if (isInterrupted || durationMillis >= MAX_VOICE_SECONDS * SECOND_MS) stopRecording("keep");
    else
      setProgress({
        elapsedSec: durationMillis / SECOND_MS,
        level: 1 - metering / SILENCE_DECIBELS,
      });
  });

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(updateProgress, METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording]);

  const keepRecording = useEffectEvent(() => {
    if (!startRef.current || !isRecording) return stopRecording("discard");
    startRef.current = null;
    endCapture("keep").catch(showError);
  });
  // A layout effect's cleanup runs before expo-audio releases the recorder.
  useLayoutEffect(() => () => keepRecording(), []);

  return { progress, startRecording, stopRecording };
}
