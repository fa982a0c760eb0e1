import { randomUUID } from "node:crypto";

import { createError, createFieldError } from "@longlead/shared/api/errors";
import { MINUTE_MS } from "@longlead/shared/durations";
import { MAX_CONSULT_NOTES_LENGTH } from "@longlead/shared/limits";
import { mergeNotes } from "@longlead/shared/rules/notesMerge";
import {
  canChangeSession,
  canEndSession,
  isSessionOpen,
} from "@longlead/shared/rules/sessionState";
import type { Member } from "@longlead/shared/schemas/practices";
import type {
  NotesUpdate,
  Session,
  SessionInput,
  SessionUpdate,
} from "@longlead/shared/schemas/sessions";

import { writePractice } from "../changes/service";
import { getClient } from "../clients/queries";
import type { PracticeScope, Transaction } from "../context";
import { recordActivity } from "../conversations/queries";
import { listActiveMembers } from "../practices/memberQueries";
import { settleSession } from "./lifecycle";
import { notifyClient } from "./notices";
import {
  findSession,
  getSession,
  insertSession,
  markSessionEnded,
  markSessionUnattended,
  setSessionNotes,
  updateBooking,
} from "./queries";

/** Allows for a slow request and a device clock that is slightly behind. */
const PAST_TIME_TOLERANCE_MS = MINUTE_MS;

function resolveStartTime({ now }: Transaction, requestedTime: string): string {
  if (requestedTime === "now") return now.toISOString();
  if (Date.parse(requestedTime) < now.getTime() - PAST_TIME_TOLERANCE_MS)
    throw createFieldError("scheduledAt", "This time has already passed.");
  return new Date(requestedTime).toISOString();
}

async function assertActiveMember(transaction: Transaction, hostId: string): Promise<void> {
  const members = await listActiveMembers(transaction);
  if (!members.some(({ id }) => id === hostId))
    throw createError("not_found", { message: "This host is not a member of the practice." });
}

export function createSession(
  scope: PracticeScope,
  booker: Member,
  input: SessionInput,
): Promise<Session> {
  return writePractice(scope, async (transaction) => {
    const id = input.id ?? randomUUID();
    const existing = await findSession(transaction, id);
    if (existing) return existing;

    const client = await getClient(transaction, input.clientId);
    const pet = client.pets.find((candidate) => candidate.id === input.petId);
    if (!pet)
      throw createError("not_found", { message: "This pet is not on the client's record." });
    const hostId = input.hostId ?? booker.id;
    await assertActiveMember(transaction, hostId);
    const scheduledAt = resolveStartTime(transaction, input.scheduledAt ?? "now");

    const createdAt = await recordActivity(transaction, client.conversationId, {
      preview: { kind: "session", text: pet.name },
      effect: "neutral",
    });
    await insertSession(
      transaction,
      { ...input, id, hostId, scheduledAt, bookedBy: booker.id },
      createdAt,
    );
    await settleSession(transaction, id);
    const session = await getSession(transaction, id);
    await notifyClient(transaction, booker.id, session, input.scheduledAt ? "booked" : "starting");
    return session;
  });
}

/** Runs `change` on a session under the practice's lock, and returns the updated session. */
function changeSession(
  scope: PracticeScope,
  sessionId: string,
  change: (transaction: Transaction, session: Session) => Promise<void>,
): Promise<Session> {
  return writePractice(scope, async (transaction) => {
    await change(transaction, await getSession(transaction, sessionId));
    return getSession(transaction, sessionId);
  });
}

function assertScheduled(session: Session): void {
  if (!isSessionOpen(session)) throw createError("session_closed");
  if (session.status === "live")
    throw createError("wrong_state", { message: "This consult has already started." });
}

export function updateSession(
  scope: PracticeScope,
  member: Member,
  sessionId: string,
  update: SessionUpdate,
): Promise<Session> {
  return changeSession(scope, sessionId, async (transaction, session) => {
    if (!canChangeSession(session, member)) throw createError("host_required");
    if (!isSessionOpen(session)) throw createError("session_closed");
    if (update.scheduledAt) assertScheduled(session);
    if (update.hostId) await assertActiveMember(transaction, update.hostId);

    const isNewTime =
      update.scheduledAt !== undefined && update.scheduledAt !== session.scheduledAt;
    const scheduledAt =
      update.scheduledAt && isNewTime
        ? resolveStartTime(transaction, update.scheduledAt)
        : session.scheduledAt;
    await updateBooking(transaction, sessionId, {
      scheduledAt,
      hostId: update.hostId ?? session.hostId,
      durationMin: update.durationMin ?? session.durationMin,
    });
    if (!isNewTime) return;
    await settleSession(transaction, sessionId);
    await notifyClient(
      transaction,
      member.id,
      { ...session, scheduledAt },
      update.scheduledAt === "now" ? "starting" : "rescheduled",
    );
  });
}

export function cancelSession(
  scope: PracticeScope,
  member: Member,
  sessionId: string,
): Promise<Session> {
  return changeSession(scope, sessionId, async (transaction, session) => {
    if (!canChangeSession(session, member)) throw createError("host_required");
    if (session.status === "cancelled") return;
    assertScheduled(session);
    await markSessionUnattended(transaction, sessionId, "cancelled");
    await notifyClient(transaction, member.id, session, "cancelled");
  });
}

export function endSession(
  scope: PracticeScope,
  member: Member,
  sessionId: string,
): Promise<Session> {
  return changeSession(scope, sessionId, async (transaction, session) => {
    if (!canEndSession(session, member)) throw createError("host_required");
    if (!session.startedAt)
      throw createError("wrong_state", { message: "This consult has not started." });
    await markSessionEnded(transaction, sessionId, transaction.now);
  });
}

export function saveNotes(
  scope: PracticeScope,
  sessionId: string,
  { notes, baseNotes }: NotesUpdate,
): Promise<Session> {
  return changeSession(scope, sessionId, async (transaction, session) => {
    const mergedNotes = mergeNotes({ base: baseNotes, local: notes, remote: session.notes });
    if (mergedNotes.length > MAX_CONSULT_NOTES_LENGTH) {
      throw createFieldError(
        "notes",
        "Together with a colleague's changes, these notes are too long to save.",
      );
    }
    await setSessionNotes(transaction, sessionId, mergedNotes);
  });
}
