import { callsApi } from "@longlead/shared/api/calls";
import { type CallIdentity, resolveCallIdentity } from "@longlead/shared/rules/identity";
import type { Call } from "@longlead/shared/schemas/calls";
import { router } from "expo-router";

import { t } from "@/i18n";
import { UserFacingError } from "@/services/errors";
import { useLocation } from "@/services/navigation";
import { useServices } from "@/services/services";
import { useAction } from "@/services/useAction";
import { useRequestId } from "@/services/useRequestId";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";

interface CallPlacer {
  identity: CallIdentity;
  /** The bridge rings the member's mobile first, so it has to be confirmed. */
  needsMobile: boolean;
  isPending: boolean;
  placeCall: (number: string, options?: { fromDevice: true }) => void;
  returnCall: (call: Call) => void;
}

export function usePlaceCall(): CallPlacer {
  const { api, cache } = useWorkspace();
  const { member, practice } = useMembership();
  const { phone } = useServices();
  const { section, selectedId } = useLocation();
  const runWithRequestId = useRequestId();
  const identity = resolveCallIdentity(practice, member);
  const needsMobile = identity.route === "provider" && !member.mobileConfirmed;

  const { runAction: placeCall, isPending } = useAction(
    async (to: string, options?: { fromDevice: true }) => {
      const { route, callerIdShown } = resolveCallIdentity(practice, member, options?.fromDevice);
      if (route === "device" && !phone.canPlaceCalls)
        throw new UserFacingError(t("calls.needsPhone"));
      const request = { ...options, to, callerIdShown };
      const call = await runWithRequestId(JSON.stringify(request), (id) =>
        api.sendRequest(callsApi.placeCall, { body: { ...request, id } }),
      );
      cache.storeChanges({ calls: [call] });
      if (section === "calls" && selectedId) router.replace(`/calls/${call.id}`);
      else router.push(`/calls/${call.id}`);
      if (call.route === "device" && call.remoteE164) await phone.openDialer(call.remoteE164);
    },
  );

  function returnCall({ id, remoteE164 }: Call): void {
    if (needsMobile) router.push(`/calls/dial?callId=${id}`);
    else if (remoteE164) placeCall(remoteE164);
  }

  return { identity, needsMobile, isPending, placeCall, returnCall };
}
