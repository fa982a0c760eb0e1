import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ClientDetailScreen } from "@/features/clients/ClientDetailScreen";

export default function ClientRoute(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return <ClientDetailScreen key={clientId} clientId={clientId} />;
}
