import { callsApi } from "@longlead/shared/api/calls";
import type { Call, DeviceCallResult } from "@longlead/shared/schemas/calls";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useWorkspace } from "@/services/workspace/hooks";

/** The phone's own dialer reports nothing, so the member is asked. */
export function DeviceCallReport({ call }: { call: Call }): ReactElement {
  const { api, cache } = useWorkspace();
  const [minutes, setMinutes] = useState("");
  const isValid = /^\d{0,3}$/.test(minutes.trim());
  const { runAction: reportResult } = useAction(async (outcome: DeviceCallResult["outcome"]) => {
    const body = { outcome, durationSec: outcome === "completed" ? Number(minutes) * 60 : 0 };
    cache.storeChanges({
      calls: [await api.sendRequest(callsApi.reportDeviceCall, { id: call.id, body })],
    });
  });

  return (
    <Card>
      <Text variant="row">{t("calls.report.title")}</Text>
      <TextField
        label={t("calls.report.minutes")}
        inputMode="numeric"
        value={minutes}
        onChangeText={setMinutes}
        error={isValid ? undefined : t("calls.report.minutesError")}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t("calls.report.completed")}
          isDisabled={!isValid}
          onPress={() => reportResult("completed")}
        />
        <Button
          label={t("calls.outcome.no_answer")}
          variant="neutral"
          onPress={() => reportResult("no_answer")}
        />
        <Button
          label={t("calls.report.cancelled")}
          variant="neutral"
          onPress={() => reportResult("cancelled")}
        />
      </View>
    </Card>
  );
}
