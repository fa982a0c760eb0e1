import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import simpleImportSort from "eslint-plugin-simple-import-sort";
import globals from "globals";
import tseslint from "typescript-eslint";

const APP_NAMES = ["mobile", "server", "companion"];
const TEST_FILES = ["**/*.test.{ts,tsx}"];

const DEV_IMPORTS = {
  regex: "^(@longlead/|(\\.\\./)+)(dev|dev-mobile|test)(/|$)",
  message: "Product code must not import dev/ or test/.",
};
const APP_IMPORTS = {
  regex: `^@longlead/(${APP_NAMES.join("|")})(/|$)|^(\\.\\./)+(apps/|(${APP_NAMES.join("|")})/(src|app)/)`,
  message: "Apps share code only through @longlead/shared.",
};
const PLATFORM_IMPORTS = {
  regex: "^(node:|expo|@expo/|react$|react-dom|react-native|@react-native)",
  message: "@longlead/shared must not import a platform; take it as an argument.",
};
const PLATFORM_GLOBALS = [
  "window",
  "document",
  "navigator",
  "location",
  "localStorage",
  "indexedDB",
  "fetch",
  "crypto",
  "process",
  "Buffer",
  "RTCPeerConnection",
  "MediaStream",
  "AudioContext",
];

export default defineConfig(
  globalIgnores(["**/dist", "**/dist-native", "**/.expo", "**/test-results", "**/*-env.d.ts"]),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { "simple-import-sort": simpleImportSort },
    rules: { "simple-import-sort/imports": "error", eqeqeq: "error", "no-nested-ternary": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // Objects here are closures over their state and never use `this`.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    files: ["apps/{mobile,companion}/**/*.{ts,tsx}", "dev/**/*.tsx"],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ["apps/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, APP_IMPORTS] }] },
  },
  {
    files: ["apps/mobile/**/*.tsx"],
    ignores: ["**/Touchable.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXOpeningElement[name.name='Pressable']",
          message: "Use Touchable, which guards against double taps.",
        },
      ],
    },
  },
  {
    files: ["packages/shared/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [DEV_IMPORTS, APP_IMPORTS, PLATFORM_IMPORTS] },
      ],
      "no-restricted-globals": ["error", ...PLATFORM_GLOBALS],
    },
  },
  {
    files: [...TEST_FILES, "**/test/**/*.ts"],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-explicit-any": "off",
    },
  },
);
