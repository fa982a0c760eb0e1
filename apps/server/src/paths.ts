// This file and the bundle in dist/ are both one directory below the package root.
import { fileURLToPath } from "node:url";

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
export const CONSOLE_BUILD_DIRECTORY = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
export const COMPANION_BUILD_DIRECTORY = fileURLToPath(
  new URL("../../companion/dist", import.meta.url),
);
