// Renders every raster icon from apps/mobile/assets/mark.svg.
import { mkdir, readFile } from "node:fs/promises";
import { dirname } from "node:path";

import sharp from "sharp";

const mark = await readFile("apps/mobile/assets/mark.svg", "utf8");
// The system rounds an app icon itself, and crops an adaptive icon to its central two thirds.
const squareMark = mark.replace(/ rx="\d+"/, "");
const foregroundMark = mark
  .replace(/<rect[^>]*>/, "")
  .replace('viewBox="0 0 100 100"', 'viewBox="-20 -20 140 140"');

const ICONS = [
  { path: "apps/mobile/assets/mark.png", svg: mark, size: 384 },
  { path: "apps/mobile/assets/icon.png", svg: squareMark, size: 1024 },
  { path: "apps/mobile/assets/adaptive-icon.png", svg: foregroundMark, size: 1024 },
  { path: "apps/companion/public/icon-192.png", svg: squareMark, size: 192 },
  { path: "apps/companion/public/icon-512.png", svg: squareMark, size: 512 },
];

for (const { path, svg, size } of ICONS) {
  await mkdir(dirname(path), { recursive: true });
  await sharp(Buffer.from(svg)).resize(size, size).png({ palette: true }).toFile(path);
}
