import "tsx/cjs";

import { palettes } from "@longlead/shared/theme/tokens";
import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "vet.longlead.console";
/** Resolves from the dev entry too. An absolute path would be copied into the bundle. */
const ASSET_DIRECTORY = "../../apps/mobile/assets";
const cameraPermission =
  "Longlead uses the camera for video consults and for photos that you send to clients.";
const microphonePermission = "Longlead uses the microphone for video consults and voice messages.";

const config: ExpoConfig = {
  name: "Longlead",
  slug: "longlead",
  version: "1.0.2",
  scheme: "longlead",
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // Keeps a consult's sound while the vet looks something up in another app.
    infoPlist: { UIBackgroundModes: ["audio"] },
  },
  android: {
    package: APPLICATION_ID,
    // A restored copy of the encrypted storage would have no key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: palettes.light.primary,
    },
    permissions: ["android.permission.BLUETOOTH_CONNECT"],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", favicon: `${ASSET_DIRECTORY}/mark.png` },
  experiments: { typedRoutes: true },
  plugins: [
    "expo-router",
    "expo-web-browser",
    [
      "expo-splash-screen",
      {
        image: `${ASSET_DIRECTORY}/mark.png`,
        imageWidth: 96,
        backgroundColor: palettes.light.ground,
        dark: { backgroundColor: palettes.dark.ground },
      },
    ],
    [
      "expo-notifications",
      { icon: `${ASSET_DIRECTORY}/adaptive-icon.png`, color: palettes.light.accent },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    ["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ["@config-plugins/react-native-webrtc", { cameraPermission, microphonePermission }],
    [
      "expo-image-picker",
      {
        cameraPermission,
        microphonePermission,
        photosPermission: "Longlead opens your photos so that you can send one to a client.",
      },
    ],
    [
      "expo-contacts",
      {
        contactsPermission:
          "Longlead adds recent clients to your contacts, so that your phone shows who is calling.",
      },
    ],
  ],
};

export default config;
