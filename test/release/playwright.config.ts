import { defineConfig } from "@playwright/test";

export default defineConfig({
  outputDir: "../../test-results",
  globalSetup: "../support/buildApps.ts",
  timeout: 30 * 60_000,
  workers: 1,
  expect: { timeout: 60_000 },
  reporter: "list",
});
