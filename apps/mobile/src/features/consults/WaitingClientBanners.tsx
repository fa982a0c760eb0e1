import { isClientWaiting } from "@longlead/shared/rules/sessionState";
import type { Session } from "@longlead/shared/schemas/sessions";
import { usePathname } from "expo-router";
import type { ReactElement } from "react";

import { Banner } from "@/features/frame/Banner";
import { t } from "@/i18n";
import { useRecords } from "@/services/workspace/hooks";

import { openOverConsult } from "./room/joinedConsult";

function describeWaitingClient({ participants, petName }: Session): string {
  return t("video.clientWaiting", {
    name: participants.find(({ type }) => type === "client")?.name,
    pet: petName,
  });
}

export function WaitingClientBanners(): ReactElement[] {
  const pathname = usePathname();
  return Object.values(useRecords("sessions"))
    .filter((session) => isClientWaiting(session) && pathname !== `/consult/${session.id}`)
    .map((session) => (
      <Banner
        key={session.id}
        icon="video-outline"
        tone="good"
        text={describeWaitingClient(session)}
        actionLabel={t("video.goToConsult")}
        onPress={() => void openOverConsult(`/consult/${session.id}`)}
      />
    ));
}
