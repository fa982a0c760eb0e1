import type { ReactElement } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { t } from "@/i18n";

import { useIsSlow } from "./useIsSlow";

export function Spinner(): ReactElement {
  return (
    <View className="min-h-16 grow items-center justify-center">
      {useIsSlow(true) && <ActivityIndicator aria-label={t("common.loading")} />}
    </View>
  );
}
