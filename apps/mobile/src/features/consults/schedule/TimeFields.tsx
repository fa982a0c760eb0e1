import {
  formatTime,
  formatZoneName,
  listTimeSlots,
  toLocalDateTime,
} from "@longlead/shared/format/time";
import { type ReactElement, useMemo, useState } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";

import { ChoiceField, ChoiceGroup } from "@/components/forms/ChoiceGroup";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { t } from "@/i18n";

import { DayCalendar } from "./DayCalendar";
import type { ScheduleValues } from "./scheduleFormSchema";

const DAY_PARTS = ["early", "morning", "afternoon", "evening"] as const;
type DayPart = (typeof DAY_PARTS)[number];

function getDayPart(localTime: string): DayPart {
  if (localTime < "07:00") return "early";
  if (localTime < "12:00") return "morning";
  return localTime < "17:00" ? "afternoon" : "evening";
}

export function TimeFields({
  form: { control, setValue },
}: {
  form: UseFormReturn<ScheduleValues>;
}): ReactElement {
  const { now, timezone } = useTimeFormat();
  const date = useController({ control, name: "date" }).field;
  const scheduledAt = useController({ control, name: "scheduledAt" });
  const [dayPart, setDayPart] = useState(() =>
    getDayPart(toLocalDateTime(scheduledAt.field.value || now, timezone).time),
  );

  const slots = useMemo(() => listTimeSlots(date.value, timezone), [date.value, timezone]);
  const timeChoices = slots
    .filter(({ instant, time }) => getDayPart(time) === dayPart && Date.parse(instant) > now)
    .map(({ instant }) => ({ value: instant, label: formatTime(instant, timezone) }));

  function selectDate(newDate: string): void {
    date.onChange(newDate);
    setValue("scheduledAt", "");
  }

  return (
    <Card className="flex-row flex-wrap">
      <View className="shrink grow basis-[280px]">
        <DayCalendar
          date={date.value}
          today={toLocalDateTime(now, timezone).date}
          onSelect={selectDate}
        />
      </View>
      <View className="shrink grow basis-[336px] gap-3">
        <ChoiceGroup
          label={t("schedule.dayPart")}
          choices={DAY_PARTS.map((value) => ({ value, label: t(`schedule.dayParts.${value}`) }))}
          value={dayPart}
          onChange={setDayPart}
        />
        <ChoiceField
          label={t("schedule.startTime", { zone: formatZoneName(timezone) })}
          choices={timeChoices}
          value={scheduledAt.field.value}
          onChange={scheduledAt.field.onChange}
          error={scheduledAt.fieldState.error?.message}
        />
        {timeChoices.length === 0 && <Text color="quiet">{t("schedule.noTimesLeft")}</Text>}
      </View>
    </Card>
  );
}
