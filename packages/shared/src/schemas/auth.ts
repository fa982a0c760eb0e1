import * as z from "zod";

import { createTextSchema } from "./common";
import { memberSchema, practiceSchema } from "./practices";

export const signInStartSchema = z.object({ returnTo: createTextSchema(500) });

export const signInAttemptSchema = z.object({ url: z.string(), attempt: z.string() });

export const signInReturnSchema = z.object({
  state: createTextSchema(200),
  code: createTextSchema(4000).optional(),
  error: createTextSchema(200).optional(),
});

export const signInFinishSchema = z.object({
  attempt: createTextSchema(200),
  code: createTextSchema(4000).min(1),
  state: createTextSchema(200),
});
export type SignInFinish = z.infer<typeof signInFinishSchema>;

export const accountSchema = z.object({
  member: memberSchema,
  practices: z.array(practiceSchema),
  crashReportDsn: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const signInResultSchema = accountSchema.extend({ token: z.string() });
export type SignInResult = z.infer<typeof signInResultSchema>;
