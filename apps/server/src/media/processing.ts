import { createError } from "@longlead/shared/api/errors";
import { fileTypeFromBuffer } from "file-type";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";
import sharp from "sharp";

import { MAX_INPUT_PIXELS, processImage } from "./images";
import type { MediaFile, ProcessedMedia } from "./queries";
import { transcodeMedia, type TranscodeRequest } from "./transcoder";

/** A recorder that stops at the limit overshoots it slightly. */
const DURATION_TOLERANCE_SECONDS = 2;
const IMAGE_EXTENSIONS = ["jpg", "png", "apng", "gif", "webp", "tif", "avif"];
const MP3 = { contentType: "audio/mpeg", extension: "mp3" };
const M4A = { contentType: "audio/mp4", extension: "m4a" };

function checkDuration(durationSec: number, maxSeconds: number): number {
  if (durationSec > maxSeconds + DURATION_TOLERANCE_SECONDS) {
    throw createError("too_large", {
      message: `A voice message can be at most ${maxSeconds / 60} minutes long.`,
    });
  }
  if (!(durationSec > 0)) throw new Error(`Audio has durationSec=${durationSec}`);
  return Math.min(maxSeconds, Math.max(1, Math.round(durationSec)));
}

async function convertAudio(
  source: TranscodeRequest["source"],
  bytes: Buffer,
  maxSeconds: number,
): Promise<ProcessedMedia> {
  const result = await transcodeMedia({
    source,
    bytes,
    maxSeconds: maxSeconds + DURATION_TOLERANCE_SECONDS,
  });
  return {
    ...MP3,
    mediaType: "audio",
    bytes: result.bytes,
    durationSec: checkDuration(result.durationSec, maxSeconds),
  };
}

/** The tracks decide between audio and video, because the container's type cannot. */
async function processContainer(file: MediaFile, maxSeconds: number): Promise<ProcessedMedia> {
  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(file.bytes) });
  const [videoTrack, audioTrack, duration] = await Promise.all([
    input.getPrimaryVideoTrack(),
    input.getPrimaryAudioTrack(),
    input.computeDuration(),
  ]);
  if (videoTrack) {
    if (!(await videoTrack.getCodec())) throw new Error("The video codec is not supported");
    const aspectRatio =
      (await videoTrack.getDisplayWidth()) / (await videoTrack.getDisplayHeight());
    return {
      ...file,
      mediaType: "video",
      durationSec: Math.round(duration),
      aspectRatio: Number.isFinite(aspectRatio) ? aspectRatio : undefined,
    };
  }

  const durationSec = checkDuration(duration, maxSeconds);
  const codec = await audioTrack?.getCodec();
  if (codec === "mp3" && file.extension === "mp3")
    return { ...file, ...MP3, mediaType: "audio", durationSec };
  if (codec === "aac" && ["m4a", "mp4", "3gp"].includes(file.extension))
    return { ...file, ...M4A, mediaType: "audio", durationSec };
  return convertAudio(codec === "opus" ? "opus" : "pcm", file.bytes, maxSeconds);
}

/** Identifies `bytes` by content and converts them to a form that every app can show or play. */
export async function processMedia(bytes: Buffer, maxSeconds: number): Promise<ProcessedMedia> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (!fileType) throw new Error("The file type is not recognized");
  if (IMAGE_EXTENSIONS.includes(fileType.ext)) return processImage(bytes);
  if (fileType.ext === "amr") return convertAudio("amr", bytes, maxSeconds);
  if (fileType.ext === "heic") {
    // Reading the header rejects an oversized picture before it is decoded.
    await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS }).metadata();
    return processImage((await transcodeMedia({ source: "heic", bytes, maxSeconds })).bytes);
  }
  return processContainer(
    { bytes, contentType: fileType.mime, extension: fileType.ext },
    maxSeconds,
  );
}

/** The content type stays opaque, so that a browser never renders what a stranger sent. */
export async function wrapAsFile(
  bytes: Buffer,
  declaredContentType: string,
): Promise<ProcessedMedia> {
  const textExtension = /vcard/i.test(declaredContentType) ? "vcf" : "bin";
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? textExtension;
  return { mediaType: "file", contentType: "application/octet-stream", extension, bytes };
}
