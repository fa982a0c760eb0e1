import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";

import { PhotoViewer } from "./PhotoViewer";
import { loadMediaUri, type MediaSource, useMediaUri } from "./useMediaUri";

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.8;

/** The size is fixed before the picture loads, so the timeline does not jump. */
export function PhotoThumbnail({
  source,
  width,
}: {
  source: MediaSource;
  width: number;
}): ReactElement {
  const query = useMediaUri(source, true);
  const [viewedUri, setViewedUri] = useState<string | null>(null);
  const { runAction: openViewer } = useAction(async () => setViewedUri(await loadMediaUri(query)));
  const aspectRatio = ("fileName" in source ? source.aspectRatio : source.mediaAspectRatio) ?? 1;

  return (
    <>
      <Touchable
        aria-label={t("media.viewPhoto")}
        onPress={openViewer}
        className="items-center justify-center bg-hairline"
        style={{
          minWidth: width,
          height: width / Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio)),
        }}
      >
        {/* The file store is the only disk cache, so that signing out removes every copy. */}
        {query.data !== undefined && (
          <Image
            source={query.data}
            accessibilityLabel={t("media.image")}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
        {query.isPending && <Spinner />}
        {query.isError && <Icon name="image-refresh-outline" size={32} />}
      </Touchable>
      {viewedUri !== null && <PhotoViewer uri={viewedUri} onClose={() => setViewedUri(null)} />}
    </>
  );
}
