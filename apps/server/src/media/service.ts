import { createError, RequestError } from "@longlead/shared/api/errors";
import { MAX_APP_MEDIA_BYTES, MAX_VOICE_SECONDS } from "@longlead/shared/limits";
import { addHours } from "date-fns/addHours";

import type { Caller, Context, PracticeScope } from "../context";
import { connectProvider } from "../practices/providerAccounts";
import type { Telephony, TextMedia } from "../providers/telephony/types";
import { processMedia, wrapAsFile } from "./processing";
import { getMediaFile, insertMedia, type MediaFile } from "./queries";

const PROVIDER_LINK_LIFETIME_HOURS = 12;
/** A client's phone has no 2-minute cap. Anything longer than this is kept as a file. */
const MAX_INCOMING_AUDIO_SECONDS = 600;

/** With the queue's exponential backoff, the attempts span about ten hours. */
export const MAX_DOWNLOAD_ATTEMPTS = 11;

interface MediaGrant {
  practiceId: string;
  mediaId: string;
}

export async function storeUpload(
  scope: PracticeScope,
  uploader: Caller,
  bytes: Buffer,
): Promise<{ id: string }> {
  if (bytes.length === 0) throw createError("invalid_media", { message: "This file is empty." });
  await scope.rateLimiter.consumePoint(
    uploader.type === "member" ? "uploadsPerMember" : "uploadsPerClient",
    uploader.id,
  );

  const media = await processMedia(bytes, MAX_VOICE_SECONDS).catch((error: unknown) => {
    throw error instanceof RequestError ? error : createError("invalid_media");
  });
  if (media.mediaType === "video") throw createError("invalid_media");
  if (media.bytes.length > MAX_APP_MEDIA_BYTES) {
    throw createError("too_large", {
      message: `A recording can be at most ${MAX_APP_MEDIA_BYTES / 1e6} MB.`,
    });
  }
  return insertMedia(scope, media, uploader.id, scope.clock.getDate());
}

/** Returns the media id. Throws so that the job is retried, and returns null after its last attempt. */
export async function storeProviderMedia(
  scope: PracticeScope,
  locateMedia: (telephony: Telephony) => TextMedia | Promise<TextMedia>,
  isLastAttempt: boolean,
): Promise<string | null> {
  try {
    const { telephony } = await connectProvider(scope);
    const { url, contentType } = await locateMedia(telephony);
    const bytes = await telephony.downloadMedia(url);
    const media = await processMedia(bytes, MAX_INCOMING_AUDIO_SECONDS).catch(() =>
      wrapAsFile(bytes, contentType),
    );
    return (await insertMedia(scope, media, null, scope.clock.getDate())).id;
  } catch (error) {
    if (!isLastAttempt) throw error;
    scope.logger.error({ error }, "provider media download abandoned");
    return null;
  }
}

/** The provider fetches MMS media without credentials, so the URL itself is an expiring grant. */
export function buildProviderMediaUrl(
  { settings, secrets, clock, practiceId }: PracticeScope,
  mediaId: string,
): string {
  const payload: MediaGrant = { practiceId, mediaId };
  const grant = secrets.createGrant(
    "media_link",
    payload,
    addHours(clock.getDate(), PROVIDER_LINK_LIFETIME_HOURS),
  );
  return `${settings.PUBLIC_URL}/api/provider-media?grant=${grant}`;
}

export function getGrantedMedia(
  { db, secrets, clock }: Context,
  grant: string,
): Promise<MediaFile> {
  const payload = secrets.readGrant<MediaGrant>("media_link", grant, clock.getDate());
  if (!payload) throw createError("not_found");
  return getMediaFile({ db, practiceId: payload.practiceId }, payload.mediaId, "mms");
}
