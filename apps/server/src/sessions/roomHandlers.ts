import { createError } from "@longlead/shared/api/errors";
import type { CommonProtocol } from "@longlead/shared/realtime/events";

import type { Caller } from "../context";
import { getConnectionRoom, getSessionRoom } from "../realtime/rooms";
import type { RequestHandlers, RequestSocket } from "../realtime/socketTypes";
import type { Seat } from "./admission";
import { leaveRoom, recordPresence } from "./room";

function setSeat(socket: RequestSocket, seat: Seat | undefined): void {
  const { practiceId } = socket.data.scope;
  const listRooms = (target: Seat | undefined): string[] =>
    target
      ? [
          getSessionRoom(practiceId, target.sessionId),
          getConnectionRoom(practiceId, target.sessionId, target.connectionId),
        ]
      : [];

  for (const room of listRooms(socket.data.seat)) void socket.leave(room);
  void socket.join(listRooms(seat));
  socket.data.seat = seat;
}

export const roomHandlers: Omit<RequestHandlers<CommonProtocol, Caller>, "heartbeat"> = {
  async "room:presence"(socket, presence) {
    const { seat, roster, admission } = await recordPresence(
      socket.data.scope,
      socket.data.caller,
      presence,
    );
    setSeat(socket, seat);
    return { roster, admission };
  },

  "room:signal"({ data: { scope, seat } }, { connectionId, signal }) {
    if (!seat) throw createError("room_token_invalid");
    scope.bus.publishMessage({
      type: "signal",
      room: getConnectionRoom(scope.practiceId, seat.sessionId, connectionId),
      envelope: { connectionId: seat.connectionId, signal },
    });
  },

  async "room:leave"(socket, departure) {
    if (socket.data.seat?.connectionId === departure.connectionId) setSeat(socket, undefined);
    await leaveRoom(socket.data.scope, socket.data.caller, departure);
  },
};
