import { practicesApi } from "@longlead/shared/api/practices";

import { listChanges } from "../changes/service";
import { defineRoute } from "../http/route";
import { setTakesCalls } from "./memberQueries";
import { changeMobile, confirmMobile } from "./mobileConfirmation";
import { getMembership } from "./service";

export const practiceRoutes = [
  defineRoute(practicesApi.getMembership, ({ scope, caller }) => getMembership(scope, caller.id)),
  defineRoute(practicesApi.listChanges, ({ scope, query }) => listChanges(scope, query.after)),
  defineRoute(practicesApi.changeMobile, ({ scope, caller, body }) =>
    changeMobile(scope, caller.member, body.mobileE164),
  ),
  defineRoute(practicesApi.confirmMobile, async ({ scope, caller, body }) => {
    await confirmMobile(scope, caller.id, body.code);
    return getMembership(scope, caller.id);
  }),
  defineRoute(practicesApi.updateMembership, async ({ scope, caller, body }) => {
    await setTakesCalls(scope, caller.id, body.takesCalls);
    return getMembership(scope, caller.id);
  }),
];
