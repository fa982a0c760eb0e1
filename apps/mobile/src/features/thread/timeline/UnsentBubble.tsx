import type { OutboxEntry } from "@longlead/shared/outbox/entry";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Meter } from "@/components/ui/Meter";
import { TagButton } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { MediaView } from "@/features/media/MediaView";
import { UnsentDialog } from "@/features/outbox/UnsentDialog";
import { t } from "@/i18n";
import { useWorkspace } from "@/services/workspace/hooks";

import { Bubble } from "./Bubble";
import { StatusLabel } from "./StatusLabel";

export function UnsentBubble({ entry }: { entry: OutboxEntry }): ReactElement {
  const uploadedFraction = useStore(
    useWorkspace().outbox.store,
    ({ uploadProgress }) => uploadProgress[entry.id],
  );
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <Bubble
      isOutgoing
      channel={entry.route.channel}
      body={entry.body}
      media={entry.attachment && <MediaView source={entry.attachment} />}
    >
      {entry.route.sentAs && <Text variant="meta">{t(`identity.${entry.route.sentAs}`)}</Text>}
      {uploadedFraction !== undefined && (
        <View className="w-20 flex-row">
          <Meter fraction={uploadedFraction} label={t("media.uploading")} />
        </View>
      )}
      {entry.state === "queued" ? (
        <StatusLabel status="queued" />
      ) : (
        <TagButton
          tone="danger"
          icon="alert-circle-outline"
          label={t("outbox.review")}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && <UnsentDialog onClose={() => setIsListOpen(false)} />}
    </Bubble>
  );
}
