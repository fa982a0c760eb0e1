const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@formatjs",
  "@gorhom",
  "@sentry/react-native",
  "@shopify/flash-list",
  "node-diff3",
  "standard-navigation",
  "uuid",
];

module.exports = {
  // With an empty cache, the first render also transforms every screen's modules.
  testTimeout: 300_000,
  // React Query's five-minute garbage collection timers would keep the process alive.
  forceExit: true,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/nativeModules.ts"],
    // Jest has no XMLHttpRequest, so requests use Node's adapter.
    moduleNameMapper: { "^axios$": require.resolve("axios"), "^@/(.*)$": "<rootDir>/src/$1" },
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/",
    ],
  })),
};
