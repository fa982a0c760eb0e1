import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { subYears } from "date-fns/subYears";

export type DateOrder = "dmy" | "mdy";

const NUMERIC_DATE = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{2}|\d{4})$/;
const TIME_SUFFIX = /[T\s]+\d{1,2}:\d{2}.*$/;
const UNAMBIGUOUS_PATTERNS = ["yyyy M d", "d MMMM yyyy", "MMMM d yyyy", "d MMMM yy", "MMMM d yy"];

function matchNumericDate(text: string): { first: number; second: number; year: string } | null {
  const [, first, second, year] = NUMERIC_DATE.exec(text.replace(TIME_SUFFIX, "")) ?? [];
  return year ? { first: Number(first), second: Number(second), year } : null;
}

function getEvidentOrder(text: string): DateOrder | null {
  const date = matchNumericDate(text);
  if (!date) return null;
  if (date.first > 12) return "dmy";
  return date.second > 12 ? "mdy" : null;
}

/** Returns the order that the file's own dates prove, or null if they prove none or disagree. */
export function inferDateOrder(texts: string[]): DateOrder | null {
  const [order = null, ...otherOrders] = new Set(
    texts.flatMap((text) => getEvidentOrder(text) ?? []),
  );
  return otherOrders.length === 0 ? order : null;
}

function parseWithPatterns(text: string, patterns: string[]): string | null {
  const words = text.replace(TIME_SUFFIX, "").replace(/[\s/.,-]+/g, " ");
  // date-fns resolves a two-digit year to within 50 years of this date, which keeps it in the past.
  const referenceDate = subYears(new Date(), 49);
  const date = patterns
    .map((pattern) => parse(words, pattern, referenceDate))
    .find((parsed) => isValid(parsed) && parsed.getFullYear() >= 1900);
  return date ? format(date, "yyyy-MM-dd") : null;
}

/** Returns `yyyy-MM-dd`, or throws an error that names the value and the fix. */
export function parseBirthDate(text: string, fileOrder: DateOrder | null): string {
  const numericDate = matchNumericDate(text);
  const order = fileOrder ?? getEvidentOrder(text);
  if (numericDate && !order && numericDate.first !== numericDate.second) {
    throw new Error(`birth date "${text}" is ambiguous; pass --date-order dmy or --date-order mdy`);
  }
  const patterns = numericDate
    ? [`${order === "dmy" ? "d M" : "M d"} ${"y".repeat(numericDate.year.length)}`]
    : UNAMBIGUOUS_PATTERNS;
  const date = parseWithPatterns(text, patterns);
  if (!date) throw new Error(`birth date "${text}" is not a date; write it like 2021-03-28`);
  return date;
}
