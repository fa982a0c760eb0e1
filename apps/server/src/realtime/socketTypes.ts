import type { CommonProtocol, ResultOf } from "@longlead/shared/realtime/events";
import type { DefaultEventsMap, Namespace, Socket } from "socket.io";

import type { Caller, PracticeScope } from "../context";

export interface SocketData<SocketCaller extends Caller = Caller> {
  scope: PracticeScope;
  caller: SocketCaller;
  /** Set while the socket is in a video room. */
  seat?: { sessionId: string; connectionId: string };
}

export type AppSocket<SocketCaller extends Caller = Caller> = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData<SocketCaller>
>;

export type AppNamespace = Namespace<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;

export interface Namespaces {
  staff: AppNamespace;
  companion: AppNamespace;
}

export type RequestSocket<SocketCaller extends Caller = Caller> = Pick<
  AppSocket<SocketCaller>,
  "data" | "join" | "leave"
>;

export type RequestHandlers<Protocol extends CommonProtocol, SocketCaller extends Caller> = {
  [Name in keyof Protocol["requests"]]: (
    socket: RequestSocket<SocketCaller>,
    payload: Protocol["requests"][Name],
  ) => Promise<ResultOf<Protocol, Name>> | ResultOf<Protocol, Name>;
};
