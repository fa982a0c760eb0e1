import type { ReactElement } from "react";

import { useColors } from "@/theme/theme";

import { BUTTON_COLORS, type ButtonVariant } from "./buttonVariants";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "disabled" | "style"> {
  icon: IconName;
  label: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "tinted",
  isDisabled,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = BUTTON_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-label={label}
      disabled={isDisabled}
      className={`h-[46px] w-[46px] items-center justify-center rounded-field ${isDisabled ? "opacity-45" : ""}`}
      style={{ backgroundColor: fill && colors[fill] }}
    >
      <Icon name={icon} size={24} color={ink} />
    </Touchable>
  );
}
