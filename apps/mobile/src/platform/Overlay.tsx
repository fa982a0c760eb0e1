import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Not a native modal, because iOS cannot present a picker or composer while one is closing. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View className="flex-1" aria-modal aria-label={label} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
