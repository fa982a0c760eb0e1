import { messagesApi } from "@longlead/shared/api/messages";
import * as z from "zod";

import { defineRoute } from "../http/route";
import { getMediaFile } from "./queries";
import { getGrantedMedia, storeUpload } from "./service";

export const mediaRoutes = [
  defineRoute(messagesApi.uploadMedia, ({ scope, caller, body }) =>
    storeUpload(scope, caller, body),
  ),
  defineRoute(messagesApi.downloadMedia, ({ scope, id, query }) =>
    getMediaFile(scope, id, query.variant),
  ),
  defineRoute(
    {
      method: "GET",
      path: "/provider-media",
      access: "public",
      summary: "Serve an outgoing MMS attachment to the provider, by an expiring grant",
      query: z.object({ grant: z.string().max(1000) }),
      response: "bytes",
    },
    ({ scope, query }) => getGrantedMedia(scope, query.grant),
  ),
];
