import type { Conversation, Preview } from "@longlead/shared/schemas/conversations";
import type { MediaType } from "@longlead/shared/schemas/media";
import type { Message } from "@longlead/shared/schemas/messages";
import sql, { type Sql } from "sql-template-tag";

import type { WriteScope } from "../context";
import {
  type ActivityEffect,
  buildActivityUpdate,
  CONVERSATION_COLUMNS,
} from "../conversations/queries";
import { getMessage } from "./queries";

const PREVIEW_PATTERN = /^.{0,140}/su;

export interface NewMessage extends Pick<
  Message,
  "id" | "conversationId" | "senderType" | "senderId" | "channel" | "status" | "body"
> {
  effect: ActivityEffect;
  /** `id` is null while an incoming attachment has still to be downloaded. */
  media?: { id: string | null; mediaType: MediaType; durationSec: number | null };
  encryptedBody?: string;
  sentAs?: Message["sentAs"];
  fromE164?: string | null;
  providerId?: string;
  providerSentAt?: Date;
}

function buildPreview({ media, body, senderType, senderId }: NewMessage): Preview {
  return {
    kind: media?.mediaType ?? "text",
    text: body?.match(PREVIEW_PATTERN)?.[0],
    durationSec: media?.durationSec,
    memberId: senderType === "member" ? senderId : undefined,
  };
}

/** Returns the conversation, whose version and `lastMessageAt` are also the new message's. */
function buildInsert(scope: WriteScope, message: NewMessage, precondition: Sql): Sql {
  const activity = { preview: buildPreview(message), effect: message.effect };
  return sql`
    WITH conversation AS (
      ${buildActivityUpdate(scope, message.conversationId, activity)} AND ${precondition}
      RETURNING ${CONVERSATION_COLUMNS}
    ), message AS (
      INSERT INTO messages (practice_id, conversation_id, created_at, created_revision, revision,
        id, sender_type, sender_id, channel, status, body, encrypted_body, media_id, media_download,
        sent_as, from_e164, provider_id, provider_sent_at)
      SELECT "practiceId", id, "lastMessageAt"::timestamptz, version, version, ${message.id},
        ${message.senderType}, ${message.senderId}, ${message.channel}, ${message.status},
        ${message.body}, ${message.encryptedBody}, ${message.media?.id},
        ${message.media?.id === null ? "pending" : null}, ${message.sentAs}, ${message.fromE164},
        ${message.providerId}, ${message.providerSentAt}
      FROM conversation
    )
    SELECT row_to_json(conversation) AS conversation FROM conversation`;
}

export async function insertMessage(
  transaction: WriteScope,
  message: NewMessage,
): Promise<Message> {
  await transaction.db.execute(buildInsert(transaction, message, sql`true`));
  return getMessage(transaction, message.id);
}

/**
 * Inserts in one statement, outside any transaction, if the conversation's client is linked.
 * The revision is claimed before the row is locked, which is the order that `writePractice` uses.
 */
export async function insertIfClientLinked(
  scope: WriteScope,
  message: NewMessage,
): Promise<Conversation | undefined> {
  const precondition = sql`NOT archived
    AND (SELECT companion_token_hash IS NOT NULL FROM clients WHERE id = conversation.client_id)`;
  const row = await scope.db.findRow<{ conversation: Conversation }>(
    buildInsert(scope, message, precondition),
  );
  return row?.conversation;
}
