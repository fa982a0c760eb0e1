import { clientsApi } from "@longlead/shared/api/clients";
import { resolveMessageRoute } from "@longlead/shared/rules/identity";
import type { Client } from "@longlead/shared/schemas/clients";

import { describeRoute } from "@/features/thread/routeLabels";
import { useDeviceTexts } from "@/features/thread/useDeviceTexts";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useRequestId } from "@/services/useRequestId";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";
import { askToConfirm, showToast } from "@/stores/feedback";

import { getShortName } from "./describeClient";

export function useSendInvite(client: Client): () => void {
  const { api, cache } = useWorkspace();
  const { practice } = useMembership();
  const { finishText } = useDeviceTexts();
  const runWithRequestId = useRequestId();

  return useAction(async () => {
    const route = resolveMessageRoute(practice, client, "sms");
    const text = t("invite.text", {
      name: getShortName(client, practice.country),
      route: describeRoute(route, practice).label,
    });
    if (!(await askToConfirm({ title: t("invite.action"), text, confirmLabel: t("invite.send") })))
      return;

    const message = await runWithRequestId(client.id, (id) =>
      api.sendRequest(clientsApi.sendInvite, { id: client.id, body: { ...route, id } }),
    );
    cache.storeChanges({ messages: [message] });
    if (message.sentAs === "mobile") await finishText(message);
    else showToast(t("invite.sent"));
  }).runAction;
}
