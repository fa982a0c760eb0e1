import { useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { ScenePresentation } from "./StackScene";

/**
 * Under an opaque presentation a covered screen gets `display: none`. FlashList then measures
 * every row as empty and loses its scroll position.
 */
export const SCENE_PRESENTATION: ScenePresentation = "transparentModal";

/** Hides a covered screen from view and from the keyboard, but keeps its layout. */
export function StackScene({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  // Capped while covered: growing into the section bar's space would clamp the scroll offset.
  const [height, setHeight] = useState<number>();
  return (
    <View
      className={isFocused ? "flex-1 bg-ground" : "invisible flex-1"}
      style={{ maxHeight: isFocused ? undefined : height }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
