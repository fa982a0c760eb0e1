import { type ReactElement, useState } from "react";

import { SearchField } from "@/components/forms/SearchField";
import { PagedList } from "@/components/layout/PagedList";
import { CardButton } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Summary } from "@/components/ui/Summary";
import { ListPane } from "@/features/frame/ListPane";
import { t } from "@/i18n";
import { useLocation, useOpenFromList } from "@/services/navigation";
import { useMembership } from "@/services/workspace/hooks";

import { describeClient } from "./describeClient";
import { useClients } from "./queries";

export function ClientList(): ReactElement {
  const [searchText, setSearchText] = useState("");
  const clients = useClients(searchText);
  const { country } = useMembership().practice;
  const { selectedId } = useLocation();
  const openFromList = useOpenFromList();

  return (
    <ListPane
      title={t("sections.clients")}
      action={{ icon: "plus", label: t("clients.add"), href: "/clients/new" }}
      controls={<SearchField value={searchText} onChange={setSearchText} />}
    >
      <PagedList
        {...clients}
        emptyState={
          searchText ? (
            <EmptyState icon="magnify" text={t("clients.noMatches")} />
          ) : (
            <EmptyState icon="account-multiple-outline" text={t("clients.empty")} />
          )
        }
        renderRow={(client) => (
          <CardButton
            isSelected={client.id === selectedId}
            onPress={() => openFromList(`/clients/${client.id}`)}
          >
            <Summary {...describeClient(client, country)} />
          </CardButton>
        )}
      />
    </ListPane>
  );
}
