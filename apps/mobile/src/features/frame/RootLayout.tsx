import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactElement } from "react";

import { FeedbackLayer } from "@/components/ui/FeedbackLayer";
import { useColors } from "@/theme/theme";

export function RootLayout(): ReactElement {
  const background = useColors().ground;
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation: "none" }} />
      <FeedbackLayer />
    </ThemeProvider>
  );
}
