import { defineConfig } from "@playwright/test";

import { getLaunchOptions, VIEWPORTS } from "./support/browser";

export default defineConfig({
  testDir: "journeys",
  outputDir: "../test-results",
  globalSetup: "./support/buildApps.ts",
  fullyParallel: true,
  // Some journeys mostly wait, so it takes three to keep two cores busy.
  workers: 3,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    // One machine encodes every participant's video.
    launchOptions: getLaunchOptions({ cameraFrameRate: 5 }),
    actionTimeout: 20_000,
    timezoneId: "America/New_York",
    screenshot: "only-on-failure",
  },
  projects: [
    // Several live calls at once starve each other on two cores.
    { name: "video", use: { viewport: VIEWPORTS.tablet }, testMatch: "video.spec.ts", workers: 1 },
    { name: "tablet", use: { viewport: VIEWPORTS.tablet }, testIgnore: "video.spec.ts" },
    {
      name: "phone",
      use: { viewport: VIEWPORTS.phone, hasTouch: true },
      grep: /acceptance|@phone/,
    },
  ],
});
