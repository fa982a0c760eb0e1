import type { Attachment } from "@longlead/shared/outbox/entry";
import type { MediaFields } from "@longlead/shared/schemas/media";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useWorkspace } from "@/services/workspace/hooks";
import type { Workspace } from "@/services/workspace/types";

/** Media on the server, or an attachment that is still on the device. */
export type MediaSource = MediaFields | Attachment;

export async function downloadMedia(
  { api, files }: Workspace,
  media: MediaFields,
  variant: "full" | "mms",
): Promise<{ uri: string; fileName: string; contentType: string }> {
  // iOS picks a decoder by the file's extension.
  const file = {
    fileName: `${media.mediaUrl?.split("/").at(-1)}-${variant}.${media.mediaExtension}`,
    contentType: media.mediaContentType ?? "",
  };
  return {
    ...file,
    uri: await files.cacheDownload(file, () =>
      api.downloadMedia(`${media.mediaUrl}?variant=${variant}`),
    ),
  };
}

/** With `isEager` false, nothing is loaded until `refetch` is called. */
export function useMediaUri(source: MediaSource, isEager: boolean): UseQueryResult<string> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ["media", "fileName" in source ? source.fileName : source.mediaUrl],
    queryFn: async () =>
      "fileName" in source
        ? workspace.files.getFileUri(source.fileName)
        : (await downloadMedia(workspace, source, "full")).uri,
    // The file may already be on the device.
    networkMode: "always",
    retry: false,
    enabled: isEager,
  });
}

export async function loadMediaUri(query: UseQueryResult<string>): Promise<string> {
  return query.data ?? (await query.refetch({ throwOnError: true })).data ?? "";
}
