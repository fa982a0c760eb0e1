import { authApi } from "@longlead/shared/api/auth";

import { defineRoute } from "../http/route";
import { setPushToken } from "./queries";
import { buildReturnUrl, finishSignIn, getAccount, revokeToken, startSignIn } from "./service";

export const authRoutes = [
  defineRoute(authApi.startSignIn, ({ scope, body, remoteAddress }) =>
    startSignIn(scope, body.returnTo, remoteAddress),
  ),
  defineRoute(authApi.returnFromNetwork, ({ scope, query }) => buildReturnUrl(scope, query)),
  defineRoute(authApi.finishSignIn, ({ scope, body }) => finishSignIn(scope, body)),
  defineRoute(authApi.getAccount, ({ scope, caller }) => getAccount(scope, caller.id)),
  defineRoute(authApi.revokeToken, async ({ scope, caller }) => {
    await revokeToken(scope, caller);
    return {};
  }),
  defineRoute(authApi.registerPushDevice, async ({ scope, caller, body }) => {
    await setPushToken(scope.db, caller.tokenHash, body.token);
    return {};
  }),
];
