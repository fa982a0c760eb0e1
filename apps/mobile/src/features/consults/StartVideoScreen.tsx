import { sessionsApi } from "@longlead/shared/api/sessions";
import { useQuery } from "@tanstack/react-query";
import { Redirect, useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { RelationshipGate } from "@/features/relationships/RelationshipGate";
import { t } from "@/i18n";
import { useMembership, useRecord, useWorkspace } from "@/services/workspace/hooks";

import { describeClientNotice } from "./clientNotice";

/** Creates the session, and so notifies the client, only once the relationship is confirmed. */
export function StartVideoScreen({
  clientId,
  petId,
  sessionId,
}: {
  clientId: string;
  petId: string;
  sessionId: string;
}): ReactElement {
  const { api, cache } = useWorkspace();
  const { practice } = useMembership();
  const isFocused = useIsFocused();
  const [client, clientQuery] = useRecord("clients", clientId);
  const [isInviteApproved, setIsInviteApproved] = useState(false);
  const pet = client?.pets.find(({ id }) => id === petId);
  const needsInvite = !client?.companionLinked && !isInviteApproved;

  // The id makes this request idempotent, so it can run as a query.
  const creation = useQuery({
    queryKey: ["startSession", sessionId],
    enabled: isFocused && Boolean(pet?.vcpr) && !needsInvite,
    async queryFn() {
      cache.storeChanges({
        sessions: [
          await api.sendRequest(sessionsApi.createSession, {
            body: { id: sessionId, clientId, petId, durationMin: 15 },
          }),
        ],
      });
      return true;
    },
  });

  function renderStep(): ReactElement {
    if (creation.isSuccess) return <Redirect href={`/consult/${sessionId}`} />;
    if (!client) return <LoadStatus query={clientQuery} />;
    if (!pet) return <EmptyState icon="paw-outline" tone="neutral" text={t("video.needsPet")} />;
    if (!pet.vcpr) return <RelationshipGate pet={pet} />;
    if (!needsInvite) return <LoadStatus query={creation} />;
    return (
      <EmptyState
        icon="cellphone-link"
        title={t("clients.notLinked")}
        text={describeClientNotice(client, practice)}
      >
        <Button
          label={t("video.inviteAndStart")}
          variant="accent"
          isDisabled={client.optOutKeyword !== null}
          onPress={() => setIsInviteApproved(true)}
        />
      </EmptyState>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t("video.start")} parentHref={`/clients/${clientId}`} />}>
      {renderStep()}
    </Screen>
  );
}
