import * as z from "zod";

import { MAX_CONSULT_NOTES_LENGTH } from "../limits";
import { speciesSchema, vcprSchema } from "./clients";
import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  recordSchema,
  timestampSchema,
} from "./common";

export const SESSION_DURATIONS_MIN = [15, 30, 45, 60] as const;
const durationSchema = z.literal(SESSION_DURATIONS_MIN, "Choose 15, 30, 45 or 60 minutes.");

export const sessionStatusSchema = z.enum(["scheduled", "live", "ended", "cancelled", "missed"]);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

const participantSchema = z.object({
  id: idSchema,
  type: z.enum(["member", "client"]),
  name: z.string(),
  /** `waiting`: held outside by the Vcpr gate. `admitted`: has a token but has not entered. */
  state: z.enum(["waiting", "admitted", "present", "left"]),
  /** Changes with every join, so that peers discard the previous connection. */
  connectionId: idSchema.nullable(),
  audioEnabled: z.boolean(),
  videoEnabled: z.boolean(),
  enteredAt: timestampSchema.nullable(),
  lastSeenAt: timestampSchema,
});
export type Participant = z.infer<typeof participantSchema>;

export const sessionSchema = recordSchema.extend({
  practiceId: idSchema,
  clientId: idSchema,
  conversationId: idSchema,
  petId: idSchema,
  petName: z.string(),
  petSpecies: speciesSchema,
  hostId: idSchema,
  hostName: z.string(),
  bookedBy: idSchema,
  scheduledAt: timestampSchema,
  durationMin: durationSchema,
  roomName: z.string(),
  status: sessionStatusSchema,
  startedAt: timestampSchema.nullable(),
  /** When a member and the client were first in the room together. */
  metAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  notes: z.string(),
  /** The confirmation that was in force when the session started. */
  vcpr: vcprSchema.nullable(),
  participants: z.array(participantSchema),
  createdAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionInputSchema = z.object({
  /** An idempotency key: repeating it returns the existing session. */
  id: idSchema.optional(),
  clientId: z.guid("Choose a client.").toLowerCase(),
  petId: z.guid("Choose a pet.").toLowerCase(),
  durationMin: durationSchema,
  scheduledAt: timestampSchema.nullish(),
  hostId: idSchema.nullish(),
});
export type SessionInput = z.infer<typeof sessionInputSchema>;

export const sessionUpdateSchema = z
  .object({
    scheduledAt: z.union([z.literal("now"), timestampSchema]),
    durationMin: durationSchema,
    hostId: idSchema,
  })
  .partial();
export type SessionUpdate = z.infer<typeof sessionUpdateSchema>;

export const sessionQuerySchema = pageQuerySchema.extend({
  /** `open` lists scheduled and live sessions oldest first; the others list newest first. */
  scope: z.enum(["all", "open", "past"]).default("all"),
  clientId: idSchema.optional(),
});
export type SessionQuery = z.infer<typeof sessionQuerySchema>;

/** `baseNotes` is the server text that the edit started from, for a three-way merge. */
export const notesUpdateSchema = z.object({
  notes: createTextSchema(MAX_CONSULT_NOTES_LENGTH),
  baseNotes: createTextSchema(MAX_CONSULT_NOTES_LENGTH),
});
export type NotesUpdate = z.infer<typeof notesUpdateSchema>;
