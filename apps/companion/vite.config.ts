import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";
import { VitePWA } from "vite-plugin-pwa";

// A relative path makes Vite bundle this TypeScript module with its config.
import { palettes } from "../../packages/shared/src/theme/tokens.ts";

export default defineConfig({
  base: "/companion/",
  plugins: [
    react(),
    VitePWA({
      registerType: "autoUpdate",
      injectRegister: "script-defer",
      workbox: {
        clientsClaim: true,
        skipWaiting: true,
        globPatterns: ["**/*.{html,js,css}", "**/*-latin-[47]00-*.woff2"],
      },
      manifest: {
        name: "Longlead",
        short_name: "Longlead",
        description: "Chat and hold video consults with your veterinary practice.",
        theme_color: palettes.light.card,
        background_color: palettes.light.ground,
        icons: [192, 512].map((size) => ({
          src: `icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: "image/png",
        })),
      },
    }),
  ],
});
