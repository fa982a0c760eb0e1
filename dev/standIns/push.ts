import type { PushSender } from "@longlead/server/providers/push";
import type { PushedAlert } from "@longlead/shared/rules/alerts";

export interface PushStandIn extends PushSender {
  /** Alerts that wait for a device's gateway to collect them, by push token. */
  pendingAlerts: Map<string, PushedAlert[]>;
  clientNotifications: { clientId: string; title: string; body: string }[];
}

export function createPushStandIn(): PushStandIn {
  const pendingAlerts: PushStandIn["pendingAlerts"] = new Map();
  const clientNotifications: PushStandIn["clientNotifications"] = [];
  return {
    pendingAlerts,
    clientNotifications,
    notifyStaff(deviceTokens, alert) {
      for (const token of deviceTokens)
        pendingAlerts.set(token, [...(pendingAlerts.get(token) ?? []), alert]);
      return Promise.resolve();
    },
    notifyClient(clientId, notification) {
      clientNotifications.push({ clientId, ...notification });
      return Promise.resolve();
    },
  };
}
