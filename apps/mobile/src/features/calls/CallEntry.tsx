import { formatTime } from "@longlead/shared/format/time";
import type { Call } from "@longlead/shared/schemas/calls";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { TagButton } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";
import { useMembership } from "@/services/workspace/hooks";

import { getCallAppearance, isMissedIncomingCall, summarizeCall } from "./describeCall";
import { usePlaceCall } from "./usePlaceCall";
import { Voicemail } from "./Voicemail";

function CallBackButton({ call }: { call: Call }): ReactElement {
  const { identity, returnCall } = usePlaceCall();
  return (
    <View className="py-2">
      <TagButton
        tone="accent"
        icon="phone-outline"
        label={t("calls.callBackAs", { identity: t(`identity.${identity.callerIdShown}`) })}
        onPress={() => returnCall(call)}
      />
    </View>
  );
}

/** A call as it stands in a thread. */
export function CallEntry({ call }: { call: Call }): ReactElement {
  const { member, practice } = useMembership();
  const isMissed = isMissedIncomingCall(call);
  const color = isMissed ? "danger" : "quiet";
  return (
    <View className="items-center">
      <Touchable
        onPress={() => router.push(`/calls/${call.id}`)}
        className="min-h-11 max-w-full flex-row items-center gap-2"
      >
        <Icon name={getCallAppearance(call).icon} size={18} color={color} />
        <Text
          variant="meta"
          color={color}
          className="shrink"
        >{`${summarizeCall(call, member.id)} · ${formatTime(call.createdAt, practice.timezone)}`}</Text>
      </Touchable>
      {call.note !== "" && (
        <Text variant="meta" color="ink" selectable className="w-full max-w-md text-center">
          {call.note}
        </Text>
      )}
      <Voicemail call={call} />
      {isMissed && <CallBackButton call={call} />}
    </View>
  );
}
