import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CallScreen } from "@/features/calls/CallScreen";

export default function CallRoute(): ReactElement {
  const { callId } = useLocalSearchParams<{ callId: string }>();
  return <CallScreen key={callId} callId={callId} />;
}
