import { companionApi } from "@longlead/shared/api/companion";

import { defineRoute } from "../http/route";
import { storeUpload } from "../media/service";
import { joinSession } from "../sessions/room";
import { redeemLinkCode } from "./invites";
import { getAppMessage } from "./queries";
import { getClientMedia, getHome, listClientMessages } from "./service";
import { toCompanionMessage } from "./views";

export const companionRoutes = [
  defineRoute(companionApi.redeemLinkCode, ({ scope, body, remoteAddress }) =>
    redeemLinkCode(scope, body.code, remoteAddress),
  ),
  defineRoute(companionApi.getHome, ({ scope, caller }) => getHome(scope, caller)),
  defineRoute(companionApi.listMessages, ({ scope, caller, query }) =>
    listClientMessages(scope, caller, query),
  ),
  defineRoute(companionApi.getMessage, async ({ scope, caller, id }) =>
    toCompanionMessage(await getAppMessage(scope, caller, { id })),
  ),
  defineRoute(companionApi.uploadMedia, ({ scope, caller, body }) =>
    storeUpload(scope, caller, body),
  ),
  defineRoute(companionApi.downloadMedia, ({ scope, caller, id }) =>
    getClientMedia(scope, caller, id),
  ),
  defineRoute(companionApi.joinSession, ({ scope, caller, id }) => joinSession(scope, caller, id)),
];
