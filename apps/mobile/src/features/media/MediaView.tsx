import { usePathname } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Tag } from "@/components/ui/Tag";
import { t } from "@/i18n";
import { sharing } from "@/platform/sharing";
import { useAction } from "@/services/useAction";

import { ClipPlayer } from "./ClipPlayer";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { loadMediaUri, type MediaSource, useMediaUri } from "./useMediaUri";
import { VoicePlayer } from "./VoicePlayer";

function FileButton({
  source,
  extension,
}: {
  source: MediaSource;
  extension: string;
}): ReactElement {
  const query = useMediaUri(source, false);
  const { runAction, isPending } = useAction(async () =>
    sharing.shareFile(await loadMediaUri(query), `attachment.${extension}`),
  );
  return (
    <View className="p-1">
      <Button
        label={t("media.saveFile", { extension: extension.toUpperCase() })}
        icon="download-outline"
        variant="plain"
        isBusy={isPending}
        onPress={runAction}
      />
    </View>
  );
}

/** On iOS a player takes over the audio session, which would silence a consult's microphone. */
function PlayableMedia({ source }: { source: MediaSource }): ReactElement {
  if (usePathname().startsWith("/consult/")) {
    return (
      <View className="flex-row p-2.5">
        <Tag icon="play-outline" label={t("media.playAfterConsult")} />
      </View>
    );
  }
  return source.mediaType === "audio" ? (
    <VoicePlayer source={source} />
  ) : (
    <ClipPlayer source={source} />
  );
}

/** Lists recycle rows, so each part is keyed by its source to reset its state. */
export function MediaView({ source }: { source: MediaSource }): ReactElement {
  const key = "fileName" in source ? source.fileName : source.mediaUrl;
  if (source.mediaType === "image") return <PhotoThumbnail key={key} source={source} width={236} />;
  if (source.mediaType === "file")
    return <FileButton key={key} source={source} extension={source.mediaExtension ?? ""} />;
  return <PlayableMedia key={key} source={source} />;
}
