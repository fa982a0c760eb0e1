import { sessionsApi } from "@longlead/shared/api/sessions";

import { attachClients } from "../clients/queries";
import { defineRoute } from "../http/route";
import { getSession, listSessions } from "./queries";
import { joinSession } from "./room";
import { cancelSession, createSession, endSession, saveNotes, updateSession } from "./service";

export const sessionRoutes = [
  defineRoute(sessionsApi.listSessions, async ({ scope, query }) =>
    attachClients(scope, await listSessions(scope, query)),
  ),
  defineRoute(sessionsApi.createSession, ({ scope, caller, body }) =>
    createSession(scope, caller.member, body),
  ),
  defineRoute(sessionsApi.getSession, ({ scope, id }) => getSession(scope, id)),
  defineRoute(sessionsApi.updateSession, ({ scope, caller, id, body }) =>
    updateSession(scope, caller.member, id, body),
  ),
  defineRoute(sessionsApi.joinSession, ({ scope, caller, id }) => joinSession(scope, caller, id)),
  defineRoute(sessionsApi.endSession, ({ scope, caller, id }) =>
    endSession(scope, caller.member, id),
  ),
  defineRoute(sessionsApi.cancelSession, ({ scope, caller, id }) =>
    cancelSession(scope, caller.member, id),
  ),
  defineRoute(sessionsApi.saveNotes, ({ scope, id, body }) => saveNotes(scope, id, body)),
];
