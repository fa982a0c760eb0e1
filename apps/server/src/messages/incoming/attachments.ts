import { writePractice } from "../../changes/service";
import type { PracticeScope } from "../../context";
import type { JobInput } from "../../jobs/queue";
import { storeProviderMedia } from "../../media/service";
import { getMessage, setDownloadedMedia } from "../queries";

export async function downloadAttachment(
  scope: PracticeScope,
  { messageId, media, isLastAttempt }: JobInput<"downloadAttachment">,
): Promise<void> {
  if ((await getMessage(scope, messageId)).mediaDownload !== "pending") return;
  const mediaId = await storeProviderMedia(scope, media, isLastAttempt);
  await writePractice(scope, (transaction) => setDownloadedMedia(transaction, messageId, mediaId));
}
