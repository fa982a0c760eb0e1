import { startServer } from "./server";
import { createServices } from "./services";
import { parseSettings } from "./settings";

try {
  const settings = parseSettings(process.env);
  const server = await startServer(settings, createServices(settings));
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  }
} catch (error) {
  console.error(
    `Longlead could not start: ${error instanceof Error ? error.message : String(error)}`,
  );
  process.exit(1);
}
