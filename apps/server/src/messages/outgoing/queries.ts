import sql from "sql-template-tag";

import type { Context, QueryScope, WriteScope } from "../../context";

export interface Attempt {
  id: string;
  messageId: string;
  fromE164: string;
  toE164: string;
  providerId: string | null;
  isUnsent: boolean;
  /** False once a retry has replaced this attempt. */
  isCurrent: boolean;
  firstStartedAt: Date;
  startedAt: Date;
  nextCheckAt: Date;
}

export interface OutgoingText {
  id: string;
  conversationId: string;
  /** Unmasked. */
  body: string;
  mediaId: string | null;
  fromE164: string | null;
  currentAttemptId: string | null;
}

export async function getOutgoingText(
  { db, practiceId, secrets }: QueryScope & Pick<Context, "secrets">,
  messageId: string,
): Promise<OutgoingText> {
  const { encryptedBody, ...text } = await db.getRow<
    OutgoingText & { encryptedBody: string | null }
  >(sql`
    SELECT id, conversation_id AS "conversationId", coalesce(body, '') AS body,
      encrypted_body AS "encryptedBody", media_id AS "mediaId", from_e164 AS "fromE164",
      current_attempt_id AS "currentAttemptId"
    FROM messages WHERE practice_id = ${practiceId} AND id = ${messageId}`);
  return encryptedBody
    ? { ...text, body: secrets.decryptText("invite_body", encryptedBody) }
    : text;
}

export function findOldestQueuedText(
  { db, practiceId }: QueryScope,
  conversationId: string,
): Promise<{ id: string } | undefined> {
  return db.findRow(sql`
    SELECT id FROM messages
    WHERE practice_id = ${practiceId} AND conversation_id = ${conversationId}
      AND status = 'queued' AND sent_as = 'practice'
    ORDER BY created_at LIMIT 1`);
}

export function getAttempt({ db, practiceId }: QueryScope, attemptId: string): Promise<Attempt> {
  return db.getRow(sql`
    SELECT attempt.id, message_id AS "messageId", attempt.from_e164 AS "fromE164",
      to_e164 AS "toE164", attempt.provider_id AS "providerId", is_unsent AS "isUnsent",
      message.current_attempt_id IS NOT DISTINCT FROM attempt.id AS "isCurrent",
      first_started_at AS "firstStartedAt", started_at AS "startedAt", next_check_at AS "nextCheckAt"
    FROM message_attempts attempt
    JOIN messages message ON message.id = message_id AND message.practice_id = attempt.practice_id
    WHERE attempt.practice_id = ${practiceId} AND attempt.id = ${attemptId}`);
}

export async function insertAttempt(
  scope: WriteScope,
  attempt: Pick<Attempt, "messageId" | "fromE164" | "toE164" | "firstStartedAt" | "nextCheckAt">,
): Promise<Attempt> {
  const { id } = await scope.db.getRow<{ id: string }>(sql`
    WITH attempt AS (
      INSERT INTO message_attempts (practice_id, message_id, from_e164, to_e164, first_started_at,
        started_at, next_check_at)
      VALUES (${scope.practiceId}, ${attempt.messageId}, ${attempt.fromE164}, ${attempt.toE164},
        ${attempt.firstStartedAt}, ${scope.now}, ${attempt.nextCheckAt})
      RETURNING id, practice_id, message_id
    )
    UPDATE messages SET current_attempt_id = attempt.id FROM attempt
    WHERE messages.practice_id = attempt.practice_id AND messages.id = attempt.message_id
    RETURNING attempt.id`);
  return getAttempt(scope, id);
}

export async function setAttemptProviderId(
  { db, practiceId }: WriteScope,
  attemptId: string,
  providerId: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE message_attempts SET provider_id = ${providerId}, is_unsent = false
    WHERE practice_id = ${practiceId} AND id = ${attemptId}`);
}

export async function setAttemptCheck(
  { db, practiceId }: WriteScope,
  attemptId: string,
  { nextCheckAt, isUnsent }: Pick<Attempt, "nextCheckAt" | "isUnsent">,
): Promise<void> {
  await db.execute(sql`
    UPDATE message_attempts SET next_check_at = ${nextCheckAt}, is_unsent = ${isUnsent}
    WHERE practice_id = ${practiceId} AND id = ${attemptId} AND provider_id IS NULL`);
}

export async function listKnownProviderIds(
  { db, practiceId }: QueryScope,
  providerIds: string[],
): Promise<string[]> {
  const rows = await db.queryRows<{ providerId: string }>(sql`
    SELECT provider_id AS "providerId" FROM message_attempts
    WHERE practice_id = ${practiceId} AND provider_id = ANY(${providerIds})`);
  return rows.map((row) => row.providerId);
}
