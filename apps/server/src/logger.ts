import { type DestinationStream, type Logger, pino } from "pino";

/** Other error properties are dropped: PostgreSQL's `detail`, for one, quotes row contents. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: "code" in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
