import { cardShadow } from "@longlead/shared/theme/tokens";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";

const DELETE_KEY = "delete";
const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["+", "0", DELETE_KEY],
];

export function Keypad({
  digits,
  onChange,
}: {
  digits: string;
  onChange: (digits: string) => void;
}): ReactElement {
  return (
    <View className="max-h-[370px] grow gap-3">
      {KEY_ROWS.map((row) => (
        <View key={row[0]} className="grow flex-row gap-3">
          {row.map((key) => (
            <Touchable
              key={key}
              isRepeatable
              aria-label={key === DELETE_KEY ? t("calls.deleteDigit") : key}
              onPress={() => onChange(key === DELETE_KEY ? digits.slice(0, -1) : digits + key)}
              onLongPress={key === DELETE_KEY ? () => onChange("") : undefined}
              className="min-h-12 flex-1 items-center justify-center rounded-card bg-card"
              style={{ boxShadow: cardShadow }}
            >
              {key === DELETE_KEY ? (
                <Icon name="backspace-outline" size={24} color="heading" />
              ) : (
                <Text variant="title" maxFontSizeMultiplier={1.3}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
