import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";

/** A notice across the top of every screen, with one action. */
export function Banner({
  actionLabel,
  onPress,
  ...notice
}: ComponentProps<typeof Notice> & { actionLabel: string; onPress: () => void }): ReactElement {
  return (
    <View className="bg-card px-2 pt-2">
      <Notice {...notice} maxLines={2}>
        <TextButton label={actionLabel} onPress={onPress} />
      </Notice>
    </View>
  );
}
