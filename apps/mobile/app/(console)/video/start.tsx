import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { StartVideoScreen } from "@/features/consults/StartVideoScreen";

export default function StartVideoRoute(): ReactElement {
  const { clientId, petId, sessionId } = useLocalSearchParams<{
    clientId: string;
    petId: string;
    sessionId: string;
  }>();
  return (
    <StartVideoScreen key={sessionId} clientId={clientId} petId={petId} sessionId={sessionId} />
  );
}
