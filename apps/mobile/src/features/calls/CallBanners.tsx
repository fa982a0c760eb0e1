import { formatPetNames } from "@longlead/shared/format/names";
import type { Call } from "@longlead/shared/schemas/calls";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useElapsedTime } from "@/components/ui/ElapsedTime";
import { Banner } from "@/features/frame/Banner";
import { t } from "@/i18n";
import { useLocation } from "@/services/navigation";
import { useIsOffline, useMembership, useRecord, useRecords } from "@/services/workspace/hooks";

import { describeProgress, describeRemoteParty } from "./describeCall";

function CallBanner({ call }: { call: Call }): ReactElement {
  const { country } = useMembership().practice;
  const { selectedId } = useLocation();
  const [client] = useRecord("clients", call.clientId);
  const elapsedTime = useElapsedTime(call.connectedAt ?? call.createdAt);
  const name = describeRemoteParty(call, client, country);
  const party = client?.pets.length
    ? t("calls.clientWithPets", { name, pets: formatPetNames(client) })
    : name;

  const isRingingIn = call.direction === "in" && !call.connectedAt;
  const progress = call.connectedAt
    ? `${describeProgress(call)} ${elapsedTime}`
    : describeProgress(call);
  const opensThread =
    call.direction === "in" && call.conversationId !== null && call.conversationId !== selectedId;
  const callActionLabel = call.route === "device" ? t("calls.report.title") : t("calls.showCall");

  return (
    <Banner
      tone="good"
      icon={isRingingIn ? "phone-ring-outline" : "phone-in-talk-outline"}
      title={`${isRingingIn ? t("calls.direction.in") : progress}:`}
      text={party}
      actionLabel={opensThread ? t("common.openThread") : callActionLabel}
      onPress={() =>
        router.push(opensThread ? `/inbox/${call.conversationId}` : `/calls/${call.id}`)
      }
    />
  );
}

/** The member's own calls in progress, and any call that is ringing the practice. */
export function CallBanners(): ReactElement[] {
  const { member } = useMembership();
  const { selectedId } = useLocation();
  // Offline, a cached call's state cannot be trusted.
  const isOffline = useIsOffline();
  return Object.values(useRecords("calls"))
    .filter(
      (call) =>
        !isOffline &&
        !call.outcome &&
        (call.memberId ?? member.id) === member.id &&
        call.id !== selectedId,
    )
    .map((call) => <CallBanner key={call.id} call={call} />);
}
