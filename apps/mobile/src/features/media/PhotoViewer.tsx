import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Modal } from "react-native-paper";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { IconButton } from "@/components/ui/IconButton";
import { t } from "@/i18n";
import { Overlay } from "@/platform/Overlay";

const MAX_SCALE = 8;
const ZOOM_STEP = 2;

export function PhotoViewer({ uri, onClose }: { uri: string; onClose: () => void }): ReactElement {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function animateScale(targetScale: number): void {
    "worklet";
    scale.set(withTiming(clamp(targetScale, 1, MAX_SCALE)));
    if (targetScale <= 1) offset.set(withTiming({ x: 0, y: 0 }));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => scale.set(scale.get() * scaleChange))
      .onEnd(() => animateScale(scale.get())),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) offset.set({ x: offset.get().x + changeX, y: offset.get().y + changeY });
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => animateScale(scale.get() > 1 ? 1 : ZOOM_STEP)),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <Overlay label={t("media.image")} onClose={onClose}>
      <Modal visible onDismiss={onClose} contentContainerStyle={{ flex: 1 }}>
        <View className="flex-1 overflow-hidden bg-stage">
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <Animated.View
                style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, zoomStyle]}
              >
                <Image
                  source={uri}
                  accessibilityLabel={t("media.image")}
                  cachePolicy="memory"
                  contentFit="contain"
                  allowDownscaling={false}
                  style={StyleSheet.absoluteFill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
          <View className="absolute right-4 top-4 flex-row gap-2">
            <IconButton
              icon="magnify-minus-outline"
              isRepeatable
              variant="neutral"
              label={t("media.zoomOut")}
              onPress={() => animateScale(scale.get() / ZOOM_STEP)}
            />
            <IconButton
              icon="magnify-plus-outline"
              isRepeatable
              variant="neutral"
              label={t("media.zoomIn")}
              onPress={() => animateScale(scale.get() * ZOOM_STEP)}
            />
            <IconButton
              icon="close"
              variant="neutral"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
        </View>
      </Modal>
    </Overlay>
  );
}
