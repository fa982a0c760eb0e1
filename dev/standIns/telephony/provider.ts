import { once } from "node:events";

import { findFreePort, LOOPBACK, startHttpServer } from "../../support/httpServer";
import { API_BASE_PATH, createRestApi } from "./restApi";
import { createState, type TelephonyState } from "./state";

export interface TelephonyStandIn {
  state: TelephonyState;
  /** The Authorization header of each request that reached the separate media host. */
  mediaHostAuthorizations: (string | undefined)[];
  /** Refuses connections until `resumeService` is called. */
  suspendService: () => Promise<void>;
  resumeService: () => Promise<void>;
  close: () => Promise<void>;
}

export async function startTelephony(getDate: () => Date): Promise<TelephonyStandIn> {
  const state = createState(getDate);
  const mediaHostAuthorizations: (string | undefined)[] = [];
  const mediaHost = await startHttpServer((request, response) => {
    mediaHostAuthorizations.push(request.headers.authorization);
    const media = state.media.get(request.url?.slice(1) ?? "");
    response
      .writeHead(media ? 200 : 404, media && { "Content-Type": media.contentType })
      .end(media?.bytes);
  });
  const api = await startHttpServer(
    createRestApi(state, mediaHost.url),
    LOOPBACK,
    await findFreePort(),
  );
  state.baseUrl = api.url + API_BASE_PATH;

  return {
    state,
    mediaHostAuthorizations,
    suspendService: api.close,
    resumeService: async () =>
      void (await once(api.server.listen(api.port, LOOPBACK), "listening")),
    close: async () => void (await Promise.all([api.close(), mediaHost.close()])),
  };
}
