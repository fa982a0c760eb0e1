import { isSendingVideo, type LocalMedia } from "@longlead/shared/room/localMedia";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "@/components/ui/Icon";
import { t } from "@/i18n";
import { VideoSurface } from "@/platform/VideoSurface";

export function SelfView({
  media,
  className,
}: {
  media: LocalMedia;
  className: string;
}): ReactElement {
  const state = useStore(media.store);
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-bubble bg-stageControl ${className}`}
    >
      {state.stream && isSendingVideo(state) ? (
        <VideoSurface
          stream={state.stream}
          isLocal
          isMirrored={state.facingMode === "user"}
          label={t("consult.selfView")}
        />
      ) : (
        <Icon name="video-off-outline" size={32} color="onPrimary" />
      )}
    </View>
  );
}
