import {
  MAX_APP_MEDIA_BYTES,
  MAX_MMS_IMAGE_BYTES,
  MAX_PHOTO_EDGE_PIXELS,
} from "@longlead/shared/limits";
import sharp, { type Sharp } from "sharp";

import type { ProcessedMedia } from "./queries";

export const MAX_INPUT_PIXELS = 110_000_000;
const MMS_EDGE_PIXELS = 1600;
const SHRINK_FACTOR = 0.75;

async function encodeJpeg(
  image: Sharp,
  edgePixels: number,
  maxBytes: number,
): Promise<{ bytes: Buffer; aspectRatio: number }> {
  const { data, info } = await image
    .clone()
    .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true });
  if (data.length <= maxBytes) return { bytes: data, aspectRatio: info.width / info.height };
  return encodeJpeg(image, Math.round(Math.max(info.width, info.height) * SHRINK_FACTOR), maxBytes);
}

/** Re-encoding turns the picture upright and drops all metadata, including its location. */
export async function processImage(input: Buffer): Promise<ProcessedMedia> {
  const image = sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, failOn: "truncated" })
    .autoOrient()
    .flatten({ background: "white" });
  const { bytes, aspectRatio } = await encodeJpeg(
    image,
    MAX_PHOTO_EDGE_PIXELS,
    MAX_APP_MEDIA_BYTES,
  );
  const mmsImage =
    bytes.length > MAX_MMS_IMAGE_BYTES
      ? await encodeJpeg(sharp(bytes), MMS_EDGE_PIXELS, MAX_MMS_IMAGE_BYTES)
      : undefined;
  return {
    mediaType: "image",
    contentType: "image/jpeg",
    extension: "jpg",
    bytes,
    aspectRatio,
    mmsBytes: mmsImage?.bytes,
  };
}
