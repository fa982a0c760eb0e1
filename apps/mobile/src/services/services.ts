import type { PushedAlert } from "@longlead/shared/rules/alerts";
import { createContext, use } from "react";

import type { DevicePhone } from "@/platform/types";

/** No push vendor ships with the app. A deployment that has one passes it to `registerApp`. */
export interface PushGateway {
  /** Makes this device reachable under `token`, which the server's device list also receives. */
  register(token: string): Promise<void>;
  /** Returns a function that removes the handler. */
  onReceive(handler: (alert: PushedAlert) => void): () => void;
}

/** The outside services that an entry point passes to the app. */
export interface Services {
  serverUrl: string;
  phone: DevicePhone;
  pushGateway?: PushGateway;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}
