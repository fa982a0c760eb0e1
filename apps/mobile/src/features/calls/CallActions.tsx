import { callsApi } from "@longlead/shared/api/calls";
import type { Call } from "@longlead/shared/schemas/calls";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useIsOffline, useWorkspace } from "@/services/workspace/hooks";

import { CallerIdTag } from "./CallerIdTag";
import { usePlaceCall } from "./usePlaceCall";

export function CallActions({ call }: { call: Call }): ReactElement {
  const { api, cache } = useWorkspace();
  const isOffline = useIsOffline();
  const { placeCall, returnCall, isPending } = usePlaceCall();
  const hangUp = useAction(async () =>
    cache.storeChanges({ calls: [await api.sendRequest(callsApi.hangUpCall, { id: call.id })] }),
  );

  if (!call.outcome)
    return (
      <Button
        label={t("calls.hangUp")}
        icon="phone-hangup-outline"
        variant="danger"
        isDisabled={isOffline}
        isBusy={hangUp.isPending}
        onPress={hangUp.runAction}
      />
    );
  // Some providers report a refused caller ID as a plain failure.
  const hasDialFailed = call.outcome === "failed" && call.dialedAt !== null;
  if (call.outcome === "caller_id_refused" || hasDialFailed) {
    return (
      <>
        <Notice text={t(`calls.refusal.${hasDialFailed ? "unexplained" : call.callerIdShown}`)} />
        <Button
          label={t("calls.callFromOwnPhone")}
          icon="cellphone"
          variant="accent"
          isDisabled={isOffline}
          isBusy={isPending}
          onPress={() => placeCall(call.remoteE164 ?? "", { fromDevice: true })}
        />
      </>
    );
  }
  return (
    <>
      <View className="items-center">
        <CallerIdTag />
      </View>
      <Button
        label={t("calls.callBack")}
        icon="phone-outline"
        variant="accent"
        isDisabled={isOffline}
        isBusy={isPending}
        onPress={() => returnCall(call)}
      />
    </>
  );
}
