import { tzOffset } from "@date-fns/tz";
import { formatDayAndTime, formatZoneName } from "@longlead/shared/format/time";

import { useNow } from "@/components/ui/useNow";
import { useMembership } from "@/services/workspace/hooks";

interface TimeFormat {
  now: number;
  timezone: string;
  /** Empty unless the device's time zone differs from the practice's. */
  zoneSuffix: string;
  formatMoment: (instant: string) => string;
}

export function useTimeFormat(): TimeFormat {
  const { timezone } = useMembership().practice;
  const now = useNow();
  const date = new Date(now);
  const zoneSuffix =
    tzOffset(timezone, date) === -date.getTimezoneOffset() ? "" : ` (${formatZoneName(timezone)})`;
  return {
    now,
    timezone,
    zoneSuffix,
    formatMoment: (instant) => formatDayAndTime(instant, timezone, now) + zoneSuffix,
  };
}
