import { conversationsApi } from "@longlead/shared/api/conversations";

import { defineRoute } from "../http/route";
import { getThreadPage, listInbox, markDone, markRead } from "./service";

export const conversationRoutes = [
  defineRoute(conversationsApi.listConversations, ({ scope, query }) => listInbox(scope, query)),
  defineRoute(conversationsApi.getThreadPage, ({ scope, id, query }) =>
    getThreadPage(scope, id, query),
  ),
  defineRoute(conversationsApi.markRead, ({ scope, id, body }) =>
    markRead(scope, id, body.seenThrough),
  ),
  defineRoute(conversationsApi.markDone, ({ scope, id, body }) =>
    markDone(scope, id, body.seenThrough),
  ),
];
