import type { Href } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "@/components/layout/useLayout";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { OfflineNotice } from "@/features/outbox/OfflineNotice";
import { StatusPill } from "@/features/outbox/StatusPill";
import { useOpenFromList } from "@/services/navigation";

interface ListPaneProps extends PropsWithChildren {
  title: string;
  action: { icon: IconName; label: string; href: Href };
  controls?: ReactNode;
}

export function ListPane({ title, action, controls, children }: ListPaneProps): ReactElement {
  const { hasRail } = useLayout();
  const openFromList = useOpenFromList();
  return (
    <View className="flex-1 bg-ground">
      <View className="gap-2.5 px-4 pb-2.5 pt-5">
        <View className="flex-row items-center gap-3">
          <Text variant="title" role="heading" className="grow" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {!hasRail && <StatusPill />}
          <IconButton
            icon={action.icon}
            label={action.label}
            variant="primary"
            onPress={() => openFromList(action.href)}
          />
        </View>
        <OfflineNotice />
        {controls}
      </View>
      {children}
    </View>
  );
}
