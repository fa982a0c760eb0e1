import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Text } from "./Text";

/** The negative margin gives a 44-point target without making the row taller. */
export function TextButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="-my-[13px] min-w-11 max-w-full py-[13px] active:opacity-70"
    >
      <Text variant="label" color="accentInk">
        {label}
      </Text>
    </Pressable>
  );
}
