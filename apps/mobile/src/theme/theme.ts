import { type ColorName, type Palette, palettes } from "@longlead/shared/theme/tokens";
import { useColorScheme } from "react-native";

export const fontFamilies = {
  regular: "Figtree_400Regular",
  strong: "Figtree_600SemiBold",
  heavy: "Figtree_700Bold",
};

export type Tone = "neutral" | "accent" | "good" | "caution" | "danger";

export const TONE_COLORS: Record<Tone, { tint: ColorName; ink: ColorName }> = {
  neutral: { tint: "hairline", ink: "heading" },
  accent: { tint: "accentTint", ink: "accentInk" },
  good: { tint: "goodTint", ink: "good" },
  caution: { tint: "cautionTint", ink: "caution" },
  danger: { tint: "dangerTint", ink: "danger" },
};

export function useColors(): Palette {
  return useColorScheme() === "dark" ? palettes.dark : palettes.light;
}
