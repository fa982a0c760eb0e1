// Compressing the bundle for each request would cost the server a fifth of a second per visitor.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";

/** Qualities 10 and 11 take many times longer. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

for (const directory of ["dist/_expo", "dist/assets"]) {
  for (const fileName of readdirSync(directory, { recursive: true })) {
    if (!/\.(js|css|ttf)$/.test(fileName)) continue;
    const filePath = join(directory, fileName);
    writeFileSync(`${filePath}.br`, brotliCompressSync(readFileSync(filePath), BROTLI_OPTIONS));
  }
}
