import { createFieldError } from "@longlead/shared/api/errors";
import { INVALID_PHONE_MESSAGE, parsePhoneInput } from "@longlead/shared/format/phone";
import { parsePhoneNumberFromString } from "libphonenumber-js/max";

import type { QueryScope } from "../context";
import { getPractice, getPracticePolicy } from "../practices/queries";

const SHORT_NUMBER_PATTERN = /^\D*(\d\D*){2,6}$/;

/** Returns the number in E.164. Numbers that would be billed to the provider account are restricted. */
export async function parseDialableNumber(
  scope: QueryScope,
  typedNumber: string,
  { field, usesProvider }: { field: string; usesProvider: boolean },
): Promise<string> {
  if (SHORT_NUMBER_PATTERN.test(typedNumber)) {
    throw createFieldError(
      field,
      "Longlead cannot reach emergency or short numbers. Use your phone's own dialer.",
    );
  }
  const e164 = parsePhoneInput(typedNumber, (await getPractice(scope)).country);
  if (!e164) throw createFieldError(field, INVALID_PHONE_MESSAGE);
  if (!usesProvider) return e164;

  const phoneNumber = parsePhoneNumberFromString(e164);
  if (phoneNumber?.getType() === "PREMIUM_RATE")
    throw createFieldError(field, "Longlead does not call premium-rate numbers.");
  if (!(await getPracticePolicy(scope)).allowedCountries.includes(phoneNumber?.country ?? "")) {
    throw createFieldError(field, "Your practice is not set up to call this country.");
  }
  return e164;
}
