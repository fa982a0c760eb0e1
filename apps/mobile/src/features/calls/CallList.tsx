import { callsApi } from "@longlead/shared/api/calls";
import type { Call, CallQuery } from "@longlead/shared/schemas/calls";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ChoiceGroup } from "@/components/forms/ChoiceGroup";
import { PagedList } from "@/components/layout/PagedList";
import { CardButton } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { ListPane } from "@/features/frame/ListPane";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { t } from "@/i18n";
import { useLocation, useOpenFromList } from "@/services/navigation";
import { useIsOffline, useMembership, useRecord, useWorkspace } from "@/services/workspace/hooks";
import { usePagedRecords } from "@/services/workspace/usePagedRecords";

import { CallerIdTag } from "./CallerIdTag";
import {
  describeRemoteParty,
  getCallAppearance,
  isMissedIncomingCall,
  summarizeCall,
} from "./describeCall";
import { TakeCallsPrompt } from "./TakeCallsPrompt";
import { usePlaceCall } from "./usePlaceCall";

const FILTERS: Record<CallQuery["filter"], (call: Call) => boolean> = {
  all: () => true,
  missed: isMissedIncomingCall,
};
const getSortKey = (call: Call): string => call.createdAt;

function CallRow({ call }: { call: Call }): ReactElement {
  const { member, practice } = useMembership();
  const [client] = useRecord("clients", call.clientId);
  const { formatMoment } = useTimeFormat();
  const { returnCall } = usePlaceCall();
  const { selectedId } = useLocation();
  const openFromList = useOpenFromList();
  const isOffline = useIsOffline();
  const name = describeRemoteParty(call, client, practice.country);

  // The call-back button overlaps the row without being inside it, as buttons must not nest.
  return (
    <View className="justify-center">
      <CardButton
        isSelected={call.id === selectedId}
        onPress={() => openFromList(`/calls/${call.id}`)}
      >
        <Summary {...getCallAppearance(call)} title={name} detail={summarizeCall(call, member.id)}>
          <Text variant="meta">{formatMoment(call.createdAt)}</Text>
        </Summary>
        <View className="w-11" />
      </CardButton>
      {call.remoteE164 !== null && (
        <View className="absolute right-3.5">
          <IconButton
            icon="phone-outline"
            label={t("calls.callBackName", { name })}
            isDisabled={isOffline}
            onPress={() => returnCall(call)}
          />
        </View>
      )}
    </View>
  );
}

export function CallList(): ReactElement {
  const { api } = useWorkspace();
  const [filter, setFilter] = useState<CallQuery["filter"]>("all");
  const calls = usePagedRecords({
    kind: "calls",
    parameters: { filter },
    fetchPage: (cursor, signal) =>
      api.sendRequest(callsApi.listCalls, { query: { filter, cursor }, signal }),
    isMatch: FILTERS[filter],
    getSortKey,
    isDescending: true,
  });

  return (
    <ListPane
      title={t("sections.calls")}
      action={{ icon: "dialpad", label: t("calls.openDialer"), href: "/calls/dial" }}
      controls={
        <>
          <ChoiceGroup
            label={t("common.filter")}
            choices={(["all", "missed"] as const).map((value) => ({
              value,
              label: t(`calls.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          <View className="flex-row">
            <CallerIdTag />
          </View>
          <TakeCallsPrompt />
        </>
      }
    >
      <PagedList
        key={filter}
        {...calls}
        renderRow={(call) => <CallRow call={call} />}
        emptyState={<EmptyState icon="phone-outline" text={t(`calls.empty.${filter}`)} />}
      />
    </ListPane>
  );
}
