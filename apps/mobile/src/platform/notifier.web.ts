import type { Notifier } from "./types";

const openListeners = new Set<(path: string) => void>();
const visibleNotifications = new Set<Notification>();

/** Android's browsers expose `Notification`, but its constructor throws there. */
function isSupported(): boolean {
  return "Notification" in window && !navigator.userAgent.includes("Android");
}

export const notifier: Notifier = {
  getPermission() {
    if (!isSupported()) return Promise.resolve("unsupported");
    return Promise.resolve(
      Notification.permission === "default" ? "undetermined" : Notification.permission,
    );
  },

  async requestPermission() {
    if (isSupported()) await Notification.requestPermission();
  },

  showNotification({ id, title, body, path }) {
    const notification = new Notification(title, { body, tag: id });
    visibleNotifications.add(notification);
    notification.onclose = () => visibleNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      openListeners.forEach((listener) => listener(path));
    };
    return Promise.resolve();
  },

  addOpenListener(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },

  dismissNotifications: () =>
    Promise.resolve(visibleNotifications.forEach((notification) => notification.close())),
};
