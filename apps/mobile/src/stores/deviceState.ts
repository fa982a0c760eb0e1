import { readJson, writeJson } from "@longlead/shared/storage/keyValue";
import { v4 as createUuid } from "uuid";
import * as z from "zod";
import { create } from "zustand";

import { deviceStorage } from "@/platform/storage";

const STORAGE_KEY = "preferences";

/** For what belongs to the installation and not to one member. */
export const installationStorage = deviceStorage.openStorage("installation");

const deviceStateSchema = z.object({
  deviceId: z.string().default(() => createUuid()),
  mutedAlertKinds: z.array(z.string()).default([]),
  hasRequestedNotifications: z.boolean().default(false),
  hasSeenMobileTextNote: z.boolean().default(false),
});
type DeviceState = z.infer<typeof deviceStateSchema>;

export const useDeviceState = create<DeviceState>(
  () =>
    readJson(installationStorage, STORAGE_KEY, deviceStateSchema) ?? deviceStateSchema.parse({}),
);

export function updateDeviceState(changes: Partial<DeviceState>): void {
  useDeviceState.setState(changes);
  writeJson(installationStorage, STORAGE_KEY, useDeviceState.getState());
}

export function getDeviceId(): string {
  if (!installationStorage.contains(STORAGE_KEY)) updateDeviceState({});
  return useDeviceState.getState().deviceId;
}
