// Runs the journeys that visit every screen, and keeps the pictures that the manual shows.
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import sharp from "sharp";

const PICTURES = [
  "tablet/thread",
  "tablet/client",
  "tablet/consult-notes",
  "tablet/schedule",
  "phone/dialer",
  "phone/thread-offline",
  "phone/companion-chat",
];

const directory = mkdtempSync(join(tmpdir(), "longlead-screens-"));
execFileSync(
  "npm",
  ["run", "test:e2e", "--", "screens", "--grep", "(tablet|phone) (the|a|loading,) "],
  {
    stdio: "inherit",
    env: { ...process.env, SCREENSHOT_DIRECTORY: directory },
  },
);
for (const name of PICTURES) {
  await sharp(join(directory, `${name}.png`))
    .png({ palette: true })
    .toFile(`docs/images/${name.replace("/", "-")}.png`);
}
rmSync(directory, { recursive: true });
