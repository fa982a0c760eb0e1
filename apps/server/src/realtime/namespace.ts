import type { CommonProtocol } from "@longlead/shared/realtime/events";
import * as z from "zod";

import type { Caller, Context } from "../context";
import { normalizeError, parseInput } from "../http/errors";
import type { RequestTracker } from "../requestTracker";
import type { AppNamespace, AppSocket, RequestHandlers, SocketData } from "./socketTypes";

const handshakeSchema = z.object({
  token: z.string().catch(""),
  practiceId: z.string().optional().catch(undefined),
});

export interface NamespaceDefinition<Protocol extends CommonProtocol, SocketCaller extends Caller> {
  authenticateSocket: (
    context: Context,
    handshake: z.infer<typeof handshakeSchema>,
  ) => Promise<SocketData<SocketCaller>>;
  getRoom: (data: SocketData<SocketCaller>) => string;
  schemas: { [Name in keyof Protocol["requests"]]: z.ZodType<Protocol["requests"][Name]> };
  handlers: RequestHandlers<Protocol, SocketCaller>;
}

export function attachNamespace<Protocol extends CommonProtocol, SocketCaller extends Caller>(
  context: Context,
  namespace: AppNamespace,
  definition: NamespaceDefinition<Protocol, SocketCaller>,
  { trackRequest }: RequestTracker,
): void {
  type RequestName = keyof Protocol["requests"] & string;

  async function answerRequest(
    socket: AppSocket<SocketCaller>,
    name: RequestName,
    payload: unknown,
  ): Promise<unknown> {
    const { caller } = socket.data;
    try {
      if (caller.type === "client")
        await context.rateLimiter.consumePoint("eventsPerClient", caller.id);
      return (
        (await definition.handlers[name](socket, parseInput(definition.schemas[name], payload))) ??
        {}
      );
    } catch (error) {
      return normalizeError(
        error,
        context.logger.child({ requestId: socket.id, event: name }),
      ).toJSON();
    }
  }

  namespace.use((socket, next) => {
    const handshake = handshakeSchema.parse(socket.handshake.auth);
    trackRequest(definition.authenticateSocket(context, handshake)).then(
      (data) => {
        socket.data = data;
        next();
      },
      (error: unknown) => {
        const requestError = normalizeError(error, context.logger);
        next(Object.assign(new Error(requestError.message), { data: requestError.toJSON() }));
      },
    );
  });

  namespace.on("connection", (untypedSocket) => {
    const socket = untypedSocket as AppSocket<SocketCaller>;
    void socket.join(definition.getRoom(socket.data));
    for (const name of Object.keys(definition.schemas) as RequestName[]) {
      socket.on<string>(name, (payload: unknown, acknowledge: unknown) => {
        void trackRequest(answerRequest(socket, name, payload)).then((answer) => {
          if (typeof acknowledge === "function") (acknowledge as (answer: unknown) => void)(answer);
        });
      });
    }
  });
}
