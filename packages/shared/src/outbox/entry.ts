import * as z from "zod";

import { hasErrorCode, isAccessError, isRefusal, RequestError } from "../api/errors";
import { DAY_MS, SECOND_MS } from "../durations";
import { MAX_RETRY_COUNT } from "../limits";
import { identitySchema } from "../schemas/messages";

export const OUTBOX_FORMAT_VERSION = 1;
const STALE_AFTER_MS = DAY_MS;
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const RETRY_BACKOFF_FACTOR = 3;

export const attachmentSchema = z.object({
  /** The name of the file in the attachment storage. */
  fileName: z.string(),
  mediaType: z.enum(["image", "audio"]),
  durationSec: z.number().nullable(),
  aspectRatio: z.number().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const outboxEntrySchema = z.object({
  formatVersion: z.literal(OUTBOX_FORMAT_VERSION),
  /** Becomes the message id, which makes every resend idempotent. */
  id: z.string(),
  conversationId: z.string(),
  sequence: z.number(),
  body: z.string(),
  attachment: attachmentSchema.nullable(),
  mediaId: z.string().nullable(),
  route: z.discriminatedUnion("channel", [
    z.object({ channel: z.literal("app"), sentAs: z.null(), fromE164: z.null() }),
    z.object({
      channel: z.literal("sms"),
      sentAs: identitySchema,
      fromE164: z.string().nullable(),
    }),
  ]),
  /** Every state but `queued` waits for a decision by the user. */
  state: z.enum(["queued", "stale", "route_changed", "failed", "refused"]),
  errorMessage: z.string().nullable(),
  retryCount: z.number(),
  /** True from the first transmission until the server confirms that it lacks the message. */
  mayBeOnServer: z.boolean(),
  createdAt: z.number(),
  /** When the user last asked for this entry to be sent. */
  approvedAt: z.number(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export function isStale(entry: OutboxEntry, now: number): boolean {
  return now - entry.approvedAt > STALE_AFTER_MS;
}

/** The first entry of each conversation. A refused entry cannot go as it is, so it blocks nothing. */
export function listQueueHeads(entries: OutboxEntry[]): OutboxEntry[] {
  const heads = new Map<string, OutboxEntry>();
  for (const entry of entries) {
    if (entry.state !== "refused" && !heads.has(entry.conversationId))
      heads.set(entry.conversationId, entry);
  }
  return [...heads.values()];
}

interface FailurePlan {
  changes: Partial<OutboxEntry>;
  retryDelayMs: number;
}

export function planAfterFailure(entry: OutboxEntry, error: unknown): FailurePlan {
  if (hasErrorCode(error, "unreachable") || isAccessError(error)) {
    return { changes: {}, retryDelayMs: FIRST_RETRY_DELAY_MS };
  }
  if (isRefusal(error)) {
    const state = hasErrorCode(error, "identity_changed", "channel_changed")
      ? "route_changed"
      : "refused";
    return { changes: { state, errorMessage: error.message }, retryDelayMs: 0 };
  }
  if (entry.retryCount < MAX_RETRY_COUNT) {
    const retryDelayMs = FIRST_RETRY_DELAY_MS * RETRY_BACKOFF_FACTOR ** entry.retryCount;
    return { changes: { retryCount: entry.retryCount + 1 }, retryDelayMs };
  }
  const errorMessage = error instanceof RequestError ? error.message : null;
  return { changes: { state: "failed", errorMessage }, retryDelayMs: 0 };
}
