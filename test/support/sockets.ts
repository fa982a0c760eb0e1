import type { Credentials } from "@longlead/shared/api/client";
import { COMPANION_NAMESPACE } from "@longlead/shared/realtime/events";
import { io, type Socket } from "socket.io-client";

const openSockets = new Set<Socket>();

/** A bare Socket.IO client. Credentials without a practice id connect as a companion. */
export async function connectSocket(
  serverUrl: string,
  credentials: Credentials,
  namespace = credentials.practiceId ? "/" : COMPANION_NAMESPACE,
): Promise<Socket> {
  const socket = io(serverUrl + namespace, {
    auth: credentials,
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
  });
  openSockets.add(socket);
  await new Promise<void>((resolve, reject) =>
    socket.once("connect", resolve).once("connect_error", reject),
  );
  return socket;
}

export async function connectRecordingSocket(serverUrl: string, credentials: Credentials) {
  const socket = await connectSocket(serverUrl, credentials);
  const events: { name: string; payload: any }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));
  return {
    socket,
    events,
    listPayloads: (name: string) =>
      events.filter((event) => event.name === name).map((event) => event.payload),
    sendRequest: (name: string, payload: unknown = {}) =>
      socket.timeout(20_000).emitWithAck(name, payload),
  };
}

export function closeSockets(): void {
  for (const socket of openSockets) socket.disconnect();
  openSockets.clear();
}
