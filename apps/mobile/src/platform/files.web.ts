import { createBlobStore } from "@longlead/shared/storage/blobStore";
import * as keyValueDatabase from "idb-keyval";

import type { FileStore } from "./types";

export function openFileStore(id: string): FileStore {
  const blobs = createBlobStore(keyValueDatabase, `longlead-${id}`);
  return {
    ...blobs,
    saveFile: async (fileName, sourceUri) =>
      blobs.saveBlob(fileName, await (await fetch(sourceUri)).blob()),
    cacheDownload: async ({ contentType }, downloadBytes) =>
      URL.createObjectURL(new Blob([await downloadBytes()], { type: contentType })),
  };
}
