// Each pair of a member and a practice has its own storage, so their data can never mix.
import { DRAFT_KEY_PREFIX } from "@longlead/shared/outbox/drafts";
import { readOutboxEntries } from "@longlead/shared/outbox/repository";
import { listKeySuffixes } from "@longlead/shared/storage/keyValue";
import type { MMKV } from "react-native-mmkv";

import { openFileStore } from "@/platform/files";
import { deviceStorage } from "@/platform/storage";
import type { FileStore } from "@/platform/types";
import { installationStorage } from "@/stores/deviceState";

import { NOTES_KEY_PREFIX } from "./notesSync";

export const CACHE_KEY = "cache";

export interface LocalData {
  storage: MMKV;
  files: FileStore;
}

const getIndexPrefix = (memberId: string): string => `workspace/${memberId}/`;

export function openLocalData(memberId: string, practiceId: string): LocalData {
  const indexKey = getIndexPrefix(memberId) + practiceId;
  if (!installationStorage.contains(indexKey)) installationStorage.set(indexKey, true);
  const id = `${memberId}.${practiceId}`;
  return { storage: deviceStorage.openStorage(id), files: openFileStore(id) };
}

function listLocalData(memberId: string): LocalData[] {
  return listKeySuffixes(installationStorage, getIndexPrefix(memberId)).map((practiceId) =>
    openLocalData(memberId, practiceId),
  );
}

export function countUnsentWork(memberId: string): number {
  const items = listLocalData(memberId).flatMap(({ storage }) => [
    ...readOutboxEntries(storage),
    ...listKeySuffixes(storage, DRAFT_KEY_PREFIX),
    ...listKeySuffixes(storage, NOTES_KEY_PREFIX),
  ]);
  return items.length;
}

/** Unsent messages, drafts and notes stay for the member's return. */
export function removeCachedRecords(memberId: string, keptPracticeIds: string[] = []): void {
  for (const practiceId of listKeySuffixes(installationStorage, getIndexPrefix(memberId))) {
    if (!keptPracticeIds.includes(practiceId))
      openLocalData(memberId, practiceId).storage.remove(CACHE_KEY);
  }
}

export async function removeAllLocalData(memberId: string): Promise<void> {
  const localData = listLocalData(memberId);
  for (const { storage } of localData) storage.clearAll();
  await Promise.all(localData.map(({ files }) => files.removeAllFiles()));
}
