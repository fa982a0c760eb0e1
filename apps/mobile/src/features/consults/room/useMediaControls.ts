import { isSendingVideo, type LocalMedia } from "@longlead/shared/room/localMedia";
import { useStore } from "zustand";

import type { IconName } from "@/components/ui/Icon";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";

export interface CallControl {
  label: string;
  icon: IconName;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function useMediaControls(media: LocalMedia): CallControl[] {
  const state = useStore(media.store);
  const flip = useAction(media.flipCamera);
  const hasPicture = isSendingVideo(state);
  return [
    state.audioEnabled
      ? { label: t("consult.mute"), icon: "microphone-outline", onPress: media.toggleAudio }
      : {
          label: t("consult.unmute"),
          icon: "microphone-off",
          onPress: media.toggleAudio,
          isActive: true,
        },
    hasPicture
      ? { label: t("consult.cameraOn"), icon: "video-outline", onPress: media.toggleVideo }
      : {
          label: t("consult.cameraOff"),
          icon: "video-off-outline",
          onPress: media.toggleVideo,
          isActive: true,
          isDisabled: state.camera !== "ready",
        },
    {
      label: t("consult.flip"),
      icon: "camera-flip-outline",
      onPress: flip.runAction,
      isDisabled: !hasPicture,
    },
  ];
}
