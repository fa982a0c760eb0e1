import type { ReactElement } from "react";
import { View } from "react-native";

export function Meter({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="h-1.5 min-w-10 grow overflow-hidden rounded-full bg-outline"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
