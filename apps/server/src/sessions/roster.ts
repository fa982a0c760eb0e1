import type { Roster } from "@longlead/shared/schemas/room";
import type { Session } from "@longlead/shared/schemas/sessions";

/** Clients receive the roster too, so it lists its fields explicitly. */
export function buildRoster({ id, version, status, participants }: Session): Roster {
  const entries = participants.flatMap(
    ({ state, connectionId, type, name, audioEnabled, videoEnabled }) =>
      state === "present" && connectionId
        ? { connectionId, type, name, audioEnabled, videoEnabled }
        : [],
  );
  return { sessionId: id, version, status, entries };
}
