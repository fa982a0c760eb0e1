import { RequestError } from "@longlead/shared/api/errors";

import { t } from "@/i18n";
import { showToast } from "@/stores/feedback";

import { reportError } from "./crashReports";

/** A failure on the device whose message is written for the user. */
export class UserFacingError extends Error {}

function isExpectedError(error: unknown): error is Error {
  return error instanceof RequestError || error instanceof UserFacingError;
}

export function describeError(error: unknown): string {
  return isExpectedError(error) ? error.message : t("common.unexpectedError");
}

export function showError(error: unknown): void {
  if (!isExpectedError(error)) reportError(error);
  showToast(describeError(error));
}
