import { formatClientName } from "../format/names";

interface SearchableClient {
  firstName: string;
  lastName: string;
  mobileE164: string;
  pets: { name: string }[];
}

/** Letters that Unicode decomposition leaves intact but that people type as plain ASCII. */
const LETTER_FOLDS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
};
const MAX_SEARCH_TERMS = 6;
const MAX_SORT_NAME_LENGTH = 100;

export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{Mark}\p{Format}'’]/gu, "")
    .replace(/[øłđðıßæœþς]/g, (letter) => LETTER_FOLDS[letter] ?? letter);
}

export function buildSortName(client: Pick<SearchableClient, "firstName" | "lastName">): string {
  return Array.from(normalizeSearchText(formatClientName(client)))
    .slice(0, MAX_SORT_NAME_LENGTH)
    .join("");
}

export function buildSearchText(client: SearchableClient): string {
  const petNames = client.pets.map((pet) => pet.name);
  return normalizeSearchText([formatClientName(client), ...petNames, client.mobileE164].join(" "));
}

/** A client matches when its search text contains every term. */
export function parseSearchTerms(query: string): string[] {
  const text = normalizeSearchText(query);
  const isPhoneNumber = /\d/.test(text) && /^[\d\s+().\p{Dash_Punctuation}]+$/u.test(text);
  // A national number starts with a trunk prefix that E.164 omits.
  if (isPhoneNumber) return [text.replace(/\D/g, "").replace(/^0+(?=\d{5})/, "")];
  return text
    .split(/[\s,]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_TERMS);
}

export function matchesSearchTerms(client: SearchableClient, terms: string[]): boolean {
  if (terms.length === 0) return true;
  const searchText = buildSearchText(client);
  return terms.every((term) => searchText.includes(term));
}
