import { io } from "socket.io-client";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Credentials } from "../api/client";
import {
  createError,
  hasErrorCode,
  isAccessError,
  RequestError,
  type SerializedError,
} from "../api/errors";
import { SECOND_MS } from "../durations";
import type { CommonProtocol, ResultOf } from "./events";

const ACK_TIMEOUT_MS = 10 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 8 * SECOND_MS;
const MIN_PROBE_TIMEOUT_MS = SECOND_MS;
const HANDSHAKE_RETRY_MS = SECOND_MS;

/** `online` means that the server itself answered. `connecting` is only the initial state. */
type ConnectionStatus = "connecting" | "online" | "offline";

export interface Connection<Protocol extends CommonProtocol> {
  store: StoreApi<{ status: ConnectionStatus }>;
  /** Rejects with a `RequestError`. Nothing is buffered while offline. */
  sendRequest<Name extends keyof Protocol["requests"] & string>(
    name: Name,
    payload: Protocol["requests"][Name],
  ): Promise<ResultOf<Protocol, Name>>;
  /** Sends without waiting for an acknowledgement; dropped while offline. */
  emitEvent<Name extends keyof Protocol["requests"] & string>(
    name: Name,
    payload: Protocol["requests"][Name],
  ): void;
  /** Returns a function that removes the listener. */
  addListener<Name extends keyof Protocol["events"] & string>(
    name: Name,
    listener: (payload: Protocol["events"][Name]) => void,
  ): () => void;
  /** Tests the socket now, and reconnects without backoff if it is dead. */
  probeServer(): void;
  open(): void;
  close(): void;
}

interface ConnectionOptions {
  url: string;
  credentials: Credentials;
  /** Called with the server's revision after each connect and heartbeat. */
  onHeartbeat: (revision: number) => void;
  onAccessLost: (error: RequestError) => void;
}

export function createConnection<Protocol extends CommonProtocol>(
  options: ConnectionOptions,
): Connection<Protocol> {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: "connecting" }));
  const socket = io(options.url, {
    auth: options.credentials,
    // Polling would need sticky routing between servers.
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 200,
    reconnectionDelayMax: 2 * SECOND_MS,
    timeout: ACK_TIMEOUT_MS,
  });
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  let handshakeRetryTimer: ReturnType<typeof setTimeout> | undefined;
  let isOpen = false;
  let roundTripMs = 0;

  function parseServerError(serialized: SerializedError): RequestError {
    const error = new RequestError(serialized);
    if (isAccessError(error)) options.onAccessLost(error);
    return error;
  }

  async function sendRequest<Result>(
    name: string,
    payload: unknown,
    timeoutMs = ACK_TIMEOUT_MS,
  ): Promise<Result> {
    if (!socket.connected) throw createError("unreachable");
    const answer = (await socket
      .timeout(timeoutMs)
      .emitWithAck(name, payload)
      .catch(() => Promise.reject(createError("unreachable")))) as object | SerializedError;
    if ("error" in answer) throw parseServerError(answer);
    return answer as Result;
  }

  function reconnectSocket(): void {
    if (isOpen) socket.disconnect().connect();
  }

  async function sendHeartbeat(timeoutMs: number): Promise<void> {
    const socketId = socket.id;
    const startTime = Date.now();
    try {
      const { revision } = await sendRequest<{ revision: number }>("heartbeat", {}, timeoutMs);
      roundTripMs = Date.now() - startTime;
      options.onHeartbeat(revision);
    } catch (error) {
      const isSameSocket = socket.connected && socket.id === socketId;
      if (isSameSocket && hasErrorCode(error, "unreachable")) reconnectSocket();
    }
  }

  socket.on("connect", () => {
    store.setState({ status: "online" });
    void sendHeartbeat(ACK_TIMEOUT_MS);
  });
  socket.on("disconnect", (reason) => {
    store.setState({ status: "offline" });
    // The next handshake reports why the server closed the socket.
    if (reason === "io server disconnect") socket.connect();
  });
  socket.on("connect_error", (error: Error & { data?: SerializedError }) => {
    store.setState({ status: "offline" });
    // Socket.IO retries transport errors, but not a handshake that the server failed.
    if (error.data && !isAccessError(parseServerError(error.data))) {
      handshakeRetryTimer = setTimeout(reconnectSocket, HANDSHAKE_RETRY_MS);
    }
  });

  return {
    store,
    sendRequest,
    emitEvent(name: string, payload: unknown) {
      if (socket.connected) socket.emit(name, payload);
    },
    addListener(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    probeServer() {
      if (socket.connected) void sendHeartbeat(MIN_PROBE_TIMEOUT_MS + 4 * roundTripMs);
      else reconnectSocket();
    },
    open() {
      isOpen = true;
      heartbeatTimer = setInterval(() => void sendHeartbeat(ACK_TIMEOUT_MS), HEARTBEAT_INTERVAL_MS);
      socket.connect();
    },
    close() {
      isOpen = false;
      clearInterval(heartbeatTimer);
      clearTimeout(handshakeRetryTimer);
      socket.disconnect();
    },
  };
}
