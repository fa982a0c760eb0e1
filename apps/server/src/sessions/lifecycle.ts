import {
  getDueStatus,
  getNoShowDeadline,
  isInRoom,
  isSessionOpen,
  PRESENCE_TIMEOUT_MS,
} from "@longlead/shared/rules/sessionState";
import type { Participant, Session } from "@longlead/shared/schemas/sessions";

import { writePractice } from "../changes/service";
import type { PracticeScope, Transaction } from "../context";
import { enqueueJob, type JobInput } from "../jobs/queue";
import {
  getSession,
  listOpenSessions,
  markSessionEnded,
  markSessionUnattended,
  saveParticipant,
  touchSession,
} from "./queries";

/** Time during which this server could not hear heartbeats does not count against a participant. */
function getPresenceDeadline({ availability }: Transaction, participant: Participant): number {
  return (
    Math.max(Date.parse(participant.lastSeenAt), availability.since.getTime()) + PRESENCE_TIMEOUT_MS
  );
}

/** Marks participants whose heartbeat has stopped as gone, and returns the others. */
async function expireParticipants(
  transaction: Transaction,
  session: Session,
): Promise<Participant[]> {
  const remaining: Participant[] = [];
  for (const participant of session.participants.filter(({ state }) => state !== "left")) {
    if (getPresenceDeadline(transaction, participant) > transaction.now.getTime()) {
      remaining.push(participant);
    } else {
      await saveParticipant(transaction, session.id, { ...participant, state: "left" });
      await touchSession(transaction, session.id);
    }
  }
  return remaining;
}

/** Applies every deadline that has passed, and schedules a durable job for the next one. */
export async function settleSession(transaction: Transaction, sessionId: string): Promise<void> {
  const session = await getSession(transaction, sessionId);
  if (!isSessionOpen(session)) return;
  const now = transaction.now.getTime();
  const participants = await expireParticipants(transaction, session);
  const dueStatus = getDueStatus(session, participants.some(isInRoom), now);

  if (dueStatus === "missed") {
    await markSessionUnattended(transaction, sessionId, "missed");
  } else if (dueStatus === "ended") {
    const lastSeenTime = Math.max(
      ...session.participants.map(({ lastSeenAt }) => Date.parse(lastSeenAt)),
    );
    await markSessionEnded(transaction, sessionId, new Date(lastSeenTime));
  } else {
    const deadlines = [
      getNoShowDeadline(session),
      ...participants.map((participant) => getPresenceDeadline(transaction, participant)),
    ];
    const runAt = new Date(Math.min(...deadlines.filter((deadline) => deadline > now)));
    await enqueueJob(transaction, "settleSession", { sessionId }, { key: sessionId, runAt });
  }
}

export function runSessionDeadline(
  scope: PracticeScope,
  { sessionId }: JobInput<"settleSession">,
): Promise<void> {
  return writePractice(scope, (transaction) => settleSession(transaction, sessionId));
}

/** Cancels the client's matching scheduled sessions, and ends the matching live ones. */
export async function closeSessions(
  transaction: Transaction,
  clientId: string,
  isMatch: (session: Session) => boolean,
): Promise<void> {
  for (const session of (await listOpenSessions(transaction, clientId)).filter(isMatch)) {
    if (session.status === "live") await markSessionEnded(transaction, session.id, transaction.now);
    else await markSessionUnattended(transaction, session.id, "cancelled");
  }
}
