import { clientsApi } from "@longlead/shared/api/clients";

import { sendInvite } from "../companion/invites";
import { defineRoute } from "../http/route";
import { getClient, listClients } from "./queries";
import { confirmVcpr, getVcprHistory, withdrawVcpr } from "./relationships";
import {
  createClient,
  deleteClient,
  mergeUnknownClient,
  unlinkCompanion,
  updateClient,
} from "./service";

export const clientRoutes = [
  defineRoute(clientsApi.listClients, ({ scope, query }) => listClients(scope, query)),
  defineRoute(clientsApi.createClient, ({ scope, body }) => createClient(scope, body)),
  defineRoute(clientsApi.getClient, ({ scope, id }) => getClient(scope, id)),
  defineRoute(clientsApi.updateClient, ({ scope, caller, id, body }) =>
    updateClient(scope, caller, id, body),
  ),
  defineRoute(clientsApi.deleteClient, ({ scope, id }) => deleteClient(scope, id)),
  defineRoute(clientsApi.mergeClient, ({ scope, id, body }) =>
    mergeUnknownClient(scope, id, body.targetClientId),
  ),
  defineRoute(clientsApi.sendInvite, ({ scope, caller, id, body }) =>
    sendInvite(scope, caller, id, body),
  ),
  defineRoute(clientsApi.unlinkCompanion, ({ scope, id }) => unlinkCompanion(scope, id)),
  defineRoute(clientsApi.listVcprs, ({ scope, id }) => getVcprHistory(scope, id)),
  defineRoute(clientsApi.confirmVcpr, ({ scope, caller, id, body }) =>
    confirmVcpr(scope, caller.id, id, body.note),
  ),
  defineRoute(clientsApi.withdrawVcpr, ({ scope, caller, id, body }) =>
    withdrawVcpr(scope, caller.id, id, body.reason),
  ),
];
