import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";

export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="max-w-full pr-4">
      <Text variant="meta">{label}</Text>
      <Text variant="row" selectable>
        {value}
      </Text>
    </View>
  );
}
