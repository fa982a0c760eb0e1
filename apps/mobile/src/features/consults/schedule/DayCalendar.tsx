import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ComponentProps, type ReactElement, useState } from "react";
import { View } from "react-native";
import { Calendar, type CalendarProps } from "react-native-calendars";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

type DayProps = ComponentProps<NonNullable<CalendarProps["dayComponent"]>>;

/** The library's own day is 32 points wide and has no name for a screen reader in a browser. */
function Day({ date, state, marking, onPress }: DayProps): ReactElement | null {
  if (!date) return null;
  const isDisabled = state === "disabled";
  return (
    <Touchable
      role="radio"
      aria-label={format(parseISO(date.dateString), "EEEE, MMMM d, yyyy")}
      aria-checked={marking?.selected === true}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      className={`h-11 w-full items-center justify-center rounded-field ${marking?.selected ? "bg-primary" : "bg-card"} ${isDisabled ? "opacity-35" : ""}`}
    >
      <Text
        variant="strong"
        color={marking?.selected ? "onPrimary" : "ink"}
        maxFontSizeMultiplier={1.3}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

function WeekdayNames(): ReactElement {
  return (
    <View className="flex-row pb-1" aria-hidden>
      {t("schedule.weekdays")
        .split(" ")
        .map((name) => (
          <Text
            key={name}
            variant="meta"
            className="flex-1 text-center"
            maxFontSizeMultiplier={1.2}
          >
            {name}
          </Text>
        ))}
    </View>
  );
}

/** Dates are `yyyy-MM-dd` in the practice's time zone. */
export function DayCalendar({
  date,
  today,
  onSelect,
}: {
  date: string;
  today: string;
  onSelect: (date: string) => void;
}): ReactElement {
  const [visibleMonth, setVisibleMonth] = useState(() => parseISO(date));
  const monthStart = format(visibleMonth, "yyyy-MM-01");
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          isRepeatable
          variant="plain"
          label={t("schedule.previousMonth")}
          isDisabled={monthStart <= today}
          onPress={() => setVisibleMonth(addMonths(visibleMonth, -1))}
        />
        <Text variant="row" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {format(visibleMonth, "MMMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-right"
          isRepeatable
          variant="plain"
          label={t("schedule.nextMonth")}
          onPress={() => setVisibleMonth(addMonths(visibleMonth, 1))}
        />
      </View>
      <Calendar
        initialDate={monthStart}
        minDate={today}
        markedDates={{ [date]: { selected: true } }}
        onDayPress={({ dateString }) => onSelect(dateString)}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={Day}
        theme={CALENDAR_THEME}
      />
    </View>
  );
}
