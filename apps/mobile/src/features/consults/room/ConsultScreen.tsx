import { sessionsApi } from "@longlead/shared/api/sessions";
import { SECOND_MS } from "@longlead/shared/durations";
import {
  canChangeSession,
  getJoinBlocker,
  isSessionOpen,
} from "@longlead/shared/rules/sessionState";
import type { Session } from "@longlead/shared/schemas/sessions";
import { Redirect, Stack, useIsFocused } from "expo-router";
import type { ReactElement } from "react";

import { LoadingScreen } from "@/components/layout/LoadStatus";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useNow } from "@/components/ui/useNow";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { RelationshipGate } from "@/features/relationships/RelationshipGate";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useMembership, useRecord, useWorkspace } from "@/services/workspace/hooks";

import { ConsultRoom } from "./ConsultRoom";

function TooEarly({ session }: { session: Session }): ReactElement {
  const { api, cache } = useWorkspace();
  const { member } = useMembership();
  const { formatMoment } = useTimeFormat();
  const { runAction, isPending } = useAction(async () => {
    cache.storeChanges({
      sessions: [
        await api.sendRequest(sessionsApi.updateSession, {
          id: session.id,
          body: { scheduledAt: "now" },
        }),
      ],
    });
  });
  return (
    <EmptyState
      icon="clock-outline"
      title={formatMoment(session.scheduledAt)}
      text={t("consult.tooEarly")}
    >
      {canChangeSession(session, member) && (
        <Button
          label={t("consult.startNow")}
          variant="accent"
          isBusy={isPending}
          onPress={runAction}
        />
      )}
    </EmptyState>
  );
}

export function ConsultScreen({ sessionId }: { sessionId: string }): ReactElement | null {
  const [session, sessionQuery] = useRecord("sessions", sessionId);
  const [client, clientQuery] = useRecord("clients", session?.clientId);
  const now = useNow(10 * SECOND_MS);
  // Unmounting the room when another screen covers it stops the camera and the microphone.
  if (!useIsFocused()) return null;

  if (session && !isSessionOpen(session)) return <Redirect href={`/video/${sessionId}`} />;
  const pet = client?.pets.find(({ id }) => id === session?.petId);
  if (!session || !client || !pet)
    return (
      <LoadingScreen
        title={t("video.consult")}
        parentHref="/video"
        query={session ? clientQuery : sessionQuery}
      />
    );

  const isTooEarly = getJoinBlocker(session, pet.vcpr !== null, now) === "session_not_open";
  if (!pet.vcpr || isTooEarly) {
    return (
      <Screen
        header={
          <ScreenHeader
            title={t("video.consultFor", { pet: pet.name })}
            parentHref={`/video/${sessionId}`}
          />
        }
      >
        {pet.vcpr ? <TooEarly session={session} /> : <RelationshipGate pet={pet} />}
      </Screen>
    );
  }
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ConsultRoom session={session} client={client} pet={pet} />
    </>
  );
}
