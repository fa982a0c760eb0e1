import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@/theme/theme";

import { Avatar } from "./Avatar";
import type { IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title?: string;
  text: string;
}

export function EmptyState({ icon, tone, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <Avatar icon={icon} tone={tone} />
      {title && (
        <Text variant="header" role="heading" aria-level={2} className="max-w-full text-center">
          {title}
        </Text>
      )}
      <Text color="quiet" className="w-full max-w-sm text-center">
        {text}
      </Text>
      {children}
    </View>
  );
}
