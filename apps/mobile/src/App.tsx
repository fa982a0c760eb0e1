import "@/platform/runtime";
import "../global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { devicePhone } from "@/platform/phone";
import { getServerUrl } from "@/platform/runtime";
import type { Services } from "@/services/services";

import { AppProviders } from "./AppProviders";

const routeModules = require.context("../app");

export function createProductionServices(): Services {
  return { serverUrl: getServerUrl(), phone: devicePhone };
}

export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeModules} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
