import { authApi } from "@longlead/shared/api/auth";
import { createApiClient } from "@longlead/shared/api/client";
import { createError, hasErrorCode, type RequestError } from "@longlead/shared/api/errors";
import * as Linking from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

import { removeSyncedContacts } from "@/features/calls/phoneContacts";
import { t } from "@/i18n";
import { notifier } from "@/platform/notifier";
import { reportError } from "@/services/crashReports";
import {
  countUnsentWork,
  removeAllLocalData,
  removeCachedRecords,
} from "@/services/workspace/localData";
import { clearAccount, storeSignIn, updateAccount, useAccountStore } from "@/stores/account";
import { askToConfirm, cancelPrompts, showToast } from "@/stores/feedback";

export async function signIn(serverUrl: string): Promise<void> {
  const api = createApiClient({ serverUrl });
  const returnTo = Linking.createURL("callback");
  const { url, attempt } = await api.sendRequest(authApi.startSignIn, { body: { returnTo } });
  const result = await openAuthSessionAsync(url, returnTo, { preferEphemeralSession: true });
  if (result.type !== "success") return;

  const { code, state } = Linking.parse(result.url).queryParams ?? {};
  if (typeof code !== "string" || typeof state !== "string")
    throw createError("sign_in_expired", { message: t("signIn.notCompleted") });
  storeSignIn(await api.sendRequest(authApi.finishSignIn, { body: { attempt, code, state } }));
}

/** Removes what the device holds about the clients of every practice but the kept ones. */
function removeClientData(memberId: string, keptPracticeIds: string[] = []): void {
  removeCachedRecords(memberId, keptPracticeIds);
  removeSyncedContacts(memberId, keptPracticeIds).catch(reportError);
}

function endSignIn(memberId: string, hasExpired: boolean): void {
  cancelPrompts();
  clearAccount({ hasExpired });
  removeClientData(memberId);
  notifier.dismissNotifications().catch(reportError);
}

export function handleAccessLoss(error: RequestError, practiceId?: string): void {
  const { account } = useAccountStore.getState();
  if (!account) return;
  if (hasErrorCode(error, "unauthenticated")) return endSignIn(account.member.id, true);

  const practices = account.practices.filter(({ id }) => id !== practiceId);
  cancelPrompts();
  removeClientData(
    account.member.id,
    practices.map(({ id }) => id),
  );
  updateAccount({ practices });
  showToast(error.message);
}

export async function refreshAccount(serverUrl: string): Promise<void> {
  const token = useAccountStore.getState().account?.token;
  if (!token) return;
  const isCurrent = (): boolean => useAccountStore.getState().account?.token === token;
  const api = createApiClient({
    serverUrl,
    credentials: { token },
    onAccessLost: (error) => isCurrent() && handleAccessLoss(error),
  });
  const account = await api.sendRequest(authApi.getAccount, {});
  if (!isCurrent()) return;
  updateAccount(account);
  removeClientData(
    account.member.id,
    account.practices.map(({ id }) => id),
  );
}

/** `closeWorkspace` runs before the wipe, so that nothing writes to the storage after it. */
export async function signOut(serverUrl: string, closeWorkspace?: () => void): Promise<void> {
  const { account } = useAccountStore.getState();
  if (!account) return;
  const unsentCount = countUnsentWork(account.member.id);
  const isConfirmed = await askToConfirm({
    title: t("signOut.title"),
    text: unsentCount > 0 ? t("signOut.unsentWarning", { count: unsentCount }) : t("signOut.text"),
    confirmLabel: t("signOut.action"),
    isDestructive: unsentCount > 0,
  });
  if (!isConfirmed) return;

  closeWorkspace?.();
  endSignIn(account.member.id, false);
  // Offline, the token cannot be revoked, but no copy of it remains.
  createApiClient({ serverUrl, credentials: { token: account.token } })
    .sendRequest(authApi.revokeToken, {})
    .catch(() => undefined);
  await removeAllLocalData(account.member.id);
}
