import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { CompanionLink } from "@longlead/shared/schemas/companion";
import type { LaunchOptions, Page } from "@playwright/test";

import type { TestStaff } from "./actors";

export const VIEWPORTS = {
  tablet: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
};

export const ALL_PERMISSIONS = [
  "camera",
  "microphone",
  "screen-wake-lock",
  "clipboard-read",
  "clipboard-write",
];

const DISABLED_FEATURES = [
  // These start renderers that no test uses, which take a fifth of the journeys' CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "PreloadTopChromeWebUI",
  "SpareRendererForSitePerProcess",
  // Chromium reads only the last --disable-features, so the rest repeat Playwright's.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "ThirdPartyStoragePartitioning",
];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((directory) => ["chromium", "chromium-browser"].map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

export function getLaunchOptions({ cameraFrameRate = 20 } = {}): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      `--use-fake-device-for-media-stream=device-count=2,fps=${cameraFrameRate}`,
      "--allow-loopback-in-peer-connection",
      // This affects the browser's own tab strip, not the page.
      "--animation-duration-scale=0",
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}

export type StorageEntries = Record<string, string>;

/** What the console stores after a sign-in. */
export function buildConsoleStorage({ signInResult, credentials }: TestStaff): StorageEntries {
  const { token, ...account } = signInResult;
  return {
    "member-token": token,
    "installation\\account": JSON.stringify({ ...account, practiceId: credentials.practiceId }),
  };
}

export function buildCompanionStorage(link: CompanionLink): StorageEntries {
  return { "companion/device/link": JSON.stringify(link) };
}

/** Playwright's `storageState` would open a second window to write the entries. */
export async function loadWithStorage(
  page: Page,
  url: string,
  entries: StorageEntries = {},
): Promise<void> {
  const script = await page.addInitScript(
    (values) => void Object.assign(localStorage, values),
    entries,
  );
  await page.goto(url);
  await script.dispose();
}
