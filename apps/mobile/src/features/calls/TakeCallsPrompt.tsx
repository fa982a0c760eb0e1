import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { t } from "@/i18n";
import { useMembership } from "@/services/workspace/hooks";

import { useCallPreferences } from "./useCallPreferences";

export function TakeCallsPrompt(): ReactElement | null {
  const { member, practice, takesCalls } = useMembership();
  const { setTakesCalls } = useCallPreferences();
  if (takesCalls !== null || !member.mobileConfirmed || !practice.hasProvider) return null;
  return (
    <Notice
      tone="accent"
      icon="phone-ring-outline"
      title={`${t("settings.takeCalls")}?`}
      text={t("settings.takeCallsDetail")}
    >
      <TextButton label={t("common.notNow")} onPress={() => setTakesCalls(false)} />
      <TextButton label={t("common.turnOn")} onPress={() => setTakesCalls(true)} />
    </Notice>
  );
}
