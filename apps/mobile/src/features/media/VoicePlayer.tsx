import { formatTimer } from "@longlead/shared/format/time";
import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsSlow } from "@/components/ui/useIsSlow";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { releasePlayback, toggleVoicePlayback, usePlaybackStore } from "@/stores/playback";

import { loadMediaUri, type MediaSource, useMediaUri } from "./useMediaUri";

/** The bars show progress; their heights are decoration and not the recording's waveform. */
const BAR_HEIGHTS = [8, 14, 20, 12, 24, 16, 10, 18, 22, 14, 8, 16, 24, 12, 8, 14, 20, 12, 16, 8];

export function VoicePlayer({ source }: { source: MediaSource }): ReactElement {
  const query = useMediaUri(source, false);
  const uri = query.data;
  const isPlaying = usePlaybackStore((state) => state.activeUri === uri && state.isPlaying);
  const positionSec = usePlaybackStore((state) =>
    state.activeUri === uri ? state.positionSec : null,
  );
  const { runAction, isPending } = useAction(async () =>
    toggleVoicePlayback(await loadMediaUri(query)),
  );
  const durationSec = source.durationSec ?? 0;
  const playedBarCount =
    positionSec === null ? BAR_HEIGHTS.length : (BAR_HEIGHTS.length * positionSec) / durationSec;
  const playIcon = useIsSlow(isPending) ? "timer-sand" : "play-outline";

  useFocusEffect(useCallback(() => () => releasePlayback(uri), [uri]));

  return (
    <Touchable
      aria-label={
        isPlaying
          ? t("media.pauseVoice")
          : t("media.playVoice", { duration: formatTimer(durationSec) })
      }
      onPress={runAction}
      className="min-h-11 flex-row items-center gap-2 bg-card py-1 pl-2.5 pr-3.5"
    >
      <Icon name={isPlaying ? "pause" : playIcon} size={28} color="accentInk" />
      <View className="shrink flex-row items-center gap-[3px] overflow-hidden">
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={index}
            className={`w-[3px] rounded-full ${index < playedBarCount ? "bg-accent" : "bg-outline"}`}
            style={{ height }}
          />
        ))}
      </View>
      <Text color="accentInk">{formatTimer(positionSec ?? durationSec)}</Text>
    </Touchable>
  );
}
