import { buildColorVariables } from "@longlead/shared/theme/tokens";
import { vars } from "nativewind";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "./theme";

/** Defines the variables that NativeWind's colour classes read. */
export function ThemeVariables({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={vars(buildColorVariables(useColors()))}>
      {children}
    </View>
  );
}
