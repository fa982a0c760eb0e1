import { parse } from "csv-parse/sync";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_TITLE_LINES = 30;

const COLUMN_ALIASES = {
  firstName: ["firstname", "first", "givenname", "forename"],
  lastName: ["lastname", "last", "surname", "familyname"],
  mobile: [
    "mobile",
    "mobilenumber",
    "mobilephone",
    "mobilee164",
    "cell",
    "cellphone",
    "phone",
    "phonenumber",
  ],
  email: ["email", "emailaddress"],
  petName: ["petname", "pet", "patient", "patientname"],
  species: ["species", "petspecies"],
  birthDate: ["birthdate", "petbirthdate", "dateofbirth", "dob", "birthday"],
};

type ColumnName = keyof typeof COLUMN_ALIASES;
const COLUMN_NAMES = Object.keys(COLUMN_ALIASES) as ColumnName[];

export type CsvRow = Record<ColumnName, string> & { lineNumber: number };

export interface CsvTable {
  rows: CsvRow[];
  ignoredHeadings: string[];
}

/** Aliases are tried in order, so "Mobile" wins over "Phone" when a file has both. */
function findColumnIndex(headings: string[], column: ColumnName): number {
  const keys = headings.map((heading) =>
    heading
      .toLowerCase()
      .replace(/[^a-z0-9]/g, "")
      .replace(/^(client|owner)/, ""),
  );
  return (
    COLUMN_ALIASES[column].map((alias) => keys.indexOf(alias)).find((index) => index >= 0) ?? -1
  );
}

function isHeader(cells: string[]): boolean {
  return (["firstName", "lastName", "mobile"] as const).every(
    (column) => findColumnIndex(cells, column) >= 0,
  );
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error(
      'The file\'s encoding is not UTF-8; save it as "CSV UTF-8" and import it again',
      { cause: error },
    );
  }
}

function locateHeader(text: string): { delimiter: string; lineNumber: number } {
  for (const [index, line] of text.split("\n", MAX_TITLE_LINES).entries()) {
    const delimiter = DELIMITERS.find((candidate) => isHeader(line.split(candidate)));
    if (delimiter) return { delimiter, lineNumber: index + 1 };
  }
  throw new Error("The file has no header row with the columns first name, last name and mobile");
}

export function readCsvTable(bytes: Uint8Array): CsvTable {
  const text = decodeUtf8(bytes).normalize("NFC").replace(/\r\n?/g, "\n");
  const { delimiter, lineNumber } = locateHeader(text);
  const [header, ...records] = parse(text, {
    delimiter,
    from_line: lineNumber,
    info: true,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: { lines: number } }[];

  const headings = header?.record ?? [];
  const columns = COLUMN_NAMES.map((name) => ({ name, index: findColumnIndex(headings, name) }));
  return {
    ignoredHeadings: headings.filter(
      (heading, index) => heading.trim() && !columns.some((column) => column.index === index),
    ),
    rows: records
      .filter(({ record }) => record.join() !== headings.join())
      .map(({ record, info }) => {
        const cells = Object.fromEntries(
          columns.map(({ name, index }) => [name, record[index]?.trim() ?? ""]),
        );
        return { ...(cells as Record<ColumnName, string>), lineNumber: info.lines };
      }),
  };
}
