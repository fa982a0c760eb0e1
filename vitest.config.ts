import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: [
      "{packages/shared,apps/server,apps/companion}/src/**/*.test.ts",
      "test/system/**/*.test.ts",
    ],
    setupFiles: ["test/support/vitestSetup.ts"],
    globalSetup: ["test/support/buildServer.ts"],
    // Each worker's servers share PostgreSQL's default limit of 100 connections.
    maxWorkers: 3,
    // Each file has its own database, so a worker need not load the server again for it.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
