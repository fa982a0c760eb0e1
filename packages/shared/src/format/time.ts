import { tz } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";

import { MINUTE_MS } from "../durations";

type Instant = Date | string | number;

const SLOT_LENGTH_MS = 15 * MINUTE_MS;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

function formatInZone(instant: Instant, pattern: string, timezone: string): string {
  return format(instant, pattern, { in: tz(timezone) });
}

export function formatTime(instant: Instant, timezone: string): string {
  return formatInZone(instant, "h:mm a", timezone);
}

export function formatDate(instant: Instant, timezone: string): string {
  return formatInZone(instant, "MMM d, yyyy", timezone);
}

export function formatDay(instant: Instant, timezone: string, now: Instant): string {
  const zone = { in: tz(timezone) };
  const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, now, zone)];
  if (relativeName) return relativeName;
  return isSameYear(instant, now, zone)
    ? formatInZone(instant, "EEE, MMM d", timezone)
    : formatDate(instant, timezone);
}

export function formatDayAndTime(instant: Instant, timezone: string, now: Instant): string {
  return `${formatDay(instant, timezone, now)} ${formatTime(instant, timezone)}`;
}

/** The compact form for list rows: a time today, a weekday this week, otherwise a date. */
export function formatRecency(instant: Instant, timezone: string, now: Instant): string {
  const dayCount = differenceInCalendarDays(now, instant, { in: tz(timezone) });
  if (dayCount <= 0) return formatTime(instant, timezone);
  if (dayCount < 7) return formatInZone(instant, "EEE", timezone);
  return formatInZone(instant, dayCount < 300 ? "MMM d" : "MMM yyyy", timezone);
}

export function formatZoneName(timezone: string): string {
  return `${timezone.replace(/.*\//, "").replaceAll("_", " ")} time`;
}

/** Self-contained, for texts, mail and exported records. */
export function formatFullDateTime(instant: Instant, timezone: string): string {
  return `${formatInZone(instant, "EEE, MMM d, yyyy 'at' h:mm a", timezone)} (${formatZoneName(timezone)})`;
}

export function formatTimer(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

export function formatAge(birthDate: string, now: Instant): string {
  return formatDistanceStrict(parseISO(birthDate), now, { roundingMethod: "floor" });
}

export interface LocalDateTime {
  /** `yyyy-MM-dd` */
  date: string;
  /** `HH:mm` */
  time: string;
}

export function toLocalDateTime(instant: Instant, timezone: string): LocalDateTime {
  return {
    date: formatInZone(instant, "yyyy-MM-dd", timezone),
    time: formatInZone(instant, "HH:mm", timezone),
  };
}

/**
 * The quarter hours of a local day. On a daylight-saving day, skipped times are absent and a
 * repeated time appears once, so that every label names exactly one instant.
 */
export function listTimeSlots(date: string, timezone: string): { time: string; instant: string }[] {
  const { start, end } = getDayRange(parseISO(date, { in: tz(timezone) }), timezone);
  const slots = new Map<string, string>();
  for (let slotTime = start.getTime(); slotTime < end.getTime(); slotTime += SLOT_LENGTH_MS) {
    const time = formatInZone(slotTime, "HH:mm", timezone);
    if (!slots.has(time)) slots.set(time, new Date(slotTime).toISOString());
  }
  return Array.from(slots, ([time, instant]) => ({ time, instant }));
}

/** The half-open range of the local day that contains `instant`; it may last 23 or 25 hours. */
export function getDayRange(instant: Instant, timezone: string): { start: Date; end: Date } {
  const start = startOfDay(instant, { in: tz(timezone) });
  return { start: new Date(start.getTime()), end: new Date(addDays(start, 1).getTime()) };
}
