import * as SecureStore from "expo-secure-store";
import { createMMKV } from "react-native-mmkv";

import type { DeviceStorage } from "./types";

const ENCRYPTION_KEY_NAME = "storage-key";
/** 24 bytes are 32 base64 characters, the longest key that MMKV's AES-256 mode accepts. */
const ENCRYPTION_KEY_BYTES = 24;
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

function getEncryptionKey(): string {
  const storedKey = deviceStorage.readSecret(ENCRYPTION_KEY_NAME);
  if (storedKey) return storedKey;
  const newKey = btoa(
    String.fromCharCode(...crypto.getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTES))),
  );
  deviceStorage.writeSecret(ENCRYPTION_KEY_NAME, newKey);
  return newKey;
}

export const deviceStorage: DeviceStorage = {
  // By default MMKV discards a whole file that a power cut has damaged, outbox included.
  openStorage: (id) =>
    createMMKV({
      id,
      encryptionKey: getEncryptionKey(),
      encryptionType: "AES-256",
      recoveryStrategy: "recover-on-error",
    }),
  readSecret: (key) => SecureStore.getItem(key, KEYCHAIN_OPTIONS),
  writeSecret: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
};
