import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DialerScreen } from "@/features/calls/DialerScreen";

export default function DialerRoute(): ReactElement {
  const { clientId, callId } = useLocalSearchParams<{ clientId?: string; callId?: string }>();
  return <DialerScreen key={clientId ?? callId} clientId={clientId} callId={callId} />;
}
