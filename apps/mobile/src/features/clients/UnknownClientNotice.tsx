import { clientsApi } from "@longlead/shared/api/clients";
import { formatClientName } from "@longlead/shared/format/names";
import { formatPhoneNumber } from "@longlead/shared/format/phone";
import { hasPhoneNumber } from "@longlead/shared/rules/identity";
import type { Client } from "@longlead/shared/schemas/clients";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";
import { askToConfirm } from "@/stores/feedback";

import { ClientPicker } from "./ClientPicker";

export function UnknownClientNotice({ client }: { client: Client }): ReactElement | null {
  const { api, cache } = useWorkspace();
  const { country } = useMembership().practice;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const merge = useAction(async (target: Client) => {
    const isConfirmed = await askToConfirm({
      title: t("unknown.mergeTitle", { name: formatClientName(target) }),
      text: t("unknown.mergeText", {
        oldNumber: formatPhoneNumber(target.mobileE164, country),
        newNumber: formatPhoneNumber(client.mobileE164, country),
      }),
      confirmLabel: t("unknown.mergeConfirm"),
    });
    if (!isConfirmed) return;
    cache.storeChanges({
      clients: [
        await api.sendRequest(clientsApi.mergeClient, {
          id: client.id,
          body: { targetClientId: target.id },
        }),
      ],
    });
    router.replace(`/inbox/${target.conversationId}`);
  });

  if (!client.isUnknown || client.deletedAt || !hasPhoneNumber(client)) return null;
  return (
    <>
      <Notice icon="account-question-outline" text={t("unknown.text")}>
        <TextButton label={t("unknown.merge")} onPress={() => setIsPickerOpen(true)} />
        <TextButton
          label={t("unknown.addDetails")}
          onPress={() => router.push(`/clients/${client.id}/edit`)}
        />
      </Notice>
      {isPickerOpen && (
        <ClientPicker
          title={t("unknown.pickTitle")}
          onPick={merge.runAction}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
