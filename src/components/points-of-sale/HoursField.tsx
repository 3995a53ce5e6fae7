import {
  createWeeklyHours,
  WEEKDAYS,
  type DayHours,
  type Weekday,
  type WeeklyHours,
} from "@dawnstand/contract";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SwitchRow } from "@/src/components/ui/SwitchRow";
import {
  DEFAULT_DAY_HOURS,
  type PointOfSaleFormApi,
} from "@/src/hooks/points-of-sale/use-point-of-sale-form";
import { useFormatters } from "@/src/hooks/use-formatters";
import { hasSameHoursEveryDay } from "@/src/utils/points-of-sale/group-weekly-hours";
import { HoursRow } from "./HoursRow";

type Props = { form: PointOfSaleFormApi };

export function HoursField({ form }: Props) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { field, formState } = useController({ control: form.control, name: "hours" });
  // Keeps the seven rows open even when their hours happen to be equal.
  const [isEditingByDay, setIsEditingByDay] = useState(false);
  // What "Same every day" replaced. Switching it off restores them, unless the hours were edited since.
  const [replacedHours, setReplacedHours] = useState<WeeklyHours>();

  const weeklyHours: WeeklyHours = { ...createWeeklyHours(null), ...field.value };
  const isSameEveryDay = !isEditingByDay && hasSameHoursEveryDay(weeklyHours);
  const firstOpenHours = WEEKDAYS.map((day) => weeklyHours[day]).find(Boolean) ?? DEFAULT_DAY_HOURS;

  function getErrorCode(day: Weekday) {
    const dayErrors = formState.errors.hours?.[day];
    return (dayErrors?.open ?? dayErrors?.close)?.message;
  }

  function setWeeklyHours(hours: WeeklyHours) {
    setReplacedHours(undefined);
    field.onChange(hours);
    void form.trigger("hours");
  }

  function setDayHours(day: Weekday, hours: DayHours | null) {
    setIsEditingByDay(true);
    setWeeklyHours({ ...weeklyHours, [day]: hours });
  }

  function setSameEveryDay(isSame: boolean) {
    setIsEditingByDay(!isSame);
    if (isSame) {
      setWeeklyHours(createWeeklyHours(firstOpenHours));
      setReplacedHours(weeklyHours);
    } else if (replacedHours) {
      setWeeklyHours(replacedHours);
    }
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t("pointsOfSale.hours.sameEveryDay")}
        value={isSameEveryDay}
        onValueChange={setSameEveryDay}
        testID="hours-same-every-day"
      />
      {isSameEveryDay ? (
        <HoursRow
          label={t("pointsOfSale.hours.everyDay")}
          hours={firstOpenHours}
          errorCode={getErrorCode("mon")}
          onChange={(hours) => setWeeklyHours(createWeeklyHours(hours))}
          testID="hours-every-day"
        />
      ) : (
        WEEKDAYS.map((day) => (
          <HoursRow
            key={day}
            label={formatWeekday(day)}
            hours={weeklyHours[day]}
            errorCode={getErrorCode(day)}
            onChange={(hours) => setDayHours(day, hours)}
            onToggle={() => setDayHours(day, weeklyHours[day] ? null : firstOpenHours)}
            testID={`hours-${day}`}
          />
        ))
      )}
    </RowGroup>
  );
}
