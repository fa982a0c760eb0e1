import { formatTimer } from "@longlead/shared/format/time";
import { useIsFocused } from "expo-router";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { claimPlayback, releasePlayback, usePlaybackStore } from "@/stores/playback";

import { loadMediaUri, type MediaSource, useMediaUri } from "./useMediaUri";

function ActiveClip({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    player.play();
    return () => releasePlayback(uri);
  }, [player, uri]);
  return (
    <VideoView
      player={player}
      playsInline
      accessibilityLabel={t("media.video")}
      style={{ width: "100%", height: "100%" }}
    />
  );
}

/** A native player exists only for the clip that is being watched. */
export function ClipPlayer({ source }: { source: MediaSource }): ReactElement {
  const query = useMediaUri(source, false);
  const isFocused = useIsFocused();
  const activeUri = usePlaybackStore((state) =>
    state.activeUri === query.data ? state.activeUri : null,
  );
  const { runAction } = useAction(async () => claimPlayback(await loadMediaUri(query)));

  return (
    <View className="h-44 min-w-[236px] bg-stage">
      {activeUri && isFocused ? (
        <View className="absolute inset-0">
          <ActiveClip uri={activeUri} />
        </View>
      ) : (
        <Touchable
          aria-label={t("media.playVideo")}
          onPress={runAction}
          className="flex-1 items-center justify-center gap-1"
        >
          <Icon name="play-circle-outline" size={48} color="onPrimary" />
          <Text
            variant="label"
            color="onPrimary"
          >{`${t("media.video")}, ${formatTimer(source.durationSec ?? 0)}`}</Text>
        </Touchable>
      )}
    </View>
  );
}
