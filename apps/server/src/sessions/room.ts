import { randomUUID } from "node:crypto";

import { createError } from "@longlead/shared/api/errors";
import { MAX_ROOM_PARTICIPANTS } from "@longlead/shared/limits";
import { getJoinBlocker, isInRoom, isSessionOpen } from "@longlead/shared/rules/sessionState";
import type { Admission, Departure, Presence, Roster } from "@longlead/shared/schemas/room";
import type { Participant, Session } from "@longlead/shared/schemas/sessions";

import { writePractice } from "../changes/service";
import { findActiveVcpr } from "../clients/vcprQueries";
import type { Caller, PracticeScope, Transaction } from "../context";
import { issueAdmission, readRoomToken, type Seat } from "./admission";
import { settleSession } from "./lifecycle";
import {
  getSession,
  markSessionLive,
  markSessionMet,
  saveParticipant,
  touchSession,
} from "./queries";
import { buildRoster } from "./roster";

/** A client reaches only their own sessions. */
async function getCallerSession(
  transaction: Transaction,
  caller: Caller,
  sessionId: string,
): Promise<Session> {
  const session = await getSession(transaction, sessionId);
  if (caller.type === "client" && session.clientId !== caller.id) throw createError("not_found");
  return session;
}

/** One seat is always kept for the client. */
function assertFreeSeat(session: Session, caller: Caller): void {
  const otherMembers = session.participants.filter(
    (participant) =>
      participant.type === "member" && participant.id !== caller.id && isInRoom(participant),
  );
  if (caller.type === "member" && otherMembers.length >= MAX_ROOM_PARTICIPANTS - 1)
    throw createError("room_full");
}

function findParticipant(session: Session, caller: Caller): Participant | undefined {
  return session.participants.find(({ id }) => id === caller.id);
}

/** Records a heartbeat. The session is published again only if something else changed too. */
async function updateParticipant(
  transaction: Transaction,
  session: Session,
  caller: Caller,
  changes: Partial<Participant>,
): Promise<void> {
  const lastSeenAt = transaction.now.toISOString();
  const { id, type, name } = caller;
  const current = findParticipant(session, caller) ?? {
    id,
    type,
    name,
    state: "left",
    connectionId: null,
    audioEnabled: true,
    videoEnabled: true,
    enteredAt: null,
    lastSeenAt,
  };
  await saveParticipant(transaction, session.id, { ...current, ...changes, lastSeenAt });

  const changedKeys = (Object.keys(changes) as (keyof Participant)[]).filter(
    (key) => changes[key] !== current[key],
  );
  if (changedKeys.length > 0) await touchSession(transaction, session.id);
  // Arriving adds a presence deadline, and leaving may empty the room.
  if (current.state === "left" || changes.state === "left")
    await settleSession(transaction, session.id);
}

export async function joinSession(
  scope: PracticeScope,
  caller: Caller,
  sessionId: string,
): Promise<Admission> {
  const admission = await writePractice(scope, async (transaction) => {
    const session = await getCallerSession(transaction, caller, sessionId);
    const vcpr = await findActiveVcpr(transaction, session.petId);
    const blocker = getJoinBlocker(session, vcpr !== undefined, transaction.now.getTime());
    if (blocker && !(blocker === "relationship_required" && caller.type === "client"))
      throw createError(blocker);
    if (!vcpr) {
      // This commits before the refusal, so that staff see the client waiting.
      await updateParticipant(transaction, session, caller, {
        state: "waiting",
        connectionId: null,
      });
      return null;
    }

    assertFreeSeat(session, caller);
    const connectionId = randomUUID();
    await markSessionLive(transaction, sessionId, vcpr.id);
    await updateParticipant(transaction, session, caller, { state: "admitted", connectionId });
    return issueAdmission(transaction, caller, { sessionId, connectionId }, session.roomName);
  });
  if (!admission) throw createError("relationship_required");
  return admission;
}

/** Enters the room or stays in it. The gate is checked every time. */
export function recordPresence(
  scope: PracticeScope,
  caller: Caller,
  presence: Presence,
): Promise<{ seat: Seat; roster: Roster; admission: Admission }> {
  return writePractice(scope, async (transaction) => {
    const seat = readRoomToken(scope, caller, presence.token);
    const session = await getCallerSession(transaction, caller, seat.sessionId);
    if (session.roomName !== presence.roomName) throw createError("room_token_invalid");
    const hasVcpr = (await findActiveVcpr(transaction, session.petId)) !== undefined;
    const blocker = getJoinBlocker(session, hasVcpr, transaction.now.getTime());
    if (blocker) throw createError(blocker);
    const participant = findParticipant(session, caller);
    if (participant?.connectionId !== seat.connectionId) throw createError("connection_replaced");
    assertFreeSeat(session, caller);

    await updateParticipant(transaction, session, caller, {
      state: "present",
      audioEnabled: presence.audioEnabled,
      videoEnabled: presence.videoEnabled,
      enteredAt: participant.enteredAt ?? transaction.now.toISOString(),
    });
    const isOtherSidePresent = session.participants.some(
      ({ type, state }) => type !== caller.type && state === "present",
    );
    if (isOtherSidePresent && !session.metAt) await markSessionMet(transaction, session.id);

    const roster = buildRoster(await getSession(transaction, session.id));
    return { seat, roster, admission: issueAdmission(transaction, caller, seat, session.roomName) };
  });
}

export function leaveRoom(
  scope: PracticeScope,
  caller: Caller,
  { sessionId, connectionId }: Departure,
): Promise<void> {
  return writePractice(scope, async (transaction) => {
    const session = await getCallerSession(transaction, caller, sessionId);
    // A replaced connection must not remove the one that replaced it.
    if (isSessionOpen(session) && findParticipant(session, caller)?.connectionId === connectionId) {
      await updateParticipant(transaction, session, caller, { state: "left", connectionId: null });
    }
  });
}
