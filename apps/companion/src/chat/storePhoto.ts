import { createError } from "@longlead/shared/api/errors";
import { MAX_PHOTO_EDGE_PIXELS, MAX_UPLOAD_BYTES } from "@longlead/shared/limits";
import type { Attachment } from "@longlead/shared/outbox/entry";
import type { BlobStore } from "@longlead/shared/storage/blobStore";
import { v4 as createUuid } from "uuid";

const JPEG_QUALITY = 0.85;

/** Shrinks the photo before it is queued, which matters on a weak signal. */
export async function storePhoto(files: BlobStore, file: File): Promise<Attachment> {
  if (file.size > MAX_UPLOAD_BYTES)
    throw createError("too_large", {
      message: `A photo can be at most ${MAX_UPLOAD_BYTES / 1e6} MB.`,
    });
  const bitmap = await createImageBitmap(file).catch(() =>
    Promise.reject(
      createError("invalid_media", { message: "That file is not a photo that can be read." }),
    ),
  );
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);

  const fileName = `${createUuid()}.jpg`;
  await files.saveBlob(
    fileName,
    await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }),
  );
  return {
    fileName,
    mediaType: "image",
    aspectRatio: canvas.width / canvas.height,
    durationSec: null,
  };
}
