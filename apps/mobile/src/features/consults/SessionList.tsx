import { formatClientName } from "@longlead/shared/format/names";
import { getDayRange } from "@longlead/shared/format/time";
import { isSessionOpen } from "@longlead/shared/rules/sessionState";
import type { Session } from "@longlead/shared/schemas/sessions";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PagedList } from "@/components/layout/PagedList";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { CardButton } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Summary } from "@/components/ui/Summary";
import { Tag } from "@/components/ui/Tag";
import { SPECIES_ICONS } from "@/features/clients/describeClient";
import { ListPane } from "@/features/frame/ListPane";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { t } from "@/i18n";
import { useLocation, useOpenFromList } from "@/services/navigation";
import { useRecord } from "@/services/workspace/hooks";

import { describeStatus } from "./describeSession";
import { useSessions } from "./queries";

function getGroup(session: Session, endOfToday: string): "live" | "today" | "coming" | "past" {
  if (!isSessionOpen(session)) return "past";
  if (session.status === "live") return "live";
  return session.scheduledAt < endOfToday ? "today" : "coming";
}

function SessionRow({ session }: { session: Session }): ReactElement {
  const [client] = useRecord("clients", session.clientId);
  const { formatMoment } = useTimeFormat();
  const { selectedId } = useLocation();
  const openFromList = useOpenFromList();
  const title = client
    ? t("video.petWithClient", { pet: session.petName, client: formatClientName(client) })
    : session.petName;
  return (
    <CardButton
      isSelected={session.id === selectedId}
      onPress={() => openFromList(`/video/${session.id}`)}
    >
      <Summary
        icon={SPECIES_ICONS[session.petSpecies]}
        title={title}
        detail={`${formatMoment(session.scheduledAt)}, ${session.hostName}`}
      >
        <View className="flex-row pt-1">
          <Tag {...describeStatus(session)} />
        </View>
      </Summary>
    </CardButton>
  );
}

export function SessionList(): ReactElement {
  const open = useSessions("open");
  const past = useSessions("past");
  const { now, timezone } = useTimeFormat();
  const endOfToday = getDayRange(now, timezone).end.toISOString();
  const hasAllOpenSessions = !open.query.hasNextPage && !open.query.isError;
  const sessions = [
    ...open.items.filter(({ status }) => status === "live"),
    ...open.items.filter(({ status }) => status !== "live"),
    ...(hasAllOpenSessions ? past.items : []),
  ];

  function renderRow(session: Session, index: number): ReactElement {
    const previous = sessions[index - 1];
    const group = getGroup(session, endOfToday);
    return (
      <>
        {(!previous || getGroup(previous, endOfToday) !== group) && (
          <SectionHeading title={t(`video.groups.${group}`)} />
        )}
        <SessionRow session={session} />
      </>
    );
  }

  return (
    <ListPane
      title={t("sections.video")}
      action={{
        icon: "calendar-plus-outline",
        label: t("schedule.title"),
        href: "/video/schedule",
      }}
    >
      <PagedList
        items={sessions}
        query={hasAllOpenSessions ? past.query : open.query}
        renderRow={renderRow}
        emptyState={<EmptyState icon="video-outline" text={t("video.empty")} />}
      />
    </ListPane>
  );
}
