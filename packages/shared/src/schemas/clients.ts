import * as z from "zod";

import { DAY_MS } from "../durations";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PETS_PER_CLIENT } from "../limits";
import { createTextSchema, idSchema, recordSchema, timestampSchema } from "./common";

export const speciesSchema = z.enum(
  ["dog", "cat", "bird", "rabbit", "reptile", "horse", "other"],
  "Choose a species.",
);
export type Species = z.infer<typeof speciesSchema>;

export const vcprSchema = z.object({
  id: idSchema,
  petId: idSchema,
  confirmedBy: idSchema,
  confirmedByName: z.string(),
  confirmedAt: timestampSchema,
  note: z.string(),
  withdrawnAt: timestampSchema.nullable(),
  withdrawnByName: z.string().nullable(),
  withdrawalReason: z.string().nullable(),
});
export type Vcpr = z.infer<typeof vcprSchema>;

const petSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  name: z.string(),
  species: speciesSchema,
  birthDate: z.iso.date().nullable(),
  /** The newest confirmation that has not been withdrawn. */
  vcpr: vcprSchema.nullable(),
});
export type Pet = z.infer<typeof petSchema>;

export const clientSchema = recordSchema.extend({
  practiceId: idSchema,
  conversationId: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  /** When `isUnknown` is true, this may hold a short code or an alphanumeric sender instead. */
  mobileE164: z.string(),
  email: z.string().nullable(),
  isUnknown: z.boolean(),
  companionLinked: z.boolean(),
  /** The keyword with which this number opted out of texts. */
  optOutKeyword: z.string().nullable(),
  pets: z.array(petSchema),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type Client = z.infer<typeof clientSchema>;

function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH)
    .overwrite((name) => name.replace(/[\s\p{Control}]+/gu, " ").trim())
    .min(1, emptyMessage);
}

/** Forms submit an omitted optional field as an empty string. */
function createOptionalFieldSchema(
  valueSchema: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(valueSchema.nullable())
    .optional();
}

const birthDateSchema = z.iso
  .date({ error: "Enter the date as year-month-day, like 2021-03-28.", abort: true })
  .refine((date) => date >= "1900", "Check the year.")
  // One day of tolerance covers practices that are ahead of UTC.
  .refine((date) => Date.parse(date) <= Date.now() + DAY_MS, "This date is in the future.");

const petInputSchema = z.object({
  id: idSchema.optional(),
  name: createNameSchema("Enter the pet's name."),
  species: speciesSchema,
  birthDate: createOptionalFieldSchema(birthDateSchema),
});
export type PetInput = z.infer<typeof petInputSchema>;

const petListSchema = z.array(petInputSchema).max(MAX_PETS_PER_CLIENT);

export const clientInputSchema = z.object({
  firstName: createNameSchema("Enter a first name."),
  lastName: createNameSchema("Enter a last name."),
  /** As typed or pasted; the server parses it in the practice's country. */
  mobileE164: createTextSchema(100).trim().min(1, "Enter a mobile number."),
  email: createOptionalFieldSchema(
    z.email("Enter an e-mail address like name@example.com.").max(254),
  ),
  pets: petListSchema,
});
export type ClientInput = z.infer<typeof clientInputSchema>;

export const clientCreateSchema = clientInputSchema.extend({ pets: petListSchema.default([]) });

export const clientUpdateSchema = clientInputSchema.partial().extend({
  /** When present, only these pets can be removed, so a pet added concurrently is kept. */
  knownPetIds: z.array(idSchema).max(MAX_PETS_PER_CLIENT).optional(),
});
export type ClientUpdate = z.infer<typeof clientUpdateSchema>;

export const clientMergeSchema = z.object({ targetClientId: idSchema });

export const vcprInputSchema = z.object({
  note: createTextSchema(MAX_NOTE_LENGTH).trim().default(""),
});

export const vcprWithdrawalSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH).trim().min(1, "Give a reason."),
});
