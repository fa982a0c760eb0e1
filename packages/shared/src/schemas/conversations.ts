import * as z from "zod";

import { callSchema } from "./calls";
import { clientSchema } from "./clients";
import {
  createPageSchema,
  idSchema,
  recordSchema,
  searchQuerySchema,
  timestampSchema,
} from "./common";
import { mediaTypeSchema } from "./media";
import { messageSchema } from "./messages";
import { sessionSchema } from "./sessions";

const previewSchema = z.object({
  kind: z.enum([...mediaTypeSchema.options, "text", "call", "missed_call", "voicemail", "session"]),
  text: z.string().nullish(),
  durationSec: z.number().nullish(),
  memberId: idSchema.nullish(),
});
export type Preview = z.infer<typeof previewSchema>;

export const conversationSchema = recordSchema.extend({
  practiceId: idSchema,
  clientId: idSchema,
  /** Null until the first message, call or session; such a conversation is not listed. */
  lastMessageAt: timestampSchema.nullable(),
  preview: previewSchema.nullable(),
  unreadCount: z.number(),
  firstUnreadAt: timestampSchema.nullable(),
  needsReply: z.boolean(),
  hasFailedMessage: z.boolean(),
  archived: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const inboxFilterSchema = z.enum([
  "all",
  "unread",
  "video_today",
  "needs_reply",
  "archived",
]);
export type InboxFilter = z.infer<typeof inboxFilterSchema>;

export const inboxQuerySchema = searchQuerySchema.extend({
  filter: inboxFilterSchema.default("all"),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const inboxPageSchema = createPageSchema(conversationSchema).extend({
  clients: z.array(clientSchema),
  /** Today's sessions under the `video_today` filter, and otherwise empty. */
  sessions: z.array(sessionSchema),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

/** Newest messages first, with the calls and sessions from the same time range. */
export const threadPageSchema = createPageSchema(messageSchema).extend({
  calls: z.array(callSchema),
  sessions: z.array(sessionSchema),
  conversation: conversationSchema,
  client: clientSchema,
});
export type ThreadPage = z.infer<typeof threadPageSchema>;

/** `seenThrough` is the `lastMessageAt` that the member saw; newer activity is left untouched. */
export const conversationMarkSchema = z.object({ seenThrough: timestampSchema });
