import { readFileSync } from "node:fs";

import { API_REFERENCE_URL, buildApiReference } from "@longlead/dev/docs/apiReference";
import { expect, test } from "vitest";

test("the API reference matches the schemas; `npm run docs:api` updates it", () => {
  expect(readFileSync(API_REFERENCE_URL, "utf8")).toBe(buildApiReference());
});
