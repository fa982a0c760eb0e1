import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionScreen } from "@/features/consults/SessionScreen";

export default function SessionRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionScreen key={sessionId} sessionId={sessionId} />;
}
