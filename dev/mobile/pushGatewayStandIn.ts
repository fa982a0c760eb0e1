import type { PushGateway } from "@longlead/mobile/src/services/services";
import type { PushedAlert } from "@longlead/shared/rules/alerts";

const POLL_INTERVAL_MS = 3000;

/** On a timer, fires the alerts that the server pushed and the dev page's test notifications. */
export function createPushGatewayStandIn(controlUrl: string): PushGateway {
  let registeredToken: string | undefined;

  async function collectAlerts(): Promise<PushedAlert[]> {
    if (!registeredToken) return [];
    const response = await fetch(`${controlUrl}/push/devices/${registeredToken}`, {
      method: "POST",
    });
    return (await response.json()) as PushedAlert[];
  }

  return {
    register(token) {
      registeredToken = token;
      return Promise.resolve();
    },
    onReceive(handler) {
      const fireAlerts = async (): Promise<void> =>
        (await collectAlerts().catch(() => [])).forEach(handler);
      const timer = setInterval(() => void fireAlerts(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
