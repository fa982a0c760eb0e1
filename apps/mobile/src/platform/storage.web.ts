import { createMMKV } from "react-native-mmkv";

import type { DeviceStorage } from "./types";

export const deviceStorage: DeviceStorage = {
  openStorage: (id) => createMMKV({ id }),
  readSecret: (key) => localStorage.getItem(key),
  writeSecret: (key, value) => localStorage.setItem(key, value),
  watchExternalWrites(listener) {
    addEventListener("storage", listener);
    return () => removeEventListener("storage", listener);
  },
};
