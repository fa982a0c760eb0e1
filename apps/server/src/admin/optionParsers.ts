import { MAX_NAME_LENGTH } from "@longlead/shared/limits";
import { InvalidArgumentError } from "commander";
import { isSupportedCountry } from "libphonenumber-js/max";

import { serviceUrlSchema } from "../settings";

export function parseBoolean(value: string): boolean {
  if (!/^(true|false)$/i.test(value)) throw new InvalidArgumentError("Expected true or false.");
  return value.toLowerCase() === "true";
}

export function parseName(value: string): string {
  const name = value.trim();
  if (!name || name.length > MAX_NAME_LENGTH)
    throw new InvalidArgumentError(`Expected 1 to ${MAX_NAME_LENGTH} characters.`);
  return name;
}

export function parseTimezone(value: string): string {
  try {
    return new Intl.DateTimeFormat("en-US", { timeZone: value }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError("Expected an IANA time zone such as America/New_York.");
  }
}

export function parseCountry(value: string): string {
  const country = value.trim().toUpperCase();
  if (!isSupportedCountry(country))
    throw new InvalidArgumentError("Expected a two-letter country code such as US.");
  return country;
}

export function parseServiceUrl(value: string): string {
  const result = serviceUrlSchema.safeParse(value);
  if (!result.success)
    throw new InvalidArgumentError(`The URL ${result.error.issues[0]?.message}.`);
  return result.data;
}
