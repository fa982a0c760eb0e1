import { formatClientName } from "@longlead/shared/format/names";
import { isSessionOpen } from "@longlead/shared/rules/sessionState";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LoadingScreen } from "@/components/layout/LoadStatus";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { IconButton } from "@/components/ui/IconButton";
import { Summary } from "@/components/ui/Summary";
import { Tag } from "@/components/ui/Tag";
import { SPECIES_ICONS } from "@/features/clients/describeClient";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { DetailOfflineNotice } from "@/features/outbox/OfflineNotice";
import { t } from "@/i18n";
import { useIsOffline, useRecord, useWorkspace } from "@/services/workspace/hooks";

import { describeAttendees, describeDuration, describeStatus } from "./describeSession";
import { NotesEditor, NotesStatus } from "./NotesEditor";
import { BookingActions, RecordActions } from "./SessionActions";
import { UnconfirmedPetNotice } from "./UnconfirmedPetNotice";

/** A session's booking while it is open, and its summary afterwards. */
export function SessionScreen({ sessionId }: { sessionId: string }): ReactElement {
  const { notes } = useWorkspace();
  const [session, query] = useRecord("sessions", sessionId);
  const [client] = useRecord("clients", session?.clientId);
  const { formatMoment } = useTimeFormat();
  const isOffline = useIsOffline();
  if (!session)
    return <LoadingScreen title={t("video.consult")} parentHref="/video" query={query} />;

  const isOpen = isSessionOpen(session);
  const hasEnded = session.status === "ended";
  const threadHref = `/inbox/${session.conversationId}` as const;

  function saveAndReturn(): void {
    notes.uploadPendingNotes();
    router.dismissTo(threadHref);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={hasEnded ? t("video.summary") : t("video.consult")}
          parentHref="/video"
          isListDetail
        >
          <IconButton
            icon="chat-outline"
            label={t("common.openThread")}
            onPress={() => router.push(threadHref)}
          />
        </ScreenHeader>
      }
      footer={
        isOpen ? (
          <Button
            label={t("video.join")}
            icon="video-outline"
            variant="accent"
            isDisabled={isOffline}
            onPress={() => router.push(`/consult/${sessionId}`)}
          />
        ) : (
          <Button label={t("common.save")} onPress={saveAndReturn} />
        )
      }
    >
      <DetailOfflineNotice />
      {isOpen && <UnconfirmedPetNotice pet={client?.pets.find(({ id }) => id === session.petId)} />}
      <Card>
        <View className="flex-row flex-wrap items-center gap-2">
          <Summary
            icon={SPECIES_ICONS[session.petSpecies]}
            title={session.petName}
            detail={client && formatClientName(client)}
          />
          <Tag {...describeStatus(session)} />
        </View>
        <View className="flex-row flex-wrap gap-3">
          <Fact label={t("record.scheduled")} value={formatMoment(session.scheduledAt)} />
          <Fact label={t("record.duration")} value={describeDuration(session)} />
          <Fact label={t("schedule.host")} value={session.hostName} />
          {hasEnded && <Fact label={t("record.attendees")} value={describeAttendees(session)} />}
        </View>
        {isOpen && <BookingActions session={session} />}
        {hasEnded && client && <RecordActions session={session} client={client} />}
      </Card>
      <SectionHeading title={t("notes.title")}>
        <NotesStatus session={session} />
      </SectionHeading>
      <View className="min-h-48 grow">
        <NotesEditor session={session} />
      </View>
    </Screen>
  );
}
