import { generateSW } from "workbox-build";

await generateSW({
  globDirectory: "dist",
  globPatterns: ["**/*.{html,js,css,ttf,png,ico}"],
  // Metro exports fonts under assets/node_modules, which Workbox skips by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 12_000_000,
  swDest: "dist/service-worker.js",
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/^\/(api|companion|socket\.io)\b/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  skipWaiting: true,
  cleanupOutdatedCaches: true,
});
