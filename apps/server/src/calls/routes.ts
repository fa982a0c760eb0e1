import { callsApi } from "@longlead/shared/api/calls";

import { attachClients } from "../clients/queries";
import { defineRoute } from "../http/route";
import { getCall, listCalls } from "./queries";
import { hangUpCall, placeCall, reportDeviceCall, saveCallNote } from "./service";

export const callRoutes = [
  defineRoute(callsApi.listCalls, async ({ scope, query }) =>
    attachClients(scope, await listCalls(scope, query)),
  ),
  defineRoute(callsApi.placeCall, ({ scope, caller, body }) =>
    placeCall(scope, caller.member, body),
  ),
  defineRoute(callsApi.getCall, ({ scope, id }) => getCall(scope, id)),
  defineRoute(callsApi.saveCallNote, ({ scope, id, body }) => saveCallNote(scope, id, body.note)),
  defineRoute(callsApi.hangUpCall, ({ scope, caller, id }) => hangUpCall(scope, caller.id, id)),
  defineRoute(callsApi.reportDeviceCall, ({ scope, caller, id, body }) =>
    reportDeviceCall(scope, caller.id, id, body),
  ),
];
