import type { ReactElement } from "react";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The negative margin gives a 44-point target without making the row taller. */
export function TextButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} className="-my-[13px] min-w-11 max-w-full py-[13px]">
      <Text variant="label" color="accentInk">
        {label}
      </Text>
    </Touchable>
  );
}
