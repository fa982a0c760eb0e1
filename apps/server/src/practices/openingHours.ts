import { TZDate } from "@date-fns/tz";

const DAY_NAMES = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const MINUTES_PER_DAY = 24 * 60;
const RANGE_PATTERN =
  /^([a-z]{3})[a-z]*(?:\s*-\s*([a-z]{3})[a-z]*)?\s+(\d\d?):([0-5]\d)\s*-\s*(\d\d?):([0-5]\d)$/;

/** `weekday` 0 is Sunday. `closeMinute` exceeds a day for a range that ends after midnight. */
export type OpeningHours = { weekday: number; openMinute: number; closeMinute: number }[];

/** Parses text such as `Mon-Fri 8:00-18:00, Sat 9:00-13:00`. */
export function parseOpeningHours(text: string): OpeningHours {
  return text.split(/[,;]/).flatMap((range) => {
    const [, firstDay = "", lastDay = firstDay, ...times] =
      RANGE_PATTERN.exec(range.trim().toLowerCase()) ?? [];
    const [openHour = 0, openMinutes = 0, closeHour = 0, closeMinutes = 0] = times.map(Number);
    const firstIndex = DAY_NAMES.indexOf(firstDay);
    const lastIndex = DAY_NAMES.indexOf(lastDay);
    const openMinute = openHour * 60 + openMinutes;
    const sameDayCloseMinute = closeHour * 60 + closeMinutes;
    if (
      firstIndex < 0 ||
      lastIndex < 0 ||
      Math.max(openMinute, sameDayCloseMinute) > MINUTES_PER_DAY
    ) {
      throw new Error(`Opening hours range "${range.trim()}" must look like "Mon-Fri 8:00-18:00"`);
    }
    const closeMinute =
      sameDayCloseMinute + (sameDayCloseMinute <= openMinute ? MINUTES_PER_DAY : 0);
    const dayCount = ((lastIndex - firstIndex + 7) % 7) + 1;
    return Array.from({ length: dayCount }, (_, offset) => ({
      weekday: (firstIndex + offset) % 7,
      openMinute,
      closeMinute,
    }));
  });
}

/** Returns when the current closed period began, or null while the practice is open. */
export function getClosedSince(hours: OpeningHours, timezone: string, now: Date): Date | null {
  const today = new TZDate(now, timezone);
  const getInstant = (dayOffset: number, minute: number): number =>
    new TZDate(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + dayOffset,
      0,
      minute,
      timezone,
    ).getTime();

  const closeTimes = hours.flatMap(({ weekday, openMinute, closeMinute }) => {
    const latestOffset = -((today.getDay() - weekday + 7) % 7);
    return [latestOffset, latestOffset - 7]
      .filter((dayOffset) => getInstant(dayOffset, openMinute) <= now.getTime())
      .map((dayOffset) => getInstant(dayOffset, closeMinute));
  });
  const lastCloseTime = Math.max(...closeTimes);
  return lastCloseTime > now.getTime() ? null : new Date(lastCloseTime);
}
