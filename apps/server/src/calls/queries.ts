import type { Call, CallOutcome, CallQuery } from "@longlead/shared/schemas/calls";
import type { Page } from "@longlead/shared/schemas/common";
import sql, { empty, type Sql } from "sql-template-tag";

import type { QueryScope, WriteScope } from "../context";
import { queryPage } from "../database/paging";
import { MEDIA_COLUMNS } from "../media/queries";

export type NewCall = Pick<
  Call,
  | "id"
  | "conversationId"
  | "memberId"
  | "direction"
  | "route"
  | "remoteE164"
  | "callerIdShown"
  | "callerIdE164"
  | "providerCallId"
>;

export interface CallResult {
  outcome: CallOutcome;
  durationSec: number;
  /** A result that is not final can be corrected by a later callback. */
  isFinal: boolean;
}

export function selectCalls(practiceId: string): Sql {
  return sql`
    SELECT call.id, call.revision AS version, call.created_revision AS "createdVersion",
      call.conversation_id AS "conversationId",
      (SELECT client_id FROM conversations WHERE id = call.conversation_id) AS "clientId",
      call.member_id AS "memberId",
      (SELECT display_name FROM members WHERE id = call.member_id) AS "memberName",
      call.direction, call.route, call.remote_e164 AS "remoteE164",
      call.caller_id_shown AS "callerIdShown", call.caller_id_e164 AS "callerIdE164", call.status,
      call.outcome, call.duration_sec AS "durationSec", call.provider_call_id AS "providerCallId",
      call.note,
      (SELECT row_to_json(voicemail)
        FROM (SELECT ${MEDIA_COLUMNS} FROM media WHERE id = call.voicemail_media_id) voicemail
      ) AS voicemail,
      call.voicemail_download AS "voicemailDownload", to_iso(call.created_at) AS "createdAt",
      to_iso(call.dialed_at) AS "dialedAt", to_iso(call.connected_at) AS "connectedAt"
    FROM call_logs call WHERE call.practice_id = ${practiceId}`;
}

export function getCall({ db, practiceId }: QueryScope, callId: string): Promise<Call> {
  return db.getRow(sql`${selectCalls(practiceId)} AND call.id = ${callId}`);
}

export function findCall(
  { db, practiceId }: QueryScope,
  callId: string,
): Promise<Call | undefined> {
  return db.findRow(sql`${selectCalls(practiceId)} AND call.id = ${callId}`);
}

export function findUnsettledCall(
  { db, practiceId }: QueryScope,
  callId: string,
): Promise<Call | undefined> {
  return db.findRow(sql`${selectCalls(practiceId)} AND call.id = ${callId} AND NOT call.is_final`);
}

export function findIncomingCall(
  { db, practiceId }: QueryScope,
  providerCallId: string,
): Promise<Call | undefined> {
  return db.findRow(sql`
    ${selectCalls(practiceId)} AND call.direction = 'in' AND call.provider_call_id = ${providerCallId}`);
}

export function listCalls({ db, practiceId }: QueryScope, query: CallQuery): Promise<Page<Call>> {
  const filterCondition =
    query.filter === "missed" ? sql`AND call.direction = 'in' AND call.status = 'missed'` : empty;
  return queryPage<Call>(
    db,
    sql`${selectCalls(practiceId)} ${filterCondition}`,
    {
      keyColumn: sql`call.created_at`,
      idColumn: sql`call.id`,
      keyType: "timestamp",
      isDescending: true,
      getKey: (call) => call.createdAt,
    },
    query,
  );
}

export function listConversationCalls(
  { db, practiceId }: QueryScope,
  conversationId: string,
  range: { start: string; end: string },
): Promise<Call[]> {
  return db.queryRows(sql`
    ${selectCalls(practiceId)} AND call.conversation_id = ${conversationId}
      AND call.created_at BETWEEN ${range.start} AND ${range.end}`);
}

export async function insertCall(
  { db, practiceId }: WriteScope,
  call: NewCall,
  createdAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO call_logs (practice_id, id, conversation_id, member_id, direction, route,
      remote_e164, caller_id_shown, caller_id_e164, provider_call_id, created_at, created_revision)
    VALUES (${practiceId}, ${call.id}, ${call.conversationId}, ${call.memberId}, ${call.direction},
      ${call.route}, ${call.remoteE164}, ${call.callerIdShown}, ${call.callerIdE164},
      ${call.providerCallId}, ${createdAt}, claim_revision(${practiceId}))`);
}

async function updateCall(
  { db, practiceId }: WriteScope,
  callId: string,
  assignments: Sql,
  condition = sql`true`,
): Promise<boolean> {
  const rowCount = await db.execute(sql`
    UPDATE call_logs SET ${assignments}
    WHERE practice_id = ${practiceId} AND id = ${callId} AND ${condition}`);
  return rowCount > 0;
}

export function setProviderCallId(
  scope: WriteScope,
  callId: string,
  providerCallId: string,
): Promise<boolean> {
  return updateCall(
    scope,
    callId,
    sql`provider_call_id = ${providerCallId}`,
    sql`provider_call_id IS NULL`,
  );
}

export function markCallDialed(scope: WriteScope, callId: string): Promise<boolean> {
  return updateCall(
    scope,
    callId,
    sql`dialed_at = ${scope.now}`,
    sql`dialed_at IS NULL AND outcome IS NULL`,
  );
}

export function markCallConnected(
  scope: WriteScope,
  callId: string,
  memberId: string | null,
): Promise<boolean> {
  return updateCall(
    scope,
    callId,
    sql`connected_at = ${scope.now}, member_id = ${memberId}`,
    sql`connected_at IS NULL AND outcome IS NULL`,
  );
}

export function setCallResult(
  scope: WriteScope,
  callId: string,
  { outcome, durationSec, isFinal }: CallResult,
): Promise<boolean> {
  return updateCall(
    scope,
    callId,
    sql`outcome = ${outcome}, duration_sec = ${durationSec}, is_final = ${isFinal}`,
    sql`NOT is_final`,
  );
}

export function setCallNote(scope: WriteScope, callId: string, note: string): Promise<boolean> {
  return updateCall(scope, callId, sql`note = ${note}`);
}

/** Returns true only the first time, because providers report a recording more than once. */
export function markVoicemailPending(scope: WriteScope, callId: string): Promise<boolean> {
  return updateCall(
    scope,
    callId,
    sql`voicemail_download = 'pending'`,
    sql`voicemail_download IS NULL AND voicemail_media_id IS NULL`,
  );
}

/** A null `mediaId` records that the download was abandoned. */
export function setVoicemail(
  scope: WriteScope,
  callId: string,
  mediaId: string | null,
): Promise<boolean> {
  return updateCall(
    scope,
    callId,
    sql`voicemail_media_id = ${mediaId}, voicemail_download = ${mediaId ? null : "failed"}`,
  );
}

export async function insertPickup(
  { db, practiceId }: WriteScope,
  callId: string,
  memberId: string,
  dialRound: number,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO call_pickups (practice_id, call_id, member_id, dial_round)
    SELECT practice_id, ${callId}, member_id, ${dialRound} FROM practice_members
    WHERE practice_id = ${practiceId} AND member_id = ${memberId}
    ON CONFLICT DO NOTHING`);
}

export function listPickups(
  { db, practiceId }: QueryScope,
  callId: string,
): Promise<{ memberId: string; dialRound: number }[]> {
  return db.queryRows(sql`
    SELECT member_id AS "memberId", dial_round AS "dialRound" FROM call_pickups
    WHERE practice_id = ${practiceId} AND call_id = ${callId}`);
}
