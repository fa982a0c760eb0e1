import sql from "sql-template-tag";
import * as z from "zod";

import { authRoutes } from "../auth/routes";
import { callRoutes } from "../calls/routes";
import { callWebhookRoutes } from "../calls/webhookRoutes";
import { clientRoutes } from "../clients/routes";
import { companionRoutes } from "../companion/routes";
import { conversationRoutes } from "../conversations/routes";
import { mediaRoutes } from "../media/routes";
import { messageRoutes } from "../messages/routes";
import { messageWebhookRoutes } from "../messages/webhookRoutes";
import { practiceRoutes } from "../practices/routes";
import { sessionRoutes } from "../sessions/routes";
import { defineRoute, type Route } from "./route";

const healthRoute = defineRoute(
  {
    method: "GET",
    path: "/health",
    access: "public",
    summary: "Answer 200 while the database answers",
    response: z.object({ ok: z.boolean() }),
  },
  ({ scope }) => scope.db.getRow(sql`SELECT true AS ok`),
);

export const apiRoutes: Route[] = [
  healthRoute,
  ...authRoutes,
  ...practiceRoutes,
  ...clientRoutes,
  ...conversationRoutes,
  ...messageRoutes,
  ...mediaRoutes,
  ...sessionRoutes,
  ...callRoutes,
  ...companionRoutes,
  ...messageWebhookRoutes,
  ...callWebhookRoutes,
];
