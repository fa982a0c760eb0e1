import { MAX_SEARCH_LENGTH } from "@longlead/shared/limits";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { t } from "@/i18n";

import { Input } from "./TextField";

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}): ReactElement {
  return (
    <View className="justify-center">
      <Input
        label={t("common.search")}
        placeholder={t("common.search")}
        role="searchbox"
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={{ paddingLeft: 42, paddingRight: 46 }}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="magnify" size={20} />
      </View>
      {value !== "" && (
        <View className="absolute right-0">
          <IconButton
            icon="close"
            variant="plain"
            label={t("common.clearSearch")}
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}
