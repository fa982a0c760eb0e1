import type { MediaType } from "@longlead/shared/schemas/media";
import sql from "sql-template-tag";

import type { QueryScope } from "../context";

export const MEDIA_COLUMNS = sql`
  '/api/media/' || media.id AS "mediaUrl", media.media_type AS "mediaType",
  media.content_type AS "mediaContentType", media.extension AS "mediaExtension",
  media.aspect_ratio AS "mediaAspectRatio", media.duration_sec AS "durationSec"`;

export interface MediaFile {
  bytes: Buffer;
  contentType: string;
  extension: string;
}

export interface ProcessedMedia extends MediaFile {
  mediaType: MediaType;
  mmsBytes?: Buffer;
  durationSec?: number;
  aspectRatio?: number;
}

export interface MediaSummary {
  id: string;
  mediaType: MediaType;
  durationSec: number | null;
  mmsByteCount: number;
}

export function insertMedia(
  { db, practiceId }: QueryScope,
  media: ProcessedMedia,
  uploaderId: string | null,
  now: Date,
): Promise<{ id: string }> {
  return db.getRow(sql`
    INSERT INTO media (practice_id, uploader_id, media_type, content_type, extension, bytes,
      mms_bytes, duration_sec, aspect_ratio, created_at)
    VALUES (${practiceId}, ${uploaderId}, ${media.mediaType}, ${media.contentType},
      ${media.extension}, ${media.bytes}, ${media.mmsBytes}, ${media.durationSec},
      ${media.aspectRatio}, ${now})
    RETURNING id`);
}

/** Only its uploader can attach a file, so knowing another file's id reveals nothing. */
export function getUpload(
  { db, practiceId }: QueryScope,
  mediaId: string,
  uploaderId: string,
): Promise<MediaSummary> {
  return db.getRow(sql`
    SELECT id, media_type AS "mediaType", duration_sec AS "durationSec",
      coalesce(octet_length(mms_bytes), octet_length(bytes)) AS "mmsByteCount"
    FROM media WHERE practice_id = ${practiceId} AND id = ${mediaId} AND uploader_id = ${uploaderId}`);
}

export function getMediaFile(
  { db, practiceId }: QueryScope,
  mediaId: string,
  variant: "full" | "mms",
): Promise<MediaFile> {
  return db.getRow(sql`
    SELECT ${variant === "mms" ? sql`coalesce(mms_bytes, bytes)` : sql`bytes`} AS bytes,
      content_type AS "contentType", extension
    FROM media WHERE practice_id = ${practiceId} AND id = ${mediaId}`);
}
