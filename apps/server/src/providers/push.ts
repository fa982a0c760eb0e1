import type { PushedAlert } from "@longlead/shared/rules/alerts";

/** No push vendor ships with the server. A deployment that has one passes it to `startServer`. */
export interface PushSender {
  notifyStaff(deviceTokens: string[], alert: PushedAlert): Promise<void>;
  notifyClient(clientId: string, notification: { title: string; body: string }): Promise<void>;
}
