import { practicesApi } from "@longlead/shared/api/practices";
import { useMMKVBoolean } from "react-native-mmkv";

import { t } from "@/i18n";
import { addressBook } from "@/platform/addressBook";
import { explainDeniedPermission } from "@/services/permissions";
import { useAction } from "@/services/useAction";
import { useWorkspace } from "@/services/workspace/hooks";
import { queryKeys } from "@/services/workspace/recordCache";
import { askToConfirm } from "@/stores/feedback";

interface CallPreferences {
  syncsContacts: boolean;
  setSyncsContacts: (isOn: boolean) => void;
  setTakesCalls: (isOn: boolean) => void;
}

export function useCallPreferences(): CallPreferences {
  const { api, queryClient, storage } = useWorkspace();
  const [syncsContacts = false, storeSyncsContacts] = useMMKVBoolean("syncsContacts", storage);

  async function changeContactSync(isOn: boolean): Promise<void> {
    if (isOn && !(await addressBook?.requestPermission()))
      await explainDeniedPermission(t("permissions.contactsDenied"));
    else storeSyncsContacts(isOn);
  }

  async function changeTakesCalls(takesCalls: boolean): Promise<void> {
    queryClient.setQueryData(
      queryKeys.membership,
      await api.sendRequest(practicesApi.updateMembership, { body: { takesCalls } }),
    );
    if (!takesCalls || !addressBook || syncsContacts) return;
    const isAccepted = await askToConfirm({
      title: t("settings.contacts"),
      text: t("settings.contactsDetail"),
      confirmLabel: t("common.turnOn"),
      cancelLabel: t("common.notNow"),
    });
    if (isAccepted) await changeContactSync(true);
  }

  return {
    syncsContacts,
    setSyncsContacts: useAction(changeContactSync).runAction,
    setTakesCalls: useAction(changeTakesCalls).runAction,
  };
}
