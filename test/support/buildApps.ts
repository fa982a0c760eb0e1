import { execFileSync } from "node:child_process";

/** Journeys run against the production builds. SKIP_BUILD reuses the existing ones. */
export default function buildApps(): void {
  if (process.env.SKIP_BUILD) return;
  console.log("Building the apps. The first build takes a minute or two.");
  execFileSync("npm", ["run", "--silent", "build"], { stdio: ["ignore", "ignore", "inherit"] });
}
