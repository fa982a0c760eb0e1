import * as z from "zod";

/** Every refusal that the server can answer: its HTTP status and the text that users see. */
const ERROR_CATALOG = {
  malformed_request: [400, "The request could not be read."],
  unauthenticated: [401, "Please sign in again."],
  sign_in_expired: [403, "That sign-in has expired. Please try again."],
  membership_required: [403, "A veterinary professional membership is required."],
  practice_access_denied: [403, "You are not a member of this practice."],
  vet_required: [403, "Only a vet can do this."],
  host_required: [403, "Only the host or a vet can do this."],
  author_required: [403, "Only the person who started this can finish it."],
  invalid_signature: [403, "The signature is missing or wrong."],
  not_found: [404, "This could not be found."],
  id_conflict: [409, "This id is already in use."],
  wrong_state: [409, "This has changed in the meantime."],
  identity_changed: [409, "The number that the client would see has changed."],
  channel_changed: [409, "This client no longer uses the companion app."],
  client_deleted: [409, "This client was deleted."],
  opted_out: [409, "This client has opted out of texts."],
  no_reply_number: [409, "This sender has no number to reply to."],
  mms_unsupported: [409, "The practice's provider cannot send photos or voice by text."],
  retry_unavailable: [409, "This message cannot be retried. Copy its text into a new one."],
  relationship_required: [
    409,
    "A vet must confirm the relationship before a video consult can start.",
  ],
  session_not_open: [409, "This consult opens 10 minutes before its start."],
  session_closed: [409, "This consult is over."],
  room_full: [409, "This consult is full."],
  room_token_invalid: [403, "Join the consult again."],
  connection_replaced: [409, "You joined this consult on another device."],
  mobile_required: [409, "Confirm your mobile number first."],
  too_large: [413, "This is too large."],
  invalid_fields: [422, "Check the marked fields."],
  invalid_media: [422, "This file is not a photo or voice recording that can be read."],
  rate_limited: [429, "Too many attempts. Try again later."],
  internal: [500, "Something went wrong on our side. Try again."],
  network_unavailable: [503, "The professional network is not answering. Try again."],
  provider_unavailable: [503, "The practice's phone provider is not answering. Try again."],
  unreachable: [0, "Longlead cannot be reached. Check your connection and try again."],
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOG;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
type ErrorDetail = z.infer<typeof errorBodySchema>["error"];

/** The form of an error in a socket acknowledgement or a handshake rejection. */
export interface SerializedError {
  status: number;
  error: ErrorDetail;
}

export class RequestError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string> | undefined;

  constructor({ status, error }: SerializedError) {
    super(error.message);
    this.name = "RequestError";
    this.status = status;
    this.code = error.code;
    this.fields = error.fields;
  }

  toJSON(): SerializedError {
    return {
      status: this.status,
      error: { code: this.code, message: this.message, fields: this.fields },
    };
  }
}

export function createError(
  code: ErrorCode,
  overrides: Partial<Omit<ErrorDetail, "code">> = {},
): RequestError {
  const [status, message] = ERROR_CATALOG[code];
  return new RequestError({ status, error: { code, message, ...overrides } });
}

export function createFieldError(field: string, message: string): RequestError {
  return createError("invalid_fields", { message, fields: { [field]: message } });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof RequestError && codes.some((code) => code === error.code);
}

export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, "unauthenticated", "practice_access_denied");
}

/** True when the server processed the request and declined it. */
export function isRefusal(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status >= 400 && error.status < 500;
}
