import type { AttachmentStorage } from "../outbox/repository";

/** The part of idb-keyval that is used, which each browser app passes in. */
interface KeyValueDatabase<Store> {
  createStore(databaseName: string, storeName: string): Store;
  get(key: string, store: Store): Promise<Blob | undefined>;
  set(key: string, value: Blob, store: Store): Promise<void>;
  del(key: string, store: Store): Promise<void>;
  clear(store: Store): Promise<void>;
}

export interface BlobStore extends AttachmentStorage {
  saveBlob(fileName: string, blob: Blob): Promise<void>;
  getFileUri(fileName: string): Promise<string>;
  removeAllFiles(): Promise<void>;
}

export function createBlobStore<Store>(
  database: KeyValueDatabase<Store>,
  databaseName: string,
): BlobStore {
  const store = database.createStore(databaseName, "attachments");

  async function readBlob(fileName: string): Promise<Blob> {
    const blob = await database.get(fileName, store);
    if (!blob) throw new Error(`Attachment ${fileName} is not stored`);
    return blob;
  }

  return {
    saveBlob: (fileName, blob) => database.set(fileName, blob, store),
    readFile: async (fileName) => (await readBlob(fileName)).arrayBuffer(),
    getFileUri: async (fileName) => URL.createObjectURL(await readBlob(fileName)),
    removeFile: (fileName) => database.del(fileName, store),
    removeAllFiles: () => database.clear(store),
  };
}
