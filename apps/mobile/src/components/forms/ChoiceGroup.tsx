import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

import { FieldError } from "./TextField";

interface ChoiceGroupProps<Value> {
  label: string;
  choices: { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Bare chips: `label` is only the group's accessible name. */
export function ChoiceGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => {
        const isChecked = choice.value === value;
        const color = isChecked ? "onPrimary" : "ink";
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(choice.value)}
            className={`min-h-11 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-card border px-3.5 py-1 ${isChecked ? "border-primary bg-primary" : "border-outline bg-card"}`}
          >
            {choice.icon && <Icon name={choice.icon} size={18} color={color} />}
            <Text variant="label" color={color} className="shrink">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ChoiceField<Value extends string | number>({
  error,
  ...props
}: ChoiceGroupProps<Value> & { error?: string }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <ChoiceGroup {...props} />
      <FieldError message={error} />
    </View>
  );
}
