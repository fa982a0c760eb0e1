import { build } from "esbuild";

import manifest from "./package.json" with { type: "json" };

await build({
  entryPoints: ["src/main.ts", "src/media/transcodeProcess.ts"],
  entryNames: "[name]",
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  // The shared package is TypeScript source, so it is the only dependency that gets bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== "@longlead/shared"),
});
