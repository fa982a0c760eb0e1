import * as z from "zod";

import { MAX_CHAT_LENGTH } from "../limits";
import { createTextSchema, idSchema, recordSchema, timestampSchema } from "./common";
import { mediaFieldsSchema } from "./media";

export const identitySchema = z.enum(["practice", "mobile"]);
export type Identity = z.infer<typeof identitySchema>;

const channelSchema = z.enum(["app", "sms", "mms"]);
export type Channel = z.infer<typeof channelSchema>;

const failureReasonSchema = z.enum([
  "opted_out",
  "invalid_number",
  "sender_not_hosted",
  "sender_not_registered",
  "filtered",
  "content_rejected",
  "account_problem",
  "throttled",
  "unreachable",
  "provider_unavailable",
  "unconfirmed",
  "identity_changed",
  "client_deleted",
  "discarded",
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export const messageSchema = recordSchema.extend({
  ...mediaFieldsSchema.shape,
  conversationId: idSchema,
  createdVersion: z.number(),
  senderType: z.enum(["member", "client"]),
  /** Null for a message that the server sent automatically. */
  senderId: idSchema.nullable(),
  senderName: z.string().nullable(),
  channel: channelSchema,
  body: z.string().nullable(),
  /** Set while an incoming attachment is being fetched from the provider, or if that failed. */
  mediaDownload: z.enum(["pending", "failed"]).nullable(),
  status: z.enum(["queued", "sent", "delivered", "failed", "received"]),
  sentAs: identitySchema.nullable(),
  providerId: z.string().nullable(),
  failureReason: failureReasonSchema.nullable(),
  retryCount: z.number(),
  /** The device that opened its own SMS composer for this `sentAs: "mobile"` message. */
  claimedByDeviceId: idSchema.nullable(),
  /** What was done about an app message that stayed undelivered. */
  nudge: z.enum(["texted", "prompted"]).nullable(),
  /** The provider's timestamp, for an incoming text that was recovered after an outage. */
  providerSentAt: timestampSchema.nullable(),
  /** Strictly increasing within a conversation. */
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;
export type MessageStatus = Message["status"];

export const messageContentSchema = z.object({
  id: idSchema,
  body: createTextSchema(MAX_CHAT_LENGTH).nullish(),
  mediaId: idSchema.nullish(),
});

/** What the composer displayed. The server answers 409 if it would use anything else. */
const displayedIdentitySchema = z.object({
  sentAs: identitySchema.nullish(),
  fromE164: createTextSchema(20).nullish(),
});
export type DisplayedIdentity = z.infer<typeof displayedIdentitySchema>;

export const messageInputSchema = messageContentSchema.extend({
  ...displayedIdentitySchema.shape,
  conversationId: idSchema,
  channel: channelSchema.nullish(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const inviteInputSchema = displayedIdentitySchema.extend({ id: idSchema });
export type InviteInput = z.infer<typeof inviteInputSchema>;

export const deviceClaimSchema = z.object({ deviceId: idSchema });

/** `body` is unmasked here, because the device has to send the real link code. */
export const deviceTextSchema = z.object({
  message: messageSchema,
  toE164: z.string(),
  body: z.string(),
});
export type DeviceText = z.infer<typeof deviceTextSchema>;

export const deviceTextResultSchema = z.object({
  result: z.enum(["sent", "cancelled", "discarded"]),
});
export type DeviceTextResult = z.infer<typeof deviceTextResultSchema>["result"];
