import { formatPhoneNumber } from "@longlead/shared/format/phone";
import type { CallIdentity } from "@longlead/shared/rules/identity";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { t } from "@/i18n";
import { useMembership } from "@/services/workspace/hooks";
import { showExplanation } from "@/stores/feedback";

export function CallerIdCard({
  identity,
  caption,
}: {
  identity: CallIdentity;
  caption: string;
}): ReactElement {
  const { country } = useMembership().practice;
  const isMobile = identity.callerIdShown === "mobile";
  return (
    <Card className="flex-row items-center">
      {isMobile ? (
        <Avatar icon="cellphone" tone="caution" />
      ) : (
        <Avatar icon="office-building-outline" />
      )}
      <View className="flex-1">
        <Text variant="meta">{caption}</Text>
        <Text variant="row">{t(`identity.${identity.callerIdShown}`)}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {identity.callerIdE164 !== null && (
            <Text variant="meta">{formatPhoneNumber(identity.callerIdE164, country)}</Text>
          )}
          {isMobile && (
            <TextButton
              label={t("calls.howToShowPractice")}
              onPress={() =>
                void showExplanation(t("settings.howToSetUp"), t("settings.callerHelp"))
              }
            />
          )}
        </View>
      </View>
    </Card>
  );
}
