import { MAX_CHAT_LENGTH, MAX_RETRY_COUNT, MAX_SMS_LENGTH } from "../limits";
import type { Channel, FailureReason, Message } from "../schemas/messages";

export type DeliveryState = Pick<Message, "status" | "failureReason">;

export type Receipt =
  | { status: "sent" | "delivered"; failureReason: null }
  | { status: "failed"; failureReason: FailureReason };

const RETRYABLE_REASONS = new Set<FailureReason | null>([
  "account_problem",
  "throttled",
  "unreachable",
  "provider_unavailable",
  "unconfirmed",
  "opted_out",
]);

/** Whether a receipt for the current attempt moves the message forward. */
export function isForwardReceipt(current: DeliveryState, receipt: Receipt): boolean {
  // `unconfirmed` records a lack of evidence, so any receipt replaces it.
  if (current.status === "failed") return current.failureReason === "unconfirmed";
  if (receipt.status === "failed") return true;
  return (
    current.status === "queued" || (current.status === "sent" && receipt.status === "delivered")
  );
}

export function canRetryMessage(
  message: DeliveryState & Pick<Message, "retryCount">,
  isOptedOut: boolean,
): boolean {
  return (
    message.status === "failed" &&
    message.retryCount < MAX_RETRY_COUNT &&
    RETRYABLE_REASONS.has(message.failureReason) &&
    !isOptedOut
  );
}

/** True while a text waits to be sent from the member's own phone. */
export function isPendingDeviceText(message: Pick<Message, "status" | "sentAs">): boolean {
  return message.status === "queued" && message.sentAs === "mobile";
}

/** Returns the text to show when `body` exceeds the channel's limit, otherwise null. */
export function getBodyLengthError(body: string, channel: Channel): string | null {
  const maxLength = channel === "app" ? MAX_CHAT_LENGTH : MAX_SMS_LENGTH;
  if (body.length <= maxLength) return null;
  const noun = channel === "app" ? "message" : "text";
  return `A ${noun} holds at most ${maxLength.toLocaleString("en-US")} characters. Shorten it or send it in two parts.`;
}
