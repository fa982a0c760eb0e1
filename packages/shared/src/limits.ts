/** Lengths count UTF-16 code units, as telephony providers do. */
export const MAX_SMS_LENGTH = 1600;
export const MAX_CHAT_LENGTH = 8000;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_CONSULT_NOTES_LENGTH = 20_000;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_PETS_PER_CLIENT = 200;

export const MAX_UPLOAD_BYTES = 25_000_000;
export const MAX_APP_MEDIA_BYTES = 5_000_000;
export const MAX_MMS_IMAGE_BYTES = 600_000;
export const MAX_MMS_AUDIO_BYTES = 500_000;
export const MAX_PHOTO_EDGE_PIXELS = 2560;
export const MAX_VOICE_SECONDS = 120;

/** Applies separately to automatic device retries and to manual provider retries. */
export const MAX_RETRY_COUNT = 3;
export const MAX_ROOM_PARTICIPANTS = 4;
export const LINK_CODE_LENGTH = 8;
