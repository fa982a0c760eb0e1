import { formatPhoneNumber } from "@longlead/shared/format/phone";
import type { Call } from "@longlead/shared/schemas/calls";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LoadingScreen } from "@/components/layout/LoadStatus";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { ElapsedTime } from "@/components/ui/ElapsedTime";
import { Fact } from "@/components/ui/Fact";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { DetailOfflineNotice } from "@/features/outbox/OfflineNotice";
import { t } from "@/i18n";
import { useMembership, useRecord } from "@/services/workspace/hooks";

import { CallActions } from "./CallActions";
import { CallNote } from "./CallNote";
import {
  describeCallerId,
  describeProgress,
  describeRemoteParty,
  getCallAppearance,
} from "./describeCall";
import { DeviceCallReport } from "./DeviceCallReport";
import { Voicemail } from "./Voicemail";

function CallFacts({ call }: { call: Call }): ReactElement {
  const { member, practice } = useMembership();
  const { formatMoment } = useTimeFormat();
  const callerId = describeCallerId(call, member.id);
  return (
    <Card className="flex-row flex-wrap">
      <Fact label={t(`calls.direction.${call.direction}`)} value={formatMoment(call.createdAt)} />
      {call.remoteE164 !== null && (
        <Fact
          label={t("calls.number")}
          value={formatPhoneNumber(call.remoteE164, practice.country)}
        />
      )}
      {call.memberName !== null && (
        <Fact label={t(`calls.memberLabel.${call.direction}`)} value={call.memberName} />
      )}
      {callerId !== null && (
        <Fact
          label={t("calls.callerId")}
          value={`${callerId} ${formatPhoneNumber(call.callerIdE164 ?? "", practice.country)}`.trim()}
        />
      )}
    </Card>
  );
}

/** Follows a call while it is in progress, and is its log entry afterwards. */
export function CallScreen({ callId }: { callId: string }): ReactElement {
  const { member, practice } = useMembership();
  const [call, query] = useRecord("calls", callId);
  const [client] = useRecord("clients", call?.clientId);
  if (!call) return <LoadingScreen title={t("calls.title")} parentHref="/calls" query={query} />;

  const isOwn = call.memberId === member.id;
  const needsReport =
    isOwn && call.route === "device" && (!call.outcome || call.outcome === "unverified");
  const hasActions = call.outcome ? call.remoteE164 !== null : isOwn && call.route === "provider";

  return (
    <Screen
      header={
        <ScreenHeader title={t("calls.title")} parentHref="/calls" isListDetail>
          {call.conversationId !== null && (
            <IconButton
              icon="chat-outline"
              label={t("common.openThread")}
              onPress={() => router.push(`/inbox/${call.conversationId}`)}
            />
          )}
        </ScreenHeader>
      }
      footer={hasActions && <CallActions call={call} />}
    >
      <DetailOfflineNotice />
      <View className="items-center gap-1.5 py-6">
        <Avatar {...getCallAppearance(call)} />
        <Text variant="title" role="heading" aria-level={2} className="max-w-full text-center">
          {describeRemoteParty(call, client, practice.country)}
        </Text>
        <Text variant="strong" color="quiet" role="status">
          {call.outcome || isOwn || !call.memberId ? describeProgress(call) : t("calls.inProgress")}
        </Text>
        {!call.outcome && call.connectedAt !== null && (
          <Text variant="display" role="timer">
            <ElapsedTime since={call.connectedAt} />
          </Text>
        )}
        <Voicemail call={call} />
      </View>
      {needsReport && <DeviceCallReport call={call} />}
      <CallFacts call={call} />
      <CallNote call={call} />
    </Screen>
  );
}
