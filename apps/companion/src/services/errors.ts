import { RequestError } from "@longlead/shared/api/errors";

export function describeError(error: unknown): string {
  if (error instanceof DOMException && error.name === "QuotaExceededError")
    return "This device's storage is full, so nothing was sent.";
  return error instanceof RequestError ? error.message : "That did not work. Try again.";
}
