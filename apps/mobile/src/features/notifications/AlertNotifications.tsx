import { authApi } from "@longlead/shared/api/auth";
import { listStaffAlerts, type StaffAlert } from "@longlead/shared/rules/alerts";
import type { ChangeSet } from "@longlead/shared/schemas/changes";
import { useQuery } from "@tanstack/react-query";
import { type Href, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { isInConsultWith, openOverConsult } from "@/features/consults/room/joinedConsult";
import { notifier } from "@/platform/notifier";
import { isAppActive } from "@/services/appState";
import { reportError } from "@/services/crashReports";
import { useServices } from "@/services/services";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";
import { getDeviceId, updateDeviceState, useDeviceState } from "@/stores/deviceState";

import { buildNotification } from "./buildNotification";

function usePushRegistration(): void {
  const { pushGateway } = useServices();
  const { api } = useWorkspace();
  // As a query, the registration waits for a connection and is repeated after a failure.
  useQuery({
    queryKey: ["pushRegistration"],
    enabled: pushGateway !== undefined,
    async queryFn() {
      const token = getDeviceId();
      await pushGateway?.register(token);
      return api.sendRequest(authApi.registerPushDevice, { body: { token } });
    },
  });
}

async function requestPermissionOnce(): Promise<void> {
  if (useDeviceState.getState().hasRequestedNotifications) return;
  updateDeviceState({ hasRequestedNotifications: true });
  if ((await notifier.getPermission()) === "undetermined") await notifier.requestPermission();
}

/** Raises one local notification for each alert, whether it arrives by socket, by push or by both. */
export function AlertNotifications(): null {
  const { pushGateway } = useServices();
  const { cache, connection, practiceId } = useWorkspace();
  const { country } = useMembership().practice;
  const pathname = usePathname();
  const handledIdsRef = useRef(new Set<string>());
  usePushRegistration();

  const handleAlert = useEffectEvent((alert: StaffAlert) => {
    if (handledIdsRef.current.has(alert.recordId)) return;
    handledIdsRef.current.add(alert.recordId);
    const notification = buildNotification(alert, cache, country);
    const isFromConsultClient = alert.kind === "message" && isInConsultWith(alert.conversationId);
    const isOnScreen =
      isAppActive() &&
      (isFromConsultClient ||
        [notification.path, `/inbox/${alert.conversationId}`].includes(pathname));
    if (isOnScreen || useDeviceState.getState().mutedAlertKinds.includes(alert.kind)) return;
    notifier
      .getPermission()
      .then((permission) =>
        permission === "granted" ? notifier.showNotification(notification) : undefined,
      )
      .catch(reportError);
  });

  useEffect(() => {
    const handleChanges = (changes: ChangeSet): void =>
      listStaffAlerts(changes).forEach((alert) => handleAlert(alert));
    const removers = [
      connection.addListener("message:new", (message) => handleChanges({ messages: [message] })),
      connection.addListener("call:update", (call) => handleChanges({ calls: [call] })),
      connection.addListener("session:update", (session) => handleChanges({ sessions: [session] })),
      pushGateway?.onReceive((alert) => alert.practiceId === practiceId && handleAlert(alert)),
      notifier.addOpenListener((path) => void openOverConsult(path as Href)),
    ];
    requestPermissionOnce().catch(reportError);
    return () => removers.forEach((removeListener) => removeListener?.());
  }, [connection, pushGateway, practiceId]);

  return null;
}
