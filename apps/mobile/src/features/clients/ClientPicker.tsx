import type { Client } from "@longlead/shared/schemas/clients";
import { type ReactElement, useState } from "react";

import { SearchField } from "@/components/forms/SearchField";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";
import { useMembership } from "@/services/workspace/hooks";

import { describeClient } from "./describeClient";
import { useClients } from "./queries";

const MAX_SUGGESTIONS = 6;

export function ClientPicker({
  title,
  onPick,
  onClose,
}: {
  title: string;
  onPick: (client: Client) => void;
  onClose: () => void;
}): ReactElement {
  const [searchText, setSearchText] = useState("");
  const { items, query } = useClients(searchText);
  const { country } = useMembership().practice;
  const clients = items.filter(({ isUnknown }) => !isUnknown);

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button label={t("common.cancel")} variant="neutral" onPress={onClose} />}
    >
      <SearchField value={searchText} onChange={setSearchText} />
      {clients.slice(0, MAX_SUGGESTIONS).map((client) => (
        <Touchable
          key={client.id}
          onPress={() => {
            onClose();
            onPick(client);
          }}
        >
          <Summary {...describeClient(client, country)} />
        </Touchable>
      ))}
      {clients.length > MAX_SUGGESTIONS && <Text variant="meta">{t("clients.searchForMore")}</Text>}
      {clients.length === 0 && !query.isFetching && (
        <Text variant="meta">{t("clients.noMatches")}</Text>
      )}
    </Dialog>
  );
}
