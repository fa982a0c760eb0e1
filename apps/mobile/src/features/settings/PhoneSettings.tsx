import { formatPhoneNumber } from "@longlead/shared/format/phone";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { SwitchRow } from "@/components/forms/SwitchRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Summary } from "@/components/ui/Summary";
import { useCallPreferences } from "@/features/calls/useCallPreferences";
import { t } from "@/i18n";
import { addressBook } from "@/platform/addressBook";
import { useMembership } from "@/services/workspace/hooks";

import { MobileDialog } from "./MobileDialog";

export function PhoneSettings(): ReactElement {
  const { member, practice, takesCalls } = useMembership();
  const { syncsContacts, setSyncsContacts, setTakesCalls } = useCallPreferences();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const canTakeCalls = practice.hasProvider && member.mobileConfirmed;
  const unavailableReason = practice.hasProvider
    ? t("settings.takeCallsNeedsMobile")
    : t("settings.takeCallsNeedsProvider");

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-2">
        <Summary
          icon="cellphone"
          title={
            member.mobileE164
              ? formatPhoneNumber(member.mobileE164, practice.country)
              : t("mobile.none")
          }
          detail={member.mobileConfirmed ? t("mobile.confirmed") : undefined}
        />
        <Button
          label={member.mobileE164 ? t("common.change") : t("mobile.add")}
          variant="neutral"
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      <SwitchRow
        label={t("settings.takeCalls")}
        detail={canTakeCalls ? t("settings.takeCallsDetail") : unavailableReason}
        isOn={canTakeCalls && takesCalls === true}
        isDisabled={!canTakeCalls}
        onChange={setTakesCalls}
      />
      <SwitchRow
        label={t("settings.contacts")}
        detail={addressBook ? t("settings.contactsDetail") : t("settings.contactsUnsupported")}
        isOn={syncsContacts}
        isDisabled={!addressBook}
        onChange={setSyncsContacts}
      />
      {isDialogOpen && <MobileDialog onClose={() => setIsDialogOpen(false)} />}
    </Card>
  );
}
