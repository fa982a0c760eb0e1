// Each module in this directory has a device version and a `.web` version with one of these types.
import type { AttachmentStorage } from "@longlead/shared/outbox/repository";
import type { MMKV } from "react-native-mmkv";

export interface DeviceStorage {
  /** Encrypted on a device. Opening the same id twice returns the same data. */
  openStorage(id: string): MMKV;
  readSecret(key: string): string | null;
  writeSecret(key: string, value: string): void;
  /** Reports writes by another browser tab. A device has only one process, so it omits this. */
  watchExternalWrites?(listener: () => void): () => void;
}

export interface FileStore extends AttachmentStorage {
  /** Copies a temporary file into storage that survives a restart. */
  saveFile(fileName: string, sourceUri: string): Promise<void>;
  getFileUri(fileName: string): Promise<string>;
  /** Returns a local URI for server media, downloading it only when needed. */
  cacheDownload(
    file: { fileName: string; contentType: string },
    downloadBytes: () => Promise<ArrayBuffer>,
  ): Promise<string>;
  removeAllFiles(): Promise<void>;
}

export interface Sharing {
  shareFile(uri: string, fileName: string): Promise<void>;
  /** Absent where the platform has no share sheet. */
  shareText?(text: string): Promise<void>;
}

interface PhoneText {
  toE164: string;
  body: string;
  attachment?: { uri: string; fileName: string; contentType: string };
}

/** The member's own phone: its SMS composer and its dialer. */
export interface DevicePhone {
  canPlaceCalls: boolean;
  canSendText(hasAttachment: boolean): Promise<boolean>;
  /** Only iOS reports `sent` or `cancelled`. */
  composeText(text: PhoneText): Promise<"sent" | "cancelled" | "unknown">;
  openDialer(e164: string): Promise<void>;
}

type NotificationPermission = "granted" | "denied" | "undetermined" | "unsupported";

export interface LocalNotification {
  /** A notification with the same id replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  addOpenListener(listener: (path: string) => void): () => void;
  dismissNotifications(): Promise<void>;
}

export interface PhoneContact {
  firstName: string;
  lastName: string;
  mobileE164: string;
}

export interface AddressBook {
  requestPermission(): Promise<boolean>;
  /** Returns the new entry's id. */
  addContact(contact: PhoneContact): Promise<string>;
  /** Skips any entry that Longlead did not create. */
  removeContacts(contactIds: string[]): Promise<void>;
}

export interface VideoSurfaceProps {
  stream: MediaStream;
  /** The self view fills its tile, is silent, and is drawn above the remote picture. */
  isLocal: boolean;
  isMirrored?: boolean;
  label: string;
}
