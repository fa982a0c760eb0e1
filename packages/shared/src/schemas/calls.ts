import * as z from "zod";

import { MAX_NOTE_LENGTH } from "../limits";
import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  recordSchema,
  timestampSchema,
} from "./common";
import { mediaFieldsSchema } from "./media";
import { identitySchema } from "./messages";

const callOutcomeSchema = z.enum([
  "completed",
  "no_answer",
  "busy",
  "member_no_answer",
  "cancelled",
  "unverified",
  "caller_id_refused",
  "failed",
]);
export type CallOutcome = z.infer<typeof callOutcomeSchema>;

export const callSchema = recordSchema.extend({
  createdVersion: z.number(),
  conversationId: idSchema.nullable(),
  clientId: idSchema.nullable(),
  memberId: idSchema.nullable(),
  memberName: z.string().nullable(),
  direction: z.enum(["in", "out"]),
  route: z.enum(["provider", "device"]),
  /** Null for a withheld caller. */
  remoteE164: z.string().nullable(),
  callerIdShown: identitySchema,
  callerIdE164: z.string().nullable(),
  status: z.enum(["ringing", "answered", "missed", "failed"]),
  /** Null while the call is in progress. */
  outcome: callOutcomeSchema.nullable(),
  durationSec: z.number(),
  providerCallId: z.string().nullable(),
  note: z.string(),
  voicemail: mediaFieldsSchema.nullable(),
  voicemailDownload: z.enum(["pending", "failed"]).nullable(),
  createdAt: timestampSchema,
  /** When the client leg of an outgoing call was dialled. */
  dialedAt: timestampSchema.nullable(),
  connectedAt: timestampSchema.nullable(),
});
export type Call = z.infer<typeof callSchema>;

export const callInputSchema = z.object({
  id: idSchema,
  clientId: idSchema.nullish(),
  to: createTextSchema(100).nullish(),
  /** What the dialer displayed. The server answers 409 if it would use anything else. */
  callerIdShown: identitySchema.nullish(),
  /** Logs a call that the member places from their own phone, showing their mobile. */
  fromDevice: z.boolean().default(false),
});
export type CallInput = z.infer<typeof callInputSchema>;

export const callQuerySchema = pageQuerySchema.extend({
  filter: z.enum(["all", "missed"]).default("all"),
});
export type CallQuery = z.infer<typeof callQuerySchema>;

export const callNoteSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH).trim() });

export const deviceCallResultSchema = z.object({
  outcome: callOutcomeSchema.extract(["completed", "no_answer", "cancelled"]),
  durationSec: z.int().min(0).max(86_400).default(0),
});
export type DeviceCallResult = z.infer<typeof deviceCallResultSchema>;
