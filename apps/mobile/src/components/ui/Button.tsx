import { fontSizes, radii } from "@longlead/shared/theme/tokens";
import type { ReactElement } from "react";
import { Button as PaperButton } from "react-native-paper";

import { fontFamilies, useColors } from "@/theme/theme";

import { BUTTON_COLORS, type ButtonVariant } from "./buttonVariants";
import { Icon, type IconName } from "./Icon";
import { useDoubleTapGuard } from "./useDoubleTapGuard";
import { useIsSlow } from "./useIsSlow";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Ignores further presses, and shows a spinner if it lasts. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = BUTTON_COLORS[variant];
  return (
    <PaperButton
      mode={fill ? "contained" : "text"}
      accessibilityLabel={label}
      buttonColor={fill && colors[fill]}
      textColor={colors[ink]}
      icon={icon && (() => <Icon name={icon} size={20} color={isDisabled ? "quiet" : ink} />)}
      disabled={isDisabled}
      loading={useIsSlow(isBusy)}
      onPress={useDoubleTapGuard(() => !isBusy && onPress())}
      maxFontSizeMultiplier={1.5}
      style={{ borderRadius: radii.field, maxWidth: "100%" }}
      contentStyle={{ minHeight: 46 }}
      labelStyle={{
        fontFamily: fontFamilies.heavy,
        fontSize: fontSizes.body,
        marginRight: 18,
        marginLeft: icon ? 24 : 18,
      }}
    >
      {label}
    </PaperButton>
  );
}
