import {
  AsYouType,
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from "libphonenumber-js";

export const INVALID_PHONE_MESSAGE =
  "Enter a full phone number with its area code. For another country, start with +.";

function toCountryCode(country: string): CountryCode | undefined {
  return isSupportedCountry(country) ? country : undefined;
}

/** Returns the E.164 form of a number as people type or paste it, or null if it is not valid. */
export function parsePhoneInput(text: string, country: string): string | null {
  // Contact cards wrap numbers in invisible direction marks and use non-breaking separators.
  const visibleText = text.normalize("NFKC").replace(/\p{Format}/gu, "");
  const phoneNumber = parsePhoneNumberFromString(visibleText, toCountryCode(country));
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

/** A sender that is not a phone number is returned unchanged. */
export function formatPhoneNumber(e164: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) return e164;
  return phoneNumber.country === country
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

export function formatPartialPhoneNumber(digits: string, country: string): string {
  return new AsYouType(toCountryCode(country)).input(digits);
}
