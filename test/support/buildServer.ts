import { execFileSync } from "node:child_process";

export default function buildServer(): void {
  execFileSync("npm", ["run", "--silent", "build", "-w", "apps/server"], { stdio: "inherit" });
}
