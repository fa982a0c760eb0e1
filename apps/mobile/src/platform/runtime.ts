// Hermes has no random source for uuid, and lacks the Intl features that @date-fns/tz needs.
import "react-native-get-random-values";
import "@formatjs/intl-getcanonicallocales/polyfill.js";
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-numberformat/polyfill.js";
import "@formatjs/intl-numberformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/polyfill.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";

import { openSettings } from "expo-linking";

export function getServerUrl(): string {
  const serverUrl: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  if (typeof serverUrl !== "string")
    throw new Error("EXPO_PUBLIC_SERVER_URL was not set when this app was built");
  return serverUrl.replace(/\/$/, "");
}

export const openSystemSettings: (() => Promise<void>) | null = openSettings;
