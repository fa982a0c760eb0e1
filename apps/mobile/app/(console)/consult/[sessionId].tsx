import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ConsultScreen } from "@/features/consults/room/ConsultScreen";

export default function ConsultRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <ConsultScreen key={sessionId} sessionId={sessionId} />;
}
