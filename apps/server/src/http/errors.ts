import { createError, RequestError } from "@longlead/shared/api/errors";
import type { Logger } from "pino";
import type * as z from "zod";

const MAX_REPORTED_FIELDS = 50;

/** Throws `invalid_fields` with the first message for each field, keyed by its dotted path. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_FIELDS);
  const fields = Object.fromEntries(
    issues.toReversed().map((issue) => [issue.path.join("."), issue.message]),
  );
  throw createError("invalid_fields", { fields, message: issues[0]?.message ?? "" });
}

/** Logs an unexpected error and replaces it with `internal`, which reveals nothing. */
export function normalizeError(error: unknown, logger: Logger): RequestError {
  if (error instanceof RequestError) return error;
  // Express and its body parsers mark bad requests with a 4xx `statusCode`.
  const statusCode =
    error instanceof Error && "statusCode" in error ? Number(error.statusCode) : 500;
  if (statusCode === 413) return createError("too_large");
  if (statusCode === 404) return createError("not_found");
  if (statusCode < 500) return createError("malformed_request");
  logger.error({ error }, "unexpected error");
  return createError("internal");
}
