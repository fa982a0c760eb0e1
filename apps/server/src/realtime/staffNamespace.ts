import { type StaffProtocol, staffRequestSchemas } from "@longlead/shared/realtime/events";

import { authenticateStaff } from "../auth/access";
import { getRevision } from "../changes/queries";
import type { MemberCaller } from "../context";
import { sendMessage } from "../messages/service";
import { roomHandlers } from "../sessions/roomHandlers";
import type { NamespaceDefinition } from "./namespace";
import { getStaffRoom } from "./rooms";

export const staffNamespace: NamespaceDefinition<StaffProtocol, MemberCaller> = {
  authenticateSocket: (context, { token, practiceId }) =>
    authenticateStaff(context, token, practiceId),
  getRoom: ({ scope }) => getStaffRoom(scope.practiceId),
  schemas: staffRequestSchemas,
  handlers: {
    ...roomHandlers,
    heartbeat: async ({ data }) => ({ revision: await getRevision(data.scope) }),
    "message:send": ({ data }, input) => sendMessage(data.scope, data.caller, input),
    typing: ({ data: { scope, caller } }, { conversationId, isAppChat }) =>
      scope.bus.publishMessage({
        type: "typing",
        practiceId: scope.practiceId,
        event: { conversationId, typistId: caller.id, typistName: caller.name },
        isVisibleToClient: isAppChat,
      }),
  },
};
