import type { Page } from "@longlead/shared/schemas/common";
import type {
  Conversation,
  InboxFilter,
  InboxQuery,
  Preview,
} from "@longlead/shared/schemas/conversations";
import sql, { empty, type Sql } from "sql-template-tag";

import { buildSearchCondition } from "../clients/queries";
import type { QueryScope, WriteScope } from "../context";
import { queryPage } from "../database/paging";
import { buildScheduledInCondition, type DayRange } from "../sessions/queries";

export const CONVERSATION_COLUMNS = sql`
  conversation.id, conversation.revision AS version, conversation.practice_id AS "practiceId",
  conversation.client_id AS "clientId", to_iso(conversation.last_message_at) AS "lastMessageAt",
  conversation.preview, conversation.unread_count AS "unreadCount",
  to_iso(conversation.first_unread_at) AS "firstUnreadAt", conversation.needs_reply AS "needsReply",
  conversation.has_failed_message AS "hasFailedMessage", conversation.archived`;

const UPDATE_CONVERSATION = sql`UPDATE conversations conversation SET revision = claim_revision(conversation.practice_id)`;

/** `incoming` adds to the unread count and needs a reply; `reply` answers; `neutral` does neither. */
export type ActivityEffect = "incoming" | "reply" | "neutral";

interface Activity {
  preview: Preview;
  effect: ActivityEffect;
  /** Where the unread mark goes, if that is earlier than this activity. */
  unreadAt?: string;
}

export function selectConversations(practiceId: string): Sql {
  return sql`
    SELECT ${CONVERSATION_COLUMNS} FROM conversations conversation
    WHERE conversation.practice_id = ${practiceId}`;
}

export function getConversation(
  { db, practiceId }: QueryScope,
  conversationId: string,
): Promise<Conversation> {
  return db.getRow(sql`${selectConversations(practiceId)} AND conversation.id = ${conversationId}`);
}

export function listConversations(
  { db, practiceId }: QueryScope,
  query: InboxQuery,
  today: DayRange,
): Promise<Page<Conversation>> {
  const filterConditions: Record<InboxFilter, Sql> = {
    all: sql`NOT archived`,
    unread: sql`NOT archived AND unread_count > 0`,
    needs_reply: sql`NOT archived AND needs_reply`,
    archived: sql`archived`,
    video_today: sql`NOT archived AND client_id = ANY(ARRAY(
      SELECT client_id FROM video_sessions session
      WHERE practice_id = ${practiceId} AND ${buildScheduledInCondition(today)}))`,
  };

  const searchCondition = sql`AND client_id IN (
    SELECT id FROM clients client WHERE practice_id = ${practiceId} AND ${buildSearchCondition(query.q)})`;

  return queryPage<Conversation>(
    db,
    sql`${selectConversations(practiceId)} AND last_message_at IS NOT NULL
      AND ${filterConditions[query.filter]} ${query.q ? searchCondition : empty}`,
    {
      keyColumn: sql`conversation.last_message_at`,
      idColumn: sql`conversation.id`,
      keyType: "timestamp",
      isDescending: true,
      getKey: (conversation) => conversation.lastMessageAt,
    },
    query,
  );
}

/** `last_message_at` strictly increases, which gives a conversation one total order. */
export function buildActivityUpdate(
  { practiceId, now }: WriteScope,
  conversationId: string,
  { preview, effect, unreadAt }: Activity,
): Sql {
  const activityTime = sql`greatest(${now}, last_message_at + interval '1 millisecond')`;
  const effectAssignments: Record<ActivityEffect, Sql> = {
    incoming: sql`, needs_reply = true, unread_count = unread_count + 1,
      first_unread_at = least(first_unread_at, ${unreadAt ?? null}, ${activityTime})`,
    reply: sql`, needs_reply = false`,
    neutral: empty,
  };
  return sql`
    ${UPDATE_CONVERSATION},
      last_message_at = ${activityTime}, preview = ${JSON.stringify(preview)} ${effectAssignments[effect]}
    WHERE practice_id = ${practiceId} AND id = ${conversationId}`;
}

/** Returns the activity's position in the conversation's timeline. */
export async function recordActivity(
  scope: WriteScope,
  conversationId: string,
  activity: Activity,
): Promise<Date> {
  const row = await scope.db.getRow<{ activityTime: Date }>(sql`
    ${buildActivityUpdate(scope, conversationId, activity)}
    RETURNING last_message_at AS "activityTime"`);
  return row.activityTime;
}

async function updateConversation(
  { db, practiceId }: WriteScope,
  conversationId: string,
  assignments: Sql,
  condition = sql`true`,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    ${UPDATE_CONVERSATION}, ${assignments}
    WHERE practice_id = ${practiceId} AND id = ${conversationId} AND (${condition})`);
  return rowCount > 0;
}

export async function clearUnread(
  scope: WriteScope,
  conversationId: string,
  seenThrough: string,
): Promise<void> {
  await updateConversation(
    scope,
    conversationId,
    sql`unread_count = 0, first_unread_at = NULL`,
    sql`unread_count > 0 AND last_message_at <= ${seenThrough}`,
  );
}

export async function clearNeedsReply(
  scope: WriteScope,
  conversationId: string,
  seenThrough: string,
): Promise<void> {
  await updateConversation(
    scope,
    conversationId,
    sql`needs_reply = false`,
    sql`needs_reply AND last_message_at <= ${seenThrough}`,
  );
}

export async function refreshFailureMark(scope: WriteScope, conversationId: string): Promise<void> {
  const hasFailure = sql`EXISTS (
    SELECT FROM messages
    WHERE conversation_id = ${conversationId} AND status = 'failed' AND NOT failure_dismissed)`;
  await updateConversation(
    scope,
    conversationId,
    sql`has_failed_message = NOT has_failed_message`,
    sql`has_failed_message <> ${hasFailure}`,
  );
}

/** Returns true at most once for each closed period. */
export function claimAfterHoursReply(
  scope: WriteScope,
  conversationId: string,
  closedSince: Date,
): Promise<boolean> {
  return updateConversation(
    scope,
    conversationId,
    sql`after_hours_replied_at = ${scope.now}`,
    sql`after_hours_replied_at IS NULL OR after_hours_replied_at < ${closedSince}`,
  );
}

export async function restorePreview(
  scope: WriteScope,
  { id, preview }: Conversation,
): Promise<void> {
  await updateConversation(scope, id, sql`preview = ${JSON.stringify(preview)}`);
}

export async function archiveConversation(
  scope: WriteScope,
  conversationId: string,
): Promise<void> {
  await updateConversation(
    scope,
    conversationId,
    sql`archived = true, unread_count = 0, first_unread_at = NULL, needs_reply = false`,
  );
}

export async function moveConversation(
  scope: WriteScope,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const table of [sql`messages`, sql`call_logs`]) {
    await scope.db.execute(sql`
      UPDATE ${table} SET conversation_id = ${targetId}
      WHERE practice_id = ${scope.practiceId} AND conversation_id = ${sourceId}`);
  }
  await scope.db.execute(sql`
    ${UPDATE_CONVERSATION},
      preview = CASE WHEN conversation.last_message_at > source.last_message_at
        THEN conversation.preview ELSE source.preview END,
      last_message_at = greatest(conversation.last_message_at, source.last_message_at),
      unread_count = conversation.unread_count + source.unread_count,
      first_unread_at = least(conversation.first_unread_at, source.first_unread_at),
      needs_reply = conversation.needs_reply OR source.needs_reply,
      has_failed_message = conversation.has_failed_message OR source.has_failed_message
    FROM conversations source
    WHERE conversation.practice_id = ${scope.practiceId} AND conversation.id = ${targetId} AND source.id = ${sourceId}`);
  await updateConversation(
    scope,
    sourceId,
    sql`last_message_at = NULL, preview = NULL, has_failed_message = false`,
  );
}
