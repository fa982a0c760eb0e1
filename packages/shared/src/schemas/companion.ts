// These schemas are allow-lists: parsing a staff record with one strips every other field.
import * as z from "zod";

import { LINK_CODE_LENGTH } from "../limits";
import { createTextSchema, idSchema, pageQuerySchema } from "./common";
import { messageSchema } from "./messages";
import { sessionSchema } from "./sessions";

export const companionMessageSchema = messageSchema.pick({
  id: true,
  version: true,
  senderType: true,
  senderName: true,
  body: true,
  mediaUrl: true,
  mediaType: true,
  mediaContentType: true,
  mediaAspectRatio: true,
  durationSec: true,
  status: true,
  createdAt: true,
});
export type CompanionMessage = z.infer<typeof companionMessageSchema>;

export const companionSessionSchema = sessionSchema.pick({
  id: true,
  version: true,
  petName: true,
  hostName: true,
  scheduledAt: true,
  durationMin: true,
  status: true,
});
export type CompanionSession = z.infer<typeof companionSessionSchema>;

export const companionHomeSchema = z.object({
  practiceName: z.string(),
  sessions: z.array(companionSessionSchema),
});
export type CompanionHome = z.infer<typeof companionHomeSchema>;

export const linkInputSchema = z.object({
  code: createTextSchema(40)
    .overwrite((code) => code.replace(/[^a-z0-9]/gi, "").toUpperCase())
    .length(LINK_CODE_LENGTH, "Enter the 8 characters from your text message."),
});

export const companionLinkSchema = z.object({
  token: z.string(),
  conversationId: idSchema,
  practiceName: z.string(),
});
export type CompanionLink = z.infer<typeof companionLinkSchema>;

export const companionMessageQuerySchema = pageQuerySchema.extend({
  afterVersion: z.coerce.number<number>().int().min(0).default(0),
});
export type CompanionMessageQuery = z.infer<typeof companionMessageQuerySchema>;

export const MAX_RECEIPT_IDS = 200;
export const deliveryReceiptSchema = z.object({ ids: z.array(idSchema).max(MAX_RECEIPT_IDS) });
