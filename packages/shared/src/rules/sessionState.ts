import { MINUTE_MS, SECOND_MS } from "../durations";
import type { Member } from "../schemas/practices";
import type { Participant, Session } from "../schemas/sessions";

const EARLY_JOIN_MS = 10 * MINUTE_MS;
const NO_SHOW_TIMEOUT_MS = 15 * MINUTE_MS;
export const PRESENCE_TIMEOUT_MS = 60 * SECOND_MS;

type SessionTiming = Pick<Session, "status" | "scheduledAt">;
type TimeSlot = Pick<Session, "scheduledAt" | "durationMin">;
type Actor = Pick<Member, "id" | "role">;

export function isSessionOpen(session: Pick<Session, "status">): boolean {
  return session.status === "scheduled" || session.status === "live";
}

export function getNoShowDeadline(session: SessionTiming): number {
  return Date.parse(session.scheduledAt) + NO_SHOW_TIMEOUT_MS;
}

export function getTimingBlocker(
  session: SessionTiming,
  now: number,
): "session_closed" | "session_not_open" | null {
  if (session.status === "live") return null;
  if (session.status !== "scheduled" || now >= getNoShowDeadline(session)) return "session_closed";
  return now < Date.parse(session.scheduledAt) - EARLY_JOIN_MS ? "session_not_open" : null;
}

export type JoinBlocker = "session_closed" | "session_not_open" | "relationship_required";

/** The Vcpr gate. Returns null only when the session may be joined at `now`. */
export function getJoinBlocker(
  session: SessionTiming,
  hasVcpr: boolean,
  now: number,
): JoinBlocker | null {
  return getTimingBlocker(session, now) ?? (hasVcpr ? null : "relationship_required");
}

export function isInRoom(participant: Pick<Participant, "state">): boolean {
  return participant.state === "admitted" || participant.state === "present";
}

/** The status that elapsed time and an empty room impose, or null if the session stays as it is. */
export function getDueStatus(
  session: SessionTiming & Pick<Session, "metAt">,
  isRoomOccupied: boolean,
  now: number,
): "missed" | "ended" | null {
  const isPastDeadline = now >= getNoShowDeadline(session);
  if (session.status === "scheduled") return isPastDeadline ? "missed" : null;
  if (session.status !== "live" || isRoomOccupied) return null;
  return session.metAt || isPastDeadline ? "ended" : null;
}

export function isClientWaiting(session: Pick<Session, "status" | "participants">): boolean {
  const hasClient = session.participants.some(
    ({ type, state }) => type === "client" && state !== "left",
  );
  const hasMember = session.participants.some(
    (participant) => participant.type === "member" && isInRoom(participant),
  );
  return isSessionOpen(session) && hasClient && !hasMember;
}

export function canEndSession(session: Pick<Session, "hostId">, actor: Actor): boolean {
  return actor.id === session.hostId || actor.role === "vet";
}

export function canChangeSession(
  session: Pick<Session, "hostId" | "bookedBy">,
  actor: Actor,
): boolean {
  return canEndSession(session, actor) || actor.id === session.bookedBy;
}

/** Returns null while the session is open, and when staff and client never met. */
export function getConsultSeconds({
  metAt,
  endedAt,
}: Pick<Session, "metAt" | "endedAt">): number | null {
  return metAt && endedAt
    ? Math.round((Date.parse(endedAt) - Date.parse(metAt)) / SECOND_MS)
    : null;
}

export function hasOverlap(first: TimeSlot, second: TimeSlot): boolean {
  const getEndTime = (slot: TimeSlot): number =>
    Date.parse(slot.scheduledAt) + slot.durationMin * MINUTE_MS;
  return (
    Date.parse(first.scheduledAt) < getEndTime(second) &&
    Date.parse(second.scheduledAt) < getEndTime(first)
  );
}
