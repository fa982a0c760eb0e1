import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "./types";

export function openFileStore(id: string): FileStore {
  const attachmentDirectory = new Directory(Paths.document, "attachments", id);
  // The system empties this directory when it needs the space.
  const downloadDirectory = new Directory(Paths.cache, "media", id);
  const getAttachment = (fileName: string): File => new File(attachmentDirectory, fileName);

  function deleteEntries(entries: (File | Directory)[]): Promise<void> {
    return new Promise((resolve) => {
      for (const entry of entries) if (entry.exists) entry.delete();
      resolve();
    });
  }

  return {
    async saveFile(fileName, sourceUri) {
      attachmentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).move(getAttachment(fileName));
    },
    readFile: (fileName) => getAttachment(fileName).arrayBuffer(),
    getFileUri: (fileName) => Promise.resolve(getAttachment(fileName).uri),
    removeFile: (fileName) => deleteEntries([getAttachment(fileName)]),
    removeAllFiles: () => deleteEntries([attachmentDirectory, downloadDirectory]),

    async cacheDownload({ fileName }, downloadBytes) {
      const file = new File(downloadDirectory, fileName);
      if (file.exists) return file.uri;
      const bytes = new Uint8Array(await downloadBytes());
      downloadDirectory.create({ intermediates: true, idempotent: true });
      // Renaming last keeps a half-written file from passing as cached.
      const partialFile = new File(downloadDirectory, `${fileName}.part`);
      partialFile.write(bytes);
      await partialFile.move(file, { overwrite: true });
      return file.uri;
    },
  };
}
