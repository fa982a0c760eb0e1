import { writeFileSync } from "node:fs";

import { API_REFERENCE_URL, buildApiReference } from "./apiReference";

writeFileSync(API_REFERENCE_URL, buildApiReference());
