import type { Page, PageQuery } from "@longlead/shared/schemas/common";
import type { Message } from "@longlead/shared/schemas/messages";
import sql, { empty, type Sql } from "sql-template-tag";

import type { QueryScope, WriteScope } from "../context";
import type { Database } from "../database/database";
import { queryPage } from "../database/paging";
import { MEDIA_COLUMNS } from "../media/queries";

const MAX_DEVICE_TEXTS = 200;
const IS_UNDELIVERED = sql`channel = 'app' AND status = 'sent'`;

const MESSAGE_COLUMNS = sql`
  message.id, message.revision AS version, message.created_revision AS "createdVersion",
  message.conversation_id AS "conversationId", message.sender_type AS "senderType",
  message.sender_id AS "senderId",
  (SELECT display_name FROM members WHERE id = message.sender_id) AS "senderName",
  message.channel, message.body, ${MEDIA_COLUMNS}, message.media_download AS "mediaDownload",
  message.status, message.sent_as AS "sentAs", message.provider_id AS "providerId",
  message.failure_reason AS "failureReason", message.retry_count AS "retryCount",
  message.claimed_by_device_id AS "claimedByDeviceId", message.nudge,
  to_iso(message.provider_sent_at) AS "providerSentAt", to_iso(message.created_at) AS "createdAt"`;

export function selectMessages(practiceId: string): Sql {
  return sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages message LEFT JOIN media ON media.id = message.media_id
    WHERE message.practice_id = ${practiceId}`;
}

export function findMessage(
  { db, practiceId }: QueryScope,
  messageId: string,
): Promise<Message | undefined> {
  return db.findRow(sql`${selectMessages(practiceId)} AND message.id = ${messageId}`);
}

export function getMessage({ db, practiceId }: QueryScope, messageId: string): Promise<Message> {
  return db.getRow(sql`${selectMessages(practiceId)} AND message.id = ${messageId}`);
}

export function listMessages(
  { db, practiceId }: QueryScope,
  conversationId: string,
  query: PageQuery,
  extraCondition: Sql = empty,
): Promise<Page<Message>> {
  return queryPage<Message>(
    db,
    sql`${selectMessages(practiceId)} AND message.conversation_id = ${conversationId} ${extraCondition}`,
    {
      keyColumn: sql`message.created_at`,
      idColumn: sql`message.id`,
      keyType: "timestamp",
      isDescending: true,
      getKey: (message) => message.createdAt,
    },
    query,
  );
}

export function listDeviceTexts(
  { db, practiceId }: QueryScope,
  memberId: string,
): Promise<Message[]> {
  return db.queryRows(sql`
    ${selectMessages(practiceId)} AND message.status = 'queued' AND message.sent_as = 'mobile'
      AND message.sender_id = ${memberId}
    ORDER BY message.created_at LIMIT ${MAX_DEVICE_TEXTS}`);
}

export async function hasIncomingText(
  { db, practiceId }: QueryScope,
  providerId: string,
): Promise<boolean> {
  const row = await db.findRow(sql`
    SELECT FROM messages
    WHERE practice_id = ${practiceId} AND provider_id = ${providerId} AND sender_type = 'client'`);
  return row !== undefined;
}

async function updateMessage(
  { db, practiceId }: WriteScope,
  messageId: string,
  assignments: Sql,
): Promise<void> {
  await db.execute(
    sql`UPDATE messages SET ${assignments} WHERE practice_id = ${practiceId} AND id = ${messageId}`,
  );
}

export function setMessageStatus(
  scope: WriteScope,
  messageId: string,
  { status, failureReason }: Pick<Message, "status" | "failureReason">,
  providerId: string | null,
): Promise<void> {
  return updateMessage(
    scope,
    messageId,
    sql`status = ${status}, failure_reason = ${failureReason},
      failure_dismissed = ${failureReason === "discarded"},
      provider_id = coalesce(${providerId}, provider_id), claimed_by_device_id = NULL`,
  );
}

export function requeueMessage(scope: WriteScope, messageId: string): Promise<void> {
  return updateMessage(
    scope,
    messageId,
    sql`status = 'queued', failure_reason = NULL, provider_id = NULL, current_attempt_id = NULL,
      retry_count = retry_count + 1`,
  );
}

export function setDeviceClaim(
  scope: WriteScope,
  messageId: string,
  deviceId: string | null,
): Promise<void> {
  return updateMessage(scope, messageId, sql`claimed_by_device_id = ${deviceId}`);
}

/** A null `mediaId` records that the download was abandoned. */
export function setDownloadedMedia(
  scope: WriteScope,
  messageId: string,
  mediaId: string | null,
): Promise<void> {
  return updateMessage(
    scope,
    messageId,
    sql`media_id = ${mediaId}, media_download = ${mediaId ? null : "failed"}`,
  );
}

export async function dismissFailures(
  { db, practiceId }: WriteScope,
  conversationId: string,
  seenThrough: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE messages SET failure_dismissed = true
    WHERE practice_id = ${practiceId} AND conversation_id = ${conversationId}
      AND status = 'failed' AND NOT failure_dismissed AND created_at <= ${seenThrough}`);
}

export async function markDelivered(
  { db, practiceId }: WriteScope,
  conversationId: string,
  messageIds: string[],
): Promise<void> {
  await db.execute(sql`
    UPDATE messages SET status = 'delivered'
    WHERE practice_id = ${practiceId} AND conversation_id = ${conversationId}
      AND id = ANY(${messageIds}) AND ${IS_UNDELIVERED}`);
}

export function listConversationsToNudge(
  db: Database,
): Promise<{ practiceId: string; conversationId: string; oldestSentAt: Date }[]> {
  return db.queryRows(sql`
    SELECT practice_id AS "practiceId", conversation_id AS "conversationId",
      min(created_at) AS "oldestSentAt"
    FROM messages WHERE ${IS_UNDELIVERED} AND nudge IS NULL GROUP BY 1, 2`);
}

export async function hasPendingNudge(
  { db, practiceId }: QueryScope,
  conversationId: string,
  since: Date,
): Promise<boolean> {
  const row = await db.findRow(sql`
    SELECT FROM messages
    WHERE practice_id = ${practiceId} AND conversation_id = ${conversationId}
      AND ${IS_UNDELIVERED} AND nudge = 'texted' AND created_at > ${since} LIMIT 1`);
  return row !== undefined;
}

export function markNudged(
  { db, practiceId }: WriteScope,
  conversationId: string,
  nudge: Message["nudge"],
  sentBefore: Date,
): Promise<number> {
  return db.execute(sql`
    UPDATE messages SET nudge = ${nudge}
    WHERE practice_id = ${practiceId} AND conversation_id = ${conversationId}
      AND ${IS_UNDELIVERED} AND nudge IS NULL AND created_at <= ${sentBefore}`);
}
