import { Stack, usePathname } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/components/layout/useLayout";
import { CallBanners } from "@/features/calls/CallBanners";
import { ContactSync } from "@/features/calls/ContactSync";
import { WaitingClientBanners } from "@/features/consults/WaitingClientBanners";
import { AlertNotifications } from "@/features/notifications/AlertNotifications";
import { DeviceTextBanner } from "@/features/thread/DeviceTextBanner";
import { SCENE_PRESENTATION, StackScene } from "@/platform/StackScene";
import { openSection, useLocation } from "@/services/navigation";
import { useColors } from "@/theme/theme";

import { CrashBoundary } from "./CrashBoundary";
import { SECTION_LISTS } from "./sectionLists";
import { SectionBar, SectionRail } from "./SectionNavigation";

function renderScene({ children }: { children: ReactElement }): ReactElement {
  return (
    <StackScene>
      <CrashBoundary onLeave={() => openSection("inbox")}>{children}</CrashBoundary>
    </StackScene>
  );
}

/** The stack keeps its position in the tree at every size, so rotating unmounts no screen. */
export function ConsoleFrame(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { hasRail, hasListPane } = useLayout();
  const { section, selectedId } = useLocation();
  const isInConsult = usePathname().startsWith("/consult/");
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const List =
    hasListPane && section && section !== "settings" ? SECTION_LISTS[section].List : null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, backgroundColor: isInConsult ? colors.stage : colors.card }}
    >
      <View
        className="flex-1 flex-row"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {hasRail && section && <SectionRail />}
        {List && (
          <View className="w-[390px] border-r border-hairline">
            <List />
          </View>
        )}
        <View className="flex-1">
          {isInConsult ? (
            <StatusBar style="light" />
          ) : (
            <View className="bg-ground">
              <CallBanners />
              <DeviceTextBanner />
            </View>
          )}
          <WaitingClientBanners />
          <View role="main" className="flex-1">
            <Stack
              screenLayout={renderScene}
              screenOptions={({ route }) => ({
                headerShown: false,
                presentation: SCENE_PRESENTATION,
                animation:
                  hasListPane || /^(\w+\/index|settings)$/.test(route.name) ? "none" : "default",
              })}
            >
              {/* The first screen is where a new sign-in or another practice starts. */}
              <Stack.Screen name="inbox/index" />
            </Stack>
          </View>
          {!hasRail && section && !selectedId && !isKeyboardVisible && <SectionBar />}
        </View>
      </View>
      <AlertNotifications />
      <ContactSync />
    </KeyboardAvoidingView>
  );
}
