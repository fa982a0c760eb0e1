import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { type Palette, palettes } from "@longlead/shared/theme/tokens";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useMemo } from "react";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from "react-native-paper";

import { fontFamilies, useColors } from "./theme";
import { ThemeVariables } from "./ThemeVariables";

function buildPaperTheme(colors: Palette): MD3Theme {
  const baseTheme = colors === palettes.dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onPrimary,
      background: colors.ground,
      surface: colors.card,
      onSurface: colors.ink,
      surfaceVariant: colors.hairline,
      onSurfaceVariant: colors.quiet,
      surfaceDisabled: colors.hairline,
      onSurfaceDisabled: colors.quiet,
      inverseSurface: colors.stageControl,
      inverseOnSurface: colors.onPrimary,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const colors = useColors();
  const paperTheme = useMemo(() => buildPaperTheme(colors), [colors]);
  const [areFontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
    ...MaterialCommunityIcons.font,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ThemeVariables>
      <StatusBar style="auto" />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeVariables>
  );
}
