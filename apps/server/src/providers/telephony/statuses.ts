import type { Receipt } from "@longlead/shared/rules/messageState";
import type { CallOutcome } from "@longlead/shared/schemas/calls";
import type { FailureReason } from "@longlead/shared/schemas/messages";

const FAILURE_CODES: [FailureReason, number[]][] = [
  ["opted_out", [21610]],
  ["invalid_number", [21614, 30006, 21211, 30005]],
  ["sender_not_hosted", [21606, 21659, 21660]],
  ["sender_not_registered", [30034, 30032, 21717]],
  ["filtered", [30007, 30004]],
  ["content_rejected", [11751, 30019, 21617, 12300]],
  ["account_problem", [30002, 20003, 21408, 21215]],
  ["throttled", [20429, 21611, 30001, 30022]],
];
const CALLER_ID_REFUSAL_CODES = [21210, 13214];

const SENT_STATUSES = ["accepted", "scheduled", "queued", "initiated", "sending", "sent"];
const DELIVERED_STATUSES = ["delivered", "read"];
const FAILED_STATUSES = ["failed", "undelivered", "canceled"];

const CALL_OUTCOMES = new Map<string, CallOutcome>([
  ["completed", "completed"],
  ["no-answer", "no_answer"],
  ["busy", "busy"],
  ["canceled", "cancelled"],
  ["failed", "failed"],
]);

/** These spell "anonymous", "restricted", "blocked", "unknown" and "unavailable" on a keypad. */
const WITHHELD_NUMBERS = ["+266696687", "+7378742833", "+2562533", "+8656696", "+86282452253"];

export function toFailureReason(errorCode: number | null): FailureReason {
  return FAILURE_CODES.find(([, codes]) => codes.includes(errorCode ?? 0))?.[0] ?? "unreachable";
}

export function toReceipt(status: string, errorCode: number | null): Receipt | null {
  if (SENT_STATUSES.includes(status)) return { status: "sent", failureReason: null };
  if (DELIVERED_STATUSES.includes(status)) return { status: "delivered", failureReason: null };
  if (FAILED_STATUSES.includes(status))
    return { status: "failed", failureReason: toFailureReason(errorCode) };
  return null;
}

/** Returns null while the call is in progress. */
export function toCallOutcome(status: string, errorCode: number | null): CallOutcome | null {
  if (status === "failed" && CALLER_ID_REFUSAL_CODES.includes(errorCode ?? 0))
    return "caller_id_refused";
  return CALL_OUTCOMES.get(status) ?? null;
}

/** Returns null for a withheld caller, a short code or an alphanumeric sender. */
export function parseRemoteNumber(address: string): string | null {
  return /^\+[1-9]\d{6,14}$/.test(address) && !WITHHELD_NUMBERS.includes(address) ? address : null;
}
