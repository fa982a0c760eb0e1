import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";

import { SwitchRow } from "@/components/forms/SwitchRow";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { t } from "@/i18n";
import { notifier } from "@/platform/notifier";
import { addForegroundListener } from "@/services/appState";
import { showSystemSettings } from "@/services/permissions";
import { useServices } from "@/services/services";
import { useAction } from "@/services/useAction";
import { updateDeviceState, useDeviceState } from "@/stores/deviceState";

const ALERT_KINDS = ["message", "call", "waiting"] as const;

function PermissionNotice(): ReactElement | null {
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: notifier.getPermission,
    networkMode: "always",
    staleTime: 0,
  });
  const request = useAction(() => notifier.requestPermission().then(() => refetch()));
  // The member may have just changed it in the system's settings.
  useEffect(() => addForegroundListener(() => void refetch()), [refetch]);

  if (!permission || permission === "granted") return null;
  return (
    <Notice
      icon="bell-off-outline"
      title={t(`notifications.permission.${permission}`)}
      text={t("notifications.deniedWarning")}
    >
      {permission === "undetermined" && (
        <TextButton label={t("notifications.allow")} onPress={request.runAction} />
      )}
      {permission === "denied" && (
        <TextButton
          label={t("permissions.openSettings")}
          onPress={() => void showSystemSettings()}
        />
      )}
    </Notice>
  );
}

export function NotificationSettings(): ReactElement {
  const { pushGateway } = useServices();
  const mutedKinds = useDeviceState((state) => state.mutedAlertKinds);
  return (
    <Card>
      <PermissionNotice />
      {ALERT_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          label={t(`notifications.kinds.${kind}`)}
          isOn={!mutedKinds.includes(kind)}
          onChange={(isOn) =>
            updateDeviceState({
              mutedAlertKinds: isOn
                ? mutedKinds.filter((muted) => muted !== kind)
                : [...mutedKinds, kind],
            })
          }
        />
      ))}
      {!pushGateway && <Text variant="meta">{t("notifications.closedApp")}</Text>}
    </Card>
  );
}
