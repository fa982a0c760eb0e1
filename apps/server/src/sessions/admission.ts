import { createHmac } from "node:crypto";

import { createError } from "@longlead/shared/api/errors";
import type { Admission } from "@longlead/shared/schemas/room";
import { addHours } from "date-fns/addHours";
import { getUnixTime } from "date-fns/getUnixTime";

import type { Caller, PracticeScope } from "../context";

/** Every heartbeat renews both the token and the relay credentials. */
const ADMISSION_LIFETIME_HOURS = 1;

export interface Seat {
  sessionId: string;
  connectionId: string;
}

interface RoomGrant extends Seat {
  practiceId: string;
  participantId: string;
}

/** coturn's `use-auth-secret` scheme. */
function buildIceServers(
  { settings }: PracticeScope,
  connectionId: string,
  expiresAt: Date,
): Admission["iceServers"] {
  if (!settings.TURN_URLS || !settings.TURN_SECRET) return [];
  const username = `${getUnixTime(expiresAt)}:${connectionId}`;
  return [
    {
      urls: settings.TURN_URLS,
      username,
      credential: createHmac("sha1", settings.TURN_SECRET).update(username).digest("base64"),
    },
  ];
}

export function issueAdmission(
  scope: PracticeScope,
  caller: Caller,
  { sessionId, connectionId }: Seat,
  roomName: string,
): Admission {
  const expiresAt = addHours(scope.clock.getDate(), ADMISSION_LIFETIME_HOURS);
  const grant: RoomGrant = {
    sessionId,
    connectionId,
    practiceId: scope.practiceId,
    participantId: caller.id,
  };
  return {
    token: scope.secrets.createGrant("room_token", grant, expiresAt),
    roomName,
    connectionId,
    iceServers: buildIceServers(scope, connectionId, expiresAt),
  };
}

export function readRoomToken(scope: PracticeScope, caller: Caller, token: string): Seat {
  const grant = scope.secrets.readGrant<RoomGrant>("room_token", token, scope.clock.getDate());
  if (grant?.participantId !== caller.id || grant.practiceId !== scope.practiceId)
    throw createError("room_token_invalid");
  return { sessionId: grant.sessionId, connectionId: grant.connectionId };
}
