import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

export function SectionHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
      <Text variant="row" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
