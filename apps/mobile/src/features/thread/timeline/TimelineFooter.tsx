import { conversationsApi } from "@longlead/shared/api/conversations";
import type { Conversation } from "@longlead/shared/schemas/conversations";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useWorkspace } from "@/services/workspace/hooks";

import { useTypingLabel } from "../queries";

export function TimelineFooter({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, needsReply, hasFailedMessage, lastMessageAt } = conversation;
  const { api, cache } = useWorkspace();
  const typingLabel = useTypingLabel(id);
  const markDone = useAction(async (seenThrough: string) => {
    cache.storeChanges({
      conversations: [
        await api.sendRequest(conversationsApi.markDone, { id, body: { seenThrough } }),
      ],
    });
  });

  return (
    <View className="min-h-8 flex-row items-center gap-3 px-4">
      <Text variant="meta" numberOfLines={1} className="flex-1" aria-live="polite">
        {typingLabel}
      </Text>
      {(needsReply || hasFailedMessage) && lastMessageAt !== null && (
        <TextButton
          label={t("thread.markDone")}
          onPress={() => markDone.runAction(lastMessageAt)}
        />
      )}
    </View>
  );
}
