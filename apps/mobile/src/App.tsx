import "@/platform/runtime";
import "../global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashBoundary } from "@/features/frame/CrashBoundary";
import { devicePhone } from "@/platform/phone";
import { getServerUrl } from "@/platform/runtime";
import { type Services, ServicesContext } from "@/services/services";
import { ThemeProvider } from "@/theme/ThemeProvider";

const routeModules = require.context("../app");

export function createProductionServices(): Services {
  return { serverUrl: getServerUrl(), phone: devicePhone };
}

export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <ThemeProvider>
                <CrashBoundary>
                  <ExpoRoot context={routeModules} />
                </CrashBoundary>
              </ThemeProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }
  registerRootComponent(App);
}
