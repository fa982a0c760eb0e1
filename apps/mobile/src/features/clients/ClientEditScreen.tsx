import type { ReactElement } from "react";

import { LoadingScreen } from "@/components/layout/LoadStatus";
import { t } from "@/i18n";
import { useRecord } from "@/services/workspace/hooks";

import { ClientForm } from "./ClientForm";

export function ClientEditScreen({ clientId }: { clientId: string }): ReactElement {
  const [client, query] = useRecord("clients", clientId);
  return client ? (
    <ClientForm client={client} />
  ) : (
    <LoadingScreen title={t("clientForm.editTitle")} parentHref="/clients" query={query} />
  );
}
