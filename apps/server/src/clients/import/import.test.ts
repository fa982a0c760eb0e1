import { clientsApi } from "@longlead/shared/api/clients";
import { createPractice, createStaff } from "@longlead/test/support/actors";
import { startSuiteStack } from "@longlead/test/support/suite";
import { expect, test } from "vitest";

import type { DateOrder } from "./birthDates";
import { importClients } from "./importClients";

const HEADER = "first name,last name,mobile,email,pet name,species,birth date";
const CLEAN_FILE = `${HEADER}
Dana,Whitlock,+12025550143,dana@example.com,Biscuit,dog,2020-09-14
Dana,Whitlock,+12025550143,dana@example.com,Miso,cat,2024-06-03
Tomás,Ferreira,+12025550151,,Clover,rabbit,
`;
const EXPECTED_CLIENTS = [
  {
    firstName: "Dana",
    email: "dana@example.com",
    mobileE164: "+12025550143",
    pets: [
      { name: "Biscuit", species: "dog", birthDate: "2020-09-14", vcpr: null },
      { name: "Miso", species: "cat", birthDate: "2024-06-03" },
    ],
  },
  {
    firstName: "Tomás",
    email: null,
    mobileE164: "+12025550151",
    pets: [{ name: "Clover", species: "rabbit", birthDate: null }],
  },
];

const stack = await startSuiteStack();

async function createImporter() {
  const practice = await createPractice(stack);
  const vet = await createStaff(stack, practice);
  return {
    vet,
    importFile: (
      content: string | Buffer,
      options: { isDryRun?: boolean; dateOrder?: DateOrder } = {},
    ) => importClients(practice.scope, Buffer.from(content), { isDryRun: false, ...options }),
    listClients: async () => (await vet.api.sendRequest(clientsApi.listClients, {})).items,
  };
}

test.each([
  ["a clean file", CLEAN_FILE],
  ["semicolons", CLEAN_FILE.replaceAll(",", ";")],
  ["tabs", CLEAN_FILE.replaceAll(",", "\t")],
  ["a byte-order mark and CRLF", `\ufeff${CLEAN_FILE.replaceAll("\n", "\r\n")}`],
  ["a title above the header", `Client list, "January"\n\n${CLEAN_FILE}`],
  ["empty rows", CLEAN_FILE.replaceAll("\n", "\n,,,,,,\n\n")],
  ["other letter case", CLEAN_FILE.replace(HEADER, HEADER.toUpperCase()).replace("dog", "DOG")],
  ["veterinary species names", CLEAN_FILE.replace("dog", "Canine").replace("cat", "Feline")],
  [
    "local phone formats",
    CLEAN_FILE.replace("+12025550143", "(202) 555-0143").replace("+12025550151", "202.555.0151"),
  ],
  [
    "month-first dates",
    CLEAN_FILE.replace("2020-09-14", "9/14/2020").replace("2024-06-03", "6/3/24"),
  ],
  [
    "day-first dates",
    CLEAN_FILE.replace("2020-09-14", "14.09.2020").replace("2024-06-03", "03.06.2024"),
  ],
  [
    "month names",
    CLEAN_FILE.replace("2020-09-14", "14-Sep-20").replace("2024-06-03", '"June 3, 2024"'),
  ],
])("%s gives the clean result", async (_title, content) => {
  const { importFile, listClients } = await createImporter();
  await importFile(content);
  expect(await listClients()).toMatchObject(EXPECTED_CLIENTS);
});

test("importing twice adds nothing", async () => {
  const { importFile } = await createImporter();
  await importFile(CLEAN_FILE);
  expect(await importFile(CLEAN_FILE)).toMatchObject({
    addedClientCount: 0,
    addedPetCount: 0,
    refusedRows: [],
  });
});

test("importing sends no message", async () => {
  const { vet, importFile } = await createImporter();
  await importFile(CLEAN_FILE);
  expect((await vet.getInbox()).items).toEqual([]);
});

test("a dry run reports without saving", async () => {
  const { importFile, listClients } = await createImporter();
  expect(await importFile(CLEAN_FILE, { isDryRun: true })).toMatchObject({
    addedClientCount: 2,
    addedPetCount: 3,
  });
  expect(await listClients()).toEqual([]);
});

test.each([
  ["Ann,Lee,555,,Rex,dog,", 'mobile "555"'],
  ["Ann,Lee,2025550111,ann,Rex,dog,", 'email "ann"'],
  ["Ann,Lee,2025550111,,Rex,dog,03/04/2021", "ambiguous"],
  ["Ann,Lee,2025550111,,Rex,dog,2021-02-30", "not a date"],
  ["Ann,Lee,2025550199,,Rex,dog,", "already belongs to Bo Kim"],
])("refuses the row %j with its line and reason", async (row, expectedReason) => {
  const { importFile } = await createImporter();
  const report = await importFile(`${HEADER}\nBo,Kim,2025550199,,,,\n${row}`);
  expect(report).toMatchObject({
    addedClientCount: 1,
    refusedRows: [{ lineNumber: 3, reason: expect.stringContaining(expectedReason) }],
  });
});

test("the date order option settles an ambiguous date", async () => {
  const { importFile, listClients } = await createImporter();
  await importFile(`${HEADER}\nAnn,Lee,2025550111,,Rex,dog,03/04/2021`, { dateOrder: "dmy" });
  expect(await listClients()).toMatchObject([{ pets: [{ birthDate: "2021-04-03" }] }]);
});

test("another encoding is refused by name", async () => {
  const { importFile } = await createImporter();
  await expect(importFile(Buffer.from(CLEAN_FILE, "latin1"))).rejects.toThrow(
    "encoding is not UTF-8",
  );
});
