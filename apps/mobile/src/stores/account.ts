import { type Account, accountSchema, type SignInResult } from "@longlead/shared/schemas/auth";
import { readJson, writeJson } from "@longlead/shared/storage/keyValue";
import * as z from "zod";
import { create } from "zustand";

import { deviceStorage } from "@/platform/storage";

import { installationStorage } from "./deviceState";

const ACCOUNT_KEY = "account";
const TOKEN_KEY = "member-token";

const storedAccountSchema = accountSchema.extend({ practiceId: z.string().nullable() });

export interface SignedInAccount extends SignInResult {
  practiceId: string | null;
}

interface AccountState {
  account: SignedInAccount | null;
  /** True when the server, and not the member, ended the last sign-in. */
  hasExpired: boolean;
}

function loadAccount(): SignedInAccount | null {
  const stored = readJson(installationStorage, ACCOUNT_KEY, storedAccountSchema);
  const token = deviceStorage.readSecret(TOKEN_KEY);
  return stored && token ? { ...stored, token } : null;
}

export const useAccountStore = create<AccountState>(() => ({
  account: loadAccount(),
  hasExpired: false,
}));

/** Another browser tab may have signed in as someone else since this one started. */
function ownsStoredToken(account: SignedInAccount): boolean {
  return deviceStorage.readSecret(TOKEN_KEY) === account.token;
}

function saveAccount(account: SignedInAccount): void {
  const { token, ...stored } = account;
  useAccountStore.setState({ account, hasExpired: false });
  if (ownsStoredToken(account)) writeJson(installationStorage, ACCOUNT_KEY, stored);
}

function choosePracticeId({ practices }: Account, currentId: string | null): string | null {
  const practice =
    practices.length === 1 ? practices[0] : practices.find(({ id }) => id === currentId);
  return practice?.id ?? null;
}

export function storeSignIn(result: SignInResult): void {
  // Removing the old account first means that a kill can never pair it with the new token.
  installationStorage.remove(ACCOUNT_KEY);
  deviceStorage.writeSecret(TOKEN_KEY, result.token);
  saveAccount({ ...result, practiceId: choosePracticeId(result, null) });
}

export function updateAccount(changes: Partial<Account>): void {
  const { account } = useAccountStore.getState();
  if (!account) return;
  const updated = { ...account, ...changes };
  saveAccount({ ...updated, practiceId: choosePracticeId(updated, account.practiceId) });
}

export function selectPractice(practiceId: string | null): void {
  const { account } = useAccountStore.getState();
  if (account) saveAccount({ ...account, practiceId });
}

export function clearAccount({ hasExpired }: Pick<AccountState, "hasExpired">): void {
  const { account } = useAccountStore.getState();
  if (!account) return;
  if (ownsStoredToken(account)) {
    installationStorage.remove(ACCOUNT_KEY);
    deviceStorage.writeSecret(TOKEN_KEY, "");
  }
  useAccountStore.setState({ account: null, hasExpired });
}
