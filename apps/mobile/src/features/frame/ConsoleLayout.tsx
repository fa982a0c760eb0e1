import { type ReactElement, useEffect } from "react";

import { refreshAccount } from "@/features/sign-in/accountActions";
import { PracticeSelectScreen } from "@/features/sign-in/PracticeSelectScreen";
import { SignInScreen } from "@/features/sign-in/SignInScreen";
import { configureCrashReports } from "@/services/crashReports";
import { useServices } from "@/services/services";
import { useAccountStore } from "@/stores/account";

import { ConsoleFrame } from "./ConsoleFrame";
import { WorkspaceProvider } from "./WorkspaceProvider";

/** Sign-in renders in place of the console, without a redirect, so a deep link survives it. */
export function ConsoleLayout(): ReactElement {
  const { serverUrl } = useServices();
  const account = useAccountStore((state) => state.account);
  const memberId = account?.member.id ?? null;
  const crashReportDsn = account?.crashReportDsn ?? null;

  useEffect(() => configureCrashReports(crashReportDsn, memberId), [crashReportDsn, memberId]);
  // Offline, the stored account stands.
  useEffect(() => void refreshAccount(serverUrl).catch(() => undefined), [serverUrl]);

  if (!account) return <SignInScreen />;
  const practice = account.practices.find(({ id }) => id === account.practiceId);
  if (!practice) return <PracticeSelectScreen account={account} />;
  return (
    <WorkspaceProvider key={account.token + practice.id} account={account} practice={practice}>
      <ConsoleFrame />
    </WorkspaceProvider>
  );
}
