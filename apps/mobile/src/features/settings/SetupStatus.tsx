import { formatPhoneNumber } from "@longlead/shared/format/phone";
import { resolveCallIdentity, resolveTextIdentity } from "@longlead/shared/rules/identity";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Summary } from "@/components/ui/Summary";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { t } from "@/i18n";
import { useMembership } from "@/services/workspace/hooks";
import { showExplanation } from "@/stores/feedback";

const TOPIC_ICONS = { caller: "phone-outline", texting: "message-text-outline" } as const;

function StatusCard({
  topic,
  numberE164,
}: {
  topic: keyof typeof TOPIC_ICONS;
  numberE164: string | null;
}): ReactElement {
  const { country } = useMembership().practice;
  const help = t(`settings.${topic}Help`);
  const detail = numberE164
    ? t(`settings.${topic}.ready`, { number: formatPhoneNumber(numberE164, country) })
    : t(`settings.${topic}.missing`);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Summary
          icon={TOPIC_ICONS[topic]}
          tone={numberE164 ? "accent" : "caution"}
          title={t(`settings.${topic}.title`)}
          detail={detail}
        />
        {numberE164 ? (
          <Tag tone="good" icon="check" label={t(`settings.${topic}.readyTag`)} />
        ) : (
          <Tag tone="caution" label={t(`settings.${topic}.missingTag`)} />
        )}
        {numberE164 !== null && (
          <TextButton
            label={t("settings.howToSetUp")}
            onPress={() => void showExplanation(t("settings.howToSetUp"), help)}
          />
        )}
      </View>
      {!numberE164 && (
        <Text variant="meta">
          <Text variant="label">{`${t("settings.howToSetUp")}: `}</Text>
          {help}
        </Text>
      )}
    </Card>
  );
}

export function SetupStatus(): ReactElement {
  const { practice } = useMembership();
  return (
    <>
      <StatusCard
        topic="caller"
        numberE164={resolveCallIdentity(practice, { mobileE164: null }).callerIdE164}
      />
      <StatusCard topic="texting" numberE164={resolveTextIdentity(practice).fromE164} />
    </>
  );
}
