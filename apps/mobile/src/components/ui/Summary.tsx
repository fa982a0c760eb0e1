import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@/theme/theme";

import { Avatar } from "./Avatar";
import type { IconName } from "./Icon";
import { Text } from "./Text";

interface SummaryProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
}

/** The avatar, title and detail line that most rows and cards start with. */
export function Summary({ icon, tone, title, detail, children }: SummaryProps): ReactElement {
  return (
    <View className="max-w-full shrink grow flex-row items-center gap-2.5">
      <Avatar icon={icon} tone={tone} />
      <View className="shrink grow">
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
