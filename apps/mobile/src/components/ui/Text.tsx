import { type ColorName, fontSizes } from "@longlead/shared/theme/tokens";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { fontFamilies, useColors } from "@/theme/theme";

const VARIANTS = {
  display: { size: fontSizes.display, family: fontFamilies.heavy, color: "heading" },
  title: { size: fontSizes.title, family: fontFamilies.heavy, color: "heading" },
  header: { size: fontSizes.header, family: fontFamilies.heavy, color: "heading" },
  row: { size: fontSizes.row, family: fontFamilies.heavy, color: "heading" },
  body: { size: fontSizes.body, family: fontFamilies.regular, color: "ink" },
  strong: { size: fontSizes.body, family: fontFamilies.strong, color: "ink" },
  meta: { size: fontSizes.meta, family: fontFamilies.regular, color: "quiet" },
  label: { size: fontSizes.meta, family: fontFamilies.strong, color: "quiet" },
  pill: { size: fontSizes.pill, family: fontFamilies.heavy, color: "heading" },
} as const;

const LINE_HEIGHT_RATIO = 1.36;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({ variant = "body", color, style, ...props }: TextProps): ReactElement {
  const { size, family, color: defaultColor } = VARIANTS[variant];
  // Without `minWidth`, a browser lets one long word overflow its row.
  const variantStyle = {
    minWidth: 0,
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
    fontFamily: family,
    color: useColors()[color ?? defaultColor],
  };
  return <NativeText maxFontSizeMultiplier={2} {...props} style={[variantStyle, style]} />;
}
