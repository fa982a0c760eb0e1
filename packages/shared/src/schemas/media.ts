import * as z from "zod";

import { idSchema } from "./common";

export const mediaTypeSchema = z.enum(["image", "audio", "video", "file"]);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const mediaFieldsSchema = z.object({
  /** A path on the server that requires the caller's bearer token. */
  mediaUrl: z.string().nullable(),
  mediaType: mediaTypeSchema.nullable(),
  mediaContentType: z.string().nullable(),
  mediaExtension: z.string().nullable(),
  mediaAspectRatio: z.number().nullable(),
  durationSec: z.number().nullable(),
});
export type MediaFields = z.infer<typeof mediaFieldsSchema>;

export const uploadResultSchema = z.object({ id: idSchema });
