import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScheduleScreen } from "@/features/consults/schedule/ScheduleScreen";

export default function ScheduleRoute(): ReactElement {
  const { clientId, sessionId } = useLocalSearchParams<{ clientId?: string; sessionId?: string }>();
  return <ScheduleScreen clientId={clientId} sessionId={sessionId} />;
}
