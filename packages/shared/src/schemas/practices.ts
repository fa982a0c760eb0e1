import * as z from "zod";

import { createTextSchema, idSchema, recordSchema, timestampSchema } from "./common";

export const memberSchema = z.object({
  id: idSchema,
  networkMemberId: z.string(),
  displayName: z.string(),
  role: z.enum(["vet", "support"]),
  membershipTier: z.enum(["full", "limited", "support"]),
  mobileE164: z.string().nullable(),
  mobileConfirmed: z.boolean(),
  createdAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const colleagueSchema = memberSchema.pick({ id: true, displayName: true, role: true });

export const practiceSchema = recordSchema.extend({
  name: z.string(),
  timezone: z.string(),
  country: z.string(),
  practiceNumberE164: z.string().nullable(),
  callerValidated: z.boolean(),
  textingNumberE164: z.string().nullable(),
  landlineTexting: z.boolean(),
  hasProvider: z.boolean(),
  supportsMms: z.boolean(),
});
export type Practice = z.infer<typeof practiceSchema>;

export const membershipSchema = z.object({
  member: memberSchema,
  practice: practiceSchema,
  colleagues: z.array(colleagueSchema),
  /** Null until the member has answered the "Take practice calls" prompt. */
  takesCalls: z.boolean().nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipUpdateSchema = z.object({ takesCalls: z.boolean() });

export const mobileChangeSchema = z.object({
  mobileE164: createTextSchema(100).trim().min(1, "Enter your mobile number."),
});

export const mobileConfirmationSchema = z.object({
  code: createTextSchema(20)
    .overwrite((code) => code.replace(/\s/g, ""))
    .regex(/^\d{6}$/, "Enter the 6 digits from the text."),
});

export const pushDeviceSchema = z.object({ token: createTextSchema(500).min(1) });
