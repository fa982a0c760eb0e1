import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ClientEditScreen } from "@/features/clients/ClientEditScreen";

export default function ClientEditRoute(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return <ClientEditScreen key={clientId} clientId={clientId} />;
}
