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
import { MESSAGE_COLUMNS } from "./queries";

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

interface InsertResult {
  message: Message;
  conversation: Conversation;
}

function buildPreview({ media, body, senderType, senderId }: NewMessage): Preview {
  return {
    kind: media?.mediaType ?? "text",
    text: body?.match(PREVIEW_PATTERN)?.[0],
    durationSec: media?.durationSec,
    memberId: senderType === "member" ? senderId : undefined,
  };
}

function buildInsert(scope: WriteScope, message: NewMessage, precondition: Sql): Sql {
  const activity = { preview: buildPreview(message), effect: message.effect };
  return sql`
    WITH conversation AS (
      ${buildActivityUpdate(scope, message.conversationId, activity)} AND ${precondition} RETURNING *
    ), message AS (
      INSERT INTO messages (practice_id, conversation_id, created_at, created_revision, id,
        sender_type, sender_id, channel, status, body, encrypted_body, media_id, media_download,
        sent_as, from_e164, provider_id, provider_sent_at)
      SELECT practice_id, id, last_message_at, revision, ${message.id}, ${message.senderType},
        ${message.senderId}, ${message.channel}, ${message.status}, ${message.body},
        ${message.encryptedBody}, ${message.media?.id},
        ${message.media?.id === null ? "pending" : null}, ${message.sentAs}, ${message.fromE164},
        ${message.providerId}, ${message.providerSentAt}
      FROM conversation RETURNING *
    )
    SELECT row_to_json(message_record) AS message, row_to_json(conversation_record) AS conversation
    FROM (SELECT ${MESSAGE_COLUMNS} FROM message LEFT JOIN media ON media.id = message.media_id)
      AS message_record,
      (SELECT ${CONVERSATION_COLUMNS} FROM conversation) AS conversation_record`;
}

export async function insertMessage(
  transaction: WriteScope,
  message: NewMessage,
): Promise<Message> {
  return (await transaction.db.getRow<InsertResult>(buildInsert(transaction, message, sql`true`)))
    .message;
}

/**
 * Inserts in one statement, outside any transaction, if the conversation's client is linked.
 * Claiming the revision in the WHERE clause takes the practice's lock before the row's lock,
 * which is the order that `writePractice` uses.
 */
export function insertIfClientLinked(
  scope: WriteScope,
  message: NewMessage,
): Promise<InsertResult | undefined> {
  const precondition = sql`CASE
    WHEN NOT archived
      AND (SELECT companion_token_hash IS NOT NULL FROM clients WHERE id = conversation.client_id)
    THEN claim_revision(practice_id) > 0 END`;
  return scope.db.findRow(buildInsert(scope, message, precondition));
}
