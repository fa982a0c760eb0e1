import type { Call } from "@longlead/shared/schemas/calls";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Tag } from "@/components/ui/Tag";
import { MediaView } from "@/features/media/MediaView";
import { t } from "@/i18n";

export function Voicemail({
  call: { voicemail, voicemailDownload },
}: {
  call: Call;
}): ReactElement | null {
  if (voicemailDownload)
    return <Tag icon="voicemail" label={t(`calls.voicemailDownload.${voicemailDownload}`)} />;
  if (!voicemail) return null;
  return (
    <View className="overflow-hidden rounded-bubble border border-hairline">
      <MediaView source={voicemail} />
    </View>
  );
}
