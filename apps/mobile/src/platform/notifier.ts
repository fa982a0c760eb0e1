import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "@/i18n";

import type { Notifier } from "./types";

const CHANNEL_ID = "clients";

// Without a handler, a notification raised in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows its permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("notifications.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports `denied` before it has asked at all.
    return status === Notifications.PermissionStatus.DENIED && canAskAgain
      ? "undetermined"
      : status;
  },

  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  async showNotification({ id, title, body, path }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path }, sound: true },
      trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
    });
  },

  addOpenListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== "string") return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    // A tap that launched the app happened before this listener existed.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
