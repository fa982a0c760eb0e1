import { radii } from "@longlead/shared/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import { type GestureResponderEvent, ScrollView, View } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";

import { Overlay } from "@/platform/Overlay";
import { useColors } from "@/theme/theme";

import { Text } from "./Text";
import { useDoubleTapGuard } from "./useDoubleTapGuard";

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Only the `actions` can then close it, so that a stray tap or Back discards nothing. */
  hasUnsavedInput?: boolean;
  actions: ReactNode;
  children?: ReactNode;
}

/** Visible for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  hasUnsavedInput,
  actions,
  children,
}: DialogProps): ReactElement {
  const colors = useColors();
  function dismissDialog(): void {
    if (!hasUnsavedInput) onClose();
  }
  const pressBackdrop = useDoubleTapGuard(dismissDialog);
  return (
    <Overlay label={title} onClose={dismissDialog}>
      <PaperDialog
        visible
        // Android's Back passes no event.
        onDismiss={(event?: GestureResponderEvent) =>
          event ? pressBackdrop(event) : dismissDialog()
        }
        style={{
          alignSelf: "center",
          width: "92%",
          maxWidth: 480,
          maxHeight: "90%",
          marginHorizontal: 0,
          borderRadius: radii.card,
          backgroundColor: colors.card,
        }}
      >
        <ScrollView
          className="shrink grow-0"
          contentContainerClassName="gap-3 px-5 pb-1"
          keyboardShouldPersistTaps="handled"
        >
          <Text variant="header" role="heading" aria-level={2}>
            {title}
          </Text>
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap justify-end gap-2 p-5">{actions}</View>
      </PaperDialog>
    </Overlay>
  );
}
