import { parsePhoneInput } from "@longlead/shared/format/phone";
import {
  type ClientInput,
  clientInputSchema,
  type Species,
  speciesSchema,
} from "@longlead/shared/schemas/clients";

import { type DateOrder, parseBirthDate } from "./birthDates";
import type { CsvRow } from "./csvTable";

const SPECIES_PATTERNS: Record<Species, RegExp> = {
  dog: /^(dogs?|canine|puppy)$/i,
  cat: /^(cats?|feline|kitten)$/i,
  bird: /^(birds?|avian|parrot|budgie|chicken)$/i,
  rabbit: /^(rabbits?|lagomorph|lapine|leporine|bunny)$/i,
  reptile: /^(reptiles?|reptilian|snake|lizard|gecko|turtle|tortoise)$/i,
  horse: /^(horses?|equine|pony)$/i,
  other: /./,
};

/** Spreadsheets and exports write these for an empty cell. */
const EMPTY_MARKER = /^(-*|n\/?a|#n\/a|null|none|unknown)$/i;

/** Throws an error that names the column and the value. */
export function parseRow(row: CsvRow, country: string, dateOrder: DateOrder | null): ClientInput {
  const mobileE164 = parsePhoneInput(row.mobile, country);
  if (!mobileE164)
    throw new Error(`mobile "${row.mobile}" is not a valid phone number in ${country}`);

  const birthDate = EMPTY_MARKER.test(row.birthDate)
    ? null
    : parseBirthDate(row.birthDate, dateOrder);
  const species = speciesSchema.options.find((option) =>
    SPECIES_PATTERNS[option].test(row.species),
  );
  const hasPet = [row.petName, row.species, row.birthDate].some((cell) => !EMPTY_MARKER.test(cell));
  const result = clientInputSchema.safeParse(
    {
      firstName: row.firstName,
      lastName: row.lastName,
      mobileE164,
      email: EMPTY_MARKER.test(row.email) ? null : row.email,
      pets: hasPet ? [{ name: row.petName, species, birthDate }] : [],
    },
    { reportInput: true },
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(
        (issue) =>
          `${String(issue.path.at(-1))} ${JSON.stringify(issue.input ?? "")}: ${issue.message}`,
      )
      .join(" "),
  );
}
