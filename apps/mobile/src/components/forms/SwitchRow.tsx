import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

interface SwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a bare switch is smaller than a 44-point target. */
export function SwitchRow({
  label,
  detail,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-4"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
      <View
        className={`w-12 rounded-full p-1 ${isOn ? "items-end bg-accent" : "bg-quiet"} ${isDisabled ? "opacity-40" : ""}`}
      >
        <View className="h-5 w-5 rounded-full bg-onPrimary" />
      </View>
    </Touchable>
  );
}
