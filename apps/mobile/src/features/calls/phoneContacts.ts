import { listKeySuffixes, readJson, writeJson } from "@longlead/shared/storage/keyValue";
import * as z from "zod";

import { addressBook } from "@/platform/addressBook";
import type { PhoneContact } from "@/platform/types";
import { installationStorage } from "@/stores/deviceState";

/** Maps a contact's details to the id of the address-book entry that holds them. */
const ledgerSchema = z.record(z.string(), z.string());

const getLedgerPrefix = (memberId: string): string => `contacts/${memberId}/`;
const getFingerprint = ({ firstName, lastName, mobileE164 }: PhoneContact): string =>
  JSON.stringify([firstName, lastName, mobileE164]);

let lastSync: Promise<unknown> = Promise.resolve();

async function applyContacts(ledgerKey: string, contacts: PhoneContact[]): Promise<void> {
  if (!addressBook) return;
  const fingerprints = contacts.map(getFingerprint);
  const entries = Object.entries(readJson(installationStorage, ledgerKey, ledgerSchema) ?? {});
  const staleIds = entries
    .filter(([fingerprint]) => !fingerprints.includes(fingerprint))
    .map(([, contactId]) => contactId);
  const ledger = Object.fromEntries(
    entries.filter(([fingerprint]) => fingerprints.includes(fingerprint)),
  );
  if (staleIds.length > 0) {
    await addressBook.removeContacts(staleIds);
    writeJson(installationStorage, ledgerKey, ledger);
  }
  for (const contact of contacts.filter((candidate) => !ledger[getFingerprint(candidate)])) {
    ledger[getFingerprint(contact)] = await addressBook.addContact(contact);
    // Saved after each entry, so that a kill leaves none unaccounted for.
    writeJson(installationStorage, ledgerKey, ledger);
  }
}

/** Makes Longlead's entries in the phone's contacts match `contacts`. Runs never overlap. */
export function syncPhoneContacts(
  memberId: string,
  practiceId: string,
  contacts: PhoneContact[],
): Promise<void> {
  const sync = lastSync.then(() => applyContacts(getLedgerPrefix(memberId) + practiceId, contacts));
  lastSync = sync.catch(() => undefined);
  return sync;
}

export async function removeSyncedContacts(
  memberId: string,
  keptPracticeIds: string[],
): Promise<void> {
  for (const practiceId of listKeySuffixes(installationStorage, getLedgerPrefix(memberId))) {
    if (!keptPracticeIds.includes(practiceId)) await syncPhoneContacts(memberId, practiceId, []);
  }
}
