import { formatZoneName } from "@longlead/shared/format/time";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Summary } from "@/components/ui/Summary";
import { OfflineNotice } from "@/features/outbox/OfflineNotice";
import { signOut } from "@/features/sign-in/accountActions";
import { t } from "@/i18n";
import { useServices } from "@/services/services";
import { useAction } from "@/services/useAction";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";
import { selectPractice, useAccountStore } from "@/stores/account";
import { askToConfirm } from "@/stores/feedback";

import { NotificationSettings } from "./NotificationSettings";
import { PhoneSettings } from "./PhoneSettings";
import { SetupStatus } from "./SetupStatus";

function AccountCard(): ReactElement {
  const { serverUrl } = useServices();
  const workspace = useWorkspace();
  const { member, practice } = useMembership();
  const hasOtherPractices = useAccountStore(({ account }) => (account?.practices.length ?? 0) > 1);
  const signOutAction = useAction(() => signOut(serverUrl, workspace.close));
  const switchAction = useAction(async () => {
    const count = workspace.outbox.store.getState().entries.length;
    const title = t("settings.switchPractice");
    if (
      count === 0 ||
      (await askToConfirm({
        title,
        text: t("settings.switchWarning", { count }),
        confirmLabel: title,
      }))
    )
      selectPractice(null);
  });

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-2">
        <Summary
          icon="account-outline"
          title={member.displayName}
          detail={t(`settings.tiers.${member.membershipTier}`)}
        />
        <Button
          label={t("signOut.action")}
          icon="logout"
          variant="neutral"
          onPress={signOutAction.runAction}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Summary
          icon="office-building-outline"
          title={practice.name}
          detail={t("settings.timezone", { zone: formatZoneName(practice.timezone) })}
        />
        {hasOtherPractices && (
          <Button
            label={t("settings.switchPractice")}
            icon="swap-horizontal"
            variant="neutral"
            onPress={switchAction.runAction}
          />
        )}
      </View>
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title={t("sections.settings")} />}>
      <OfflineNotice />
      <AccountCard />
      <SectionHeading title={t("settings.whatClientsSee")} />
      <SetupStatus />
      <SectionHeading title={t("mobile.title")} />
      <PhoneSettings />
      <SectionHeading title={t("notifications.title")} />
      <NotificationSettings />
    </Screen>
  );
}
