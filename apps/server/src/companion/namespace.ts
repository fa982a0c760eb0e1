import { type CompanionProtocol, companionRequestSchemas } from "@longlead/shared/realtime/events";

import type { ClientCaller } from "../context";
import type { NamespaceDefinition } from "../realtime/namespace";
import { getClientRoom } from "../realtime/rooms";
import { roomHandlers } from "../sessions/roomHandlers";
import { authenticateClient } from "./access";
import { getVisibleRevision } from "./queries";
import { recordDelivery, sendClientMessage } from "./service";

export const companionNamespace: NamespaceDefinition<CompanionProtocol, ClientCaller> = {
  authenticateSocket: (context, { token }) => authenticateClient(context, token),
  getRoom: ({ scope, caller }) => getClientRoom(scope.practiceId, caller.conversationId),
  schemas: companionRequestSchemas,
  handlers: {
    ...roomHandlers,
    heartbeat: ({ data }) => getVisibleRevision(data.scope, data.caller),
    "message:send": ({ data }, content) => sendClientMessage(data.scope, data.caller, content),
    "message:delivered": ({ data }, { ids }) => recordDelivery(data.scope, data.caller, ids),
    typing: ({ data: { scope, caller } }) =>
      scope.bus.publishMessage({
        type: "typing",
        practiceId: scope.practiceId,
        event: {
          conversationId: caller.conversationId,
          typistId: caller.id,
          typistName: caller.name,
        },
        isVisibleToClient: false,
      }),
  },
};
