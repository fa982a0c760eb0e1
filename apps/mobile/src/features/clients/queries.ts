import { clientsApi } from "@longlead/shared/api/clients";
import { hasPhoneNumber } from "@longlead/shared/rules/identity";
import { buildSortName, matchesSearchTerms, parseSearchTerms } from "@longlead/shared/rules/search";
import type { Client } from "@longlead/shared/schemas/clients";
import { useDeferredValue, useMemo } from "react";

import { useWorkspace } from "@/services/workspace/hooks";
import { type PagedRecords, usePagedRecords } from "@/services/workspace/usePagedRecords";

export function useClients(typedText: string): PagedRecords<Client> {
  const { api } = useWorkspace();
  const searchText = useDeferredValue(typedText.trim());
  const isMatch = useMemo(() => {
    const terms = parseSearchTerms(searchText);
    return (client: Client): boolean =>
      !client.deletedAt && hasPhoneNumber(client) && matchesSearchTerms(client, terms);
  }, [searchText]);

  return usePagedRecords({
    kind: "clients",
    parameters: { searchText },
    fetchPage: (cursor, signal) =>
      api.sendRequest(clientsApi.listClients, { query: { q: searchText, cursor }, signal }),
    isMatch,
    getSortKey: buildSortName,
    isDescending: false,
  });
}
