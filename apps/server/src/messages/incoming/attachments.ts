import { writePractice } from "../../changes/service";
import type { PracticeScope } from "../../context";
import type { JobInput } from "../../jobs/queue";
import { storeProviderMedia } from "../../media/service";
import type { Telephony, TextMedia } from "../../providers/telephony/types";
import { getMessage, setDownloadedMedia } from "../queries";

export function removeLayoutParts(parts: TextMedia[]): TextMedia[] {
  return parts.filter(({ contentType }) => !contentType.includes("smil"));
}

export async function downloadAttachment(
  scope: PracticeScope,
  { messageId, media, partIndex, isLastAttempt }: JobInput<"downloadAttachment">,
): Promise<void> {
  const { mediaDownload, providerId } = await getMessage(scope, messageId);
  if (mediaDownload !== "pending") return;

  async function locatePart(telephony: Telephony): Promise<TextMedia> {
    if (media.url) return media;
    const part = removeLayoutParts(await telephony.listTextMedia(providerId ?? ""))[partIndex];
    if (!part) throw new Error(`The provider lists no media at partIndex=${partIndex}`);
    return part;
  }

  const mediaId = await storeProviderMedia(scope, locatePart, isLastAttempt);
  await writePractice(scope, (transaction) => setDownloadedMedia(transaction, messageId, mediaId));
}
