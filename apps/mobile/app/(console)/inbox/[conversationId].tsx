import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ThreadScreen } from "@/features/thread/ThreadScreen";

export default function ThreadRoute(): ReactElement {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return <ThreadScreen key={conversationId} conversationId={conversationId} />;
}
