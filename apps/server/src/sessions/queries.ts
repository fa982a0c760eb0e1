import type { Page } from "@longlead/shared/schemas/common";
import type { Participant, Session, SessionQuery } from "@longlead/shared/schemas/sessions";
import sql, { empty, type Sql } from "sql-template-tag";

import { VCPR_JSON } from "../clients/vcprQueries";
import type { QueryScope, WriteScope } from "../context";
import { queryPage } from "../database/paging";

const IS_OPEN = sql`session.status IN ('scheduled', 'live')`;

type Booking = Pick<Session, "hostId" | "scheduledAt" | "durationMin">;

export function selectSessions(practiceId: string): Sql {
  return sql`
    SELECT session.id, session.revision AS version, session.practice_id AS "practiceId",
      session.client_id AS "clientId",
      (SELECT id FROM conversations WHERE client_id = session.client_id) AS "conversationId",
      session.pet_id AS "petId", pet.name AS "petName", pet.species AS "petSpecies",
      session.host_id AS "hostId",
      (SELECT display_name FROM members WHERE id = session.host_id) AS "hostName",
      session.booked_by AS "bookedBy", to_iso(session.scheduled_at) AS "scheduledAt",
      session.duration_min AS "durationMin", session.room_name AS "roomName", session.status,
      to_iso(session.started_at) AS "startedAt", to_iso(session.met_at) AS "metAt",
      to_iso(session.ended_at) AS "endedAt", session.notes,
      (SELECT ${VCPR_JSON} FROM vcprs vcpr WHERE vcpr.id = session.vcpr_id) AS vcpr,
      (SELECT coalesce(json_agg(json_build_object(
          'id', participant_id, 'type', participant_type, 'name', name, 'state', state,
          'connectionId', connection_id, 'audioEnabled', audio_enabled,
          'videoEnabled', video_enabled, 'enteredAt', to_iso(entered_at),
          'lastSeenAt', to_iso(last_seen_at)
        ) ORDER BY entered_at), '[]')
        FROM session_participants participant
        WHERE session_id = session.id AND participant.practice_id = session.practice_id
      ) AS participants,
      to_iso(session.created_at) AS "createdAt"
    FROM video_sessions session JOIN pets pet ON pet.id = session.pet_id
    WHERE session.practice_id = ${practiceId}`;
}

export function findSession(
  { db, practiceId }: QueryScope,
  sessionId: string,
): Promise<Session | undefined> {
  return db.findRow(sql`${selectSessions(practiceId)} AND session.id = ${sessionId}`);
}

export function getSession({ db, practiceId }: QueryScope, sessionId: string): Promise<Session> {
  return db.getRow(sql`${selectSessions(practiceId)} AND session.id = ${sessionId}`);
}

export function listSessions(
  { db, practiceId }: QueryScope,
  query: SessionQuery,
): Promise<Page<Session>> {
  const scopeConditions = { all: sql`true`, open: IS_OPEN, past: sql`NOT ${IS_OPEN}` };
  return queryPage<Session>(
    db,
    sql`${selectSessions(practiceId)} AND ${scopeConditions[query.scope]}
      ${query.clientId ? sql`AND session.client_id = ${query.clientId}` : empty}`,
    {
      keyColumn: sql`session.scheduled_at`,
      idColumn: sql`session.id`,
      keyType: "timestamp",
      isDescending: query.scope !== "open",
      getKey: (session) => session.scheduledAt,
    },
    query,
  );
}

export function listOpenSessions(
  { db, practiceId }: QueryScope,
  clientId: string,
): Promise<Session[]> {
  return db.queryRows(sql`
    ${selectSessions(practiceId)} AND session.client_id = ${clientId} AND ${IS_OPEN}
    ORDER BY session.scheduled_at`);
}

export interface DayRange {
  start: Date;
  end: Date;
}

export function buildScheduledInCondition({ start, end }: DayRange): Sql {
  return sql`session.status <> 'cancelled'
    AND session.scheduled_at >= ${start} AND session.scheduled_at < ${end}`;
}

export function listSessionsScheduledIn(
  { db, practiceId }: QueryScope,
  clientIds: string[],
  day: DayRange,
): Promise<Session[]> {
  return db.queryRows(sql`
    ${selectSessions(practiceId)} AND session.client_id = ANY(${clientIds})
      AND ${buildScheduledInCondition(day)}`);
}

export function listSessionsCreatedIn(
  { db, practiceId }: QueryScope,
  clientId: string,
  range: { start: string; end: string },
): Promise<Session[]> {
  return db.queryRows(sql`
    ${selectSessions(practiceId)} AND session.client_id = ${clientId}
      AND session.created_at BETWEEN ${range.start} AND ${range.end}`);
}

export async function insertSession(
  { db, practiceId }: WriteScope,
  session: Booking & Pick<Session, "id" | "clientId" | "petId" | "bookedBy">,
  createdAt: Date,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO video_sessions (practice_id, id, client_id, pet_id, host_id, booked_by,
      scheduled_at, duration_min, created_at)
    VALUES (${practiceId}, ${session.id}, ${session.clientId}, ${session.petId}, ${session.hostId},
      ${session.bookedBy}, ${session.scheduledAt}, ${session.durationMin}, ${createdAt})`);
}

async function updateSession(
  { db, practiceId }: WriteScope,
  sessionId: string,
  assignments: Sql,
  condition = sql`true`,
): Promise<void> {
  await db.execute(sql`
    UPDATE video_sessions session SET ${assignments}
    WHERE practice_id = ${practiceId} AND id = ${sessionId} AND ${condition}`);
}

export function updateBooking(
  scope: WriteScope,
  sessionId: string,
  { hostId, scheduledAt, durationMin }: Booking,
): Promise<void> {
  return updateSession(
    scope,
    sessionId,
    sql`host_id = ${hostId}, scheduled_at = ${scheduledAt}, duration_min = ${durationMin}`,
    IS_OPEN,
  );
}

export function markSessionLive(
  scope: WriteScope,
  sessionId: string,
  vcprId: string,
): Promise<void> {
  return updateSession(
    scope,
    sessionId,
    sql`status = 'live', started_at = ${scope.now}, vcpr_id = ${vcprId}`,
    sql`status = 'scheduled'`,
  );
}

export function markSessionMet(scope: WriteScope, sessionId: string): Promise<void> {
  return updateSession(
    scope,
    sessionId,
    sql`met_at = ${scope.now}`,
    sql`status = 'live' AND met_at IS NULL`,
  );
}

export function markSessionEnded(
  scope: WriteScope,
  sessionId: string,
  endedAt: Date,
): Promise<void> {
  return updateSession(
    scope,
    sessionId,
    sql`status = 'ended', ended_at = ${endedAt}`,
    sql`status = 'live'`,
  );
}

export function markSessionUnattended(
  scope: WriteScope,
  sessionId: string,
  status: "missed" | "cancelled",
): Promise<void> {
  return updateSession(scope, sessionId, sql`status = ${status}`, sql`status = 'scheduled'`);
}

export function setSessionNotes(
  scope: WriteScope,
  sessionId: string,
  notes: string,
): Promise<void> {
  return updateSession(scope, sessionId, sql`notes = ${notes}`, sql`notes <> ${notes}`);
}

/** Publishes a session again after a change to its participants. */
export function touchSession(scope: WriteScope, sessionId: string): Promise<void> {
  return updateSession(scope, sessionId, sql`revision = claim_revision(practice_id)`);
}

export async function saveParticipant(
  { db, practiceId }: WriteScope,
  sessionId: string,
  participant: Participant,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO session_participants (practice_id, session_id, participant_id, participant_type,
      name, state, connection_id, audio_enabled, video_enabled, entered_at, last_seen_at)
    VALUES (${practiceId}, ${sessionId}, ${participant.id}, ${participant.type}, ${participant.name},
      ${participant.state}, ${participant.connectionId}, ${participant.audioEnabled},
      ${participant.videoEnabled}, ${participant.enteredAt}, ${participant.lastSeenAt})
    ON CONFLICT (session_id, participant_id, practice_id) DO UPDATE SET state = excluded.state,
      connection_id = excluded.connection_id, audio_enabled = excluded.audio_enabled,
      video_enabled = excluded.video_enabled, entered_at = excluded.entered_at,
      last_seen_at = excluded.last_seen_at`);
}
