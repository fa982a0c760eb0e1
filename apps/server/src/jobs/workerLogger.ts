import { Logger as WorkerLogger } from "graphile-worker";
import type { Logger } from "pino";

/** The metadata argument is dropped because it holds job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === "error") logger.error(message);
    else logger.debug(message);
  });
}
