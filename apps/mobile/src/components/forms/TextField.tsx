import { fontSizes } from "@longlead/shared/theme/tokens";
import { type ReactElement, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { fontFamilies, useColors } from "@/theme/theme";

export interface InputProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A bare input: `label` is only its accessible name. */
export function Input({
  label,
  error,
  className = "",
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? colors.accent : colors.outline;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.quiet}
      maxFontSizeMultiplier={2}
      textAlignVertical={props.multiline ? "top" : "center"}
      {...props}
      className={`min-h-[46px] min-w-0 rounded-field border bg-card px-3.5 py-3 ${className}`}
      style={[
        {
          color: colors.ink,
          fontFamily: fontFamilies.regular,
          fontSize: fontSizes.body,
          borderColor: error ? colors.danger : restingColor,
          outlineColor: colors.accent,
        },
        style,
      ]}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="meta" color="danger" role="alert">
      {message}
    </Text>
  );
}

export function TextField(props: InputProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <Input {...props} />
      <FieldError message={props.error} />
    </View>
  );
}
