import type { ColorName } from "@longlead/shared/theme/tokens";

export type ButtonVariant =
  "primary" | "accent" | "tinted" | "neutral" | "plain" | "danger" | "dangerTinted";

export const BUTTON_COLORS: Record<ButtonVariant, { fill?: ColorName; ink: ColorName }> = {
  primary: { fill: "primary", ink: "onPrimary" },
  accent: { fill: "accent", ink: "onPrimary" },
  tinted: { fill: "accentTint", ink: "accentInk" },
  neutral: { fill: "hairline", ink: "heading" },
  plain: { ink: "heading" },
  danger: { fill: "dangerFill", ink: "onPrimary" },
  dangerTinted: { fill: "dangerTint", ink: "danger" },
};
