import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";

const STATUS_ICONS = { queued: "clock-outline", sent: "check", delivered: "check-all" } as const;

export function StatusLabel({ status }: { status: keyof typeof STATUS_ICONS }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={STATUS_ICONS[status]} size={16} />
      <Text variant="meta">{t(`thread.status.${status}`)}</Text>
    </View>
  );
}
