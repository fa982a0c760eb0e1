import { hasPhoneNumber } from "@longlead/shared/rules/identity";
import type { Client } from "@longlead/shared/schemas/clients";
import { cardShadow } from "@longlead/shared/theme/tokens";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useStartVideo } from "@/features/consults/useStartVideo";
import { t } from "@/i18n";
import { useIsOffline, useWorkspace } from "@/services/workspace/hooks";

import { useSendInvite } from "./useSendInvite";

interface ActionCardProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

function ActionCard({
  icon,
  label,
  onPress,
  isPrimary,
  isDisabled,
}: ActionCardProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      className={`grow basis-[88px] items-center gap-1.5 rounded-card px-1 py-4 ${isPrimary ? "bg-primary" : "bg-card"} ${isDisabled ? "opacity-45" : ""}`}
      style={{ boxShadow: cardShadow }}
    >
      <Avatar icon={icon} />
      <Text
        variant="label"
        color={isPrimary ? "onPrimary" : "heading"}
        className="text-center"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function ClientActions({ client }: { client: Client }): ReactElement {
  const { drafts } = useWorkspace();
  const isUnreachable = useIsOffline() || !hasPhoneNumber(client);
  const startVideo = useStartVideo(client);
  const sendInvite = useSendInvite(client);

  function openThread(preferredChannel: "app" | "sms"): void {
    drafts.updateDraft(client.conversationId, { preferredChannel });
    router.push(`/inbox/${client.conversationId}`);
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <ActionCard icon="chat-outline" label={t("clients.chat")} onPress={() => openThread("app")} />
      <ActionCard
        icon="message-text-outline"
        label={t("clients.text")}
        onPress={() => openThread("sms")}
      />
      <ActionCard
        icon="phone-outline"
        label={t("calls.call")}
        isDisabled={isUnreachable}
        onPress={() => router.push(`/calls/dial?clientId=${client.id}`)}
      />
      <ActionCard
        icon="video-outline"
        label={t("video.start")}
        isPrimary
        isDisabled={isUnreachable}
        onPress={startVideo}
      />
      <ActionCard
        icon="link-variant"
        label={t("invite.action")}
        isDisabled={isUnreachable}
        onPress={sendInvite}
      />
    </View>
  );
}
