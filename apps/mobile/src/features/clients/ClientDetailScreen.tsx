import { clientsApi } from "@longlead/shared/api/clients";
import { formatClientName } from "@longlead/shared/format/names";
import { formatPhoneNumber } from "@longlead/shared/format/phone";
import type { Client } from "@longlead/shared/schemas/clients";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LoadingScreen } from "@/components/layout/LoadStatus";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Fact } from "@/components/ui/Fact";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { ClientSessions } from "@/features/consults/ClientSessions";
import { DetailOfflineNotice } from "@/features/outbox/OfflineNotice";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useMembership, useRecord, useWorkspace } from "@/services/workspace/hooks";
import { askToConfirm } from "@/stores/feedback";

import { ClientActions } from "./ClientActions";
import { PetCard } from "./PetCard";
import { UnknownClientNotice } from "./UnknownClientNotice";

function ContactCard({ client }: { client: Client }): ReactElement {
  const { api, cache } = useWorkspace();
  const { country } = useMembership().practice;
  const unlink = useAction(async () => {
    if (
      !(await askToConfirm({
        title: t("clients.unlinkTitle"),
        text: t("clients.unlinkText"),
        confirmLabel: t("clients.unlink"),
        isDestructive: true,
      }))
    )
      return;
    cache.storeChanges({
      clients: [await api.sendRequest(clientsApi.unlinkCompanion, { id: client.id })],
    });
  });

  return (
    <Card className="flex-row flex-wrap items-center justify-between">
      <View className="max-w-full flex-row flex-wrap gap-3">
        <Fact label={t("clients.mobile")} value={formatPhoneNumber(client.mobileE164, country)} />
        {client.email !== null && <Fact label={t("clients.email")} value={client.email} />}
      </View>
      {client.companionLinked ? (
        <View className="max-w-full flex-row items-center gap-3">
          <Tag tone="accent" icon="cellphone" label={t("clients.linked")} />
          <TextButton label={t("clients.unlink")} onPress={unlink.runAction} />
        </View>
      ) : (
        <Tag icon="cellphone-off" label={t("clients.notLinked")} />
      )}
    </Card>
  );
}

export function ClientDetailScreen({ clientId }: { clientId: string }): ReactElement {
  const [client, query] = useRecord("clients", clientId);
  if (!client)
    return <LoadingScreen title={t("clients.fallbackName")} parentHref="/clients" query={query} />;

  const header = (
    <ScreenHeader title={formatClientName(client)} parentHref="/clients" isListDetail>
      {!client.deletedAt && (
        <Button
          label={t("common.edit")}
          icon="pencil-outline"
          variant="neutral"
          onPress={() => router.push(`/clients/${clientId}/edit`)}
        />
      )}
    </ScreenHeader>
  );
  if (client.deletedAt) {
    return (
      <Screen header={header}>
        <EmptyState icon="archive-outline" tone="neutral" text={t("clients.deleted")}>
          <Button
            label={t("common.openThread")}
            variant="neutral"
            onPress={() => router.push(`/inbox/${client.conversationId}`)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <DetailOfflineNotice />
      <UnknownClientNotice client={client} />
      <ContactCard client={client} />
      <ClientActions client={client} />
      <SectionHeading title={t("clients.pets")} />
      {client.pets.length === 0 && <Text color="quiet">{t("clients.noPets")}</Text>}
      {client.pets.map((pet) => (
        <PetCard key={pet.id} pet={pet} />
      ))}
      <ClientSessions clientId={clientId} />
    </Screen>
  );
}
