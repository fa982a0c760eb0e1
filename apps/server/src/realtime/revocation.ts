import { listValidCredentials } from "../auth/queries";
import type { Context } from "../context";
import { leaveRoom } from "../sessions/room";
import type { Namespaces } from "./socketTypes";

/** Closes every socket whose token has expired or whose member or client has lost access. */
export async function disconnectRevokedSockets(
  context: Context,
  { staff, companion }: Namespaces,
): Promise<void> {
  const sockets = [...staff.sockets.values(), ...companion.sockets.values()];
  if (sockets.length === 0) return;

  const tokenHashes = [...new Set(sockets.map(({ data }) => data.caller.tokenHash))];
  const credentials = await listValidCredentials(context.db, tokenHashes, context.clock.getDate());
  const validKeys = new Set(credentials.map(({ tokenHash, practiceId }) => tokenHash + practiceId));
  const revokedSockets = sockets.filter(
    ({ data }) => !validKeys.has(data.caller.tokenHash + data.scope.practiceId),
  );

  for (const socket of revokedSockets) socket.disconnect();
  // Media flows peer to peer, so the others have to be told to drop this participant.
  for (const { data } of revokedSockets) {
    if (data.seat) await leaveRoom(data.scope, data.caller, data.seat);
  }
}
