import { addDays, type CalendarDate, type SupplyPlan } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SwitchRow } from "@/src/components/ui/SwitchRow";
import { useServices } from "@/src/context/ServicesContext";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";

const DEFAULT_PAUSE_DAY_COUNT = 7;

type DateRowProps = {
  title: string;
  value: CalendarDate;
  minimumDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
  testID: string;
};

const getLaterDate = (first: CalendarDate, second: CalendarDate) =>
  first > second ? first : second;

function DateRow({ title, value, minimumDate, onChange, testID }: DateRowProps) {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);

  function confirmDate(date: CalendarDate) {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <>
      <MenuRow
        title={title}
        value={formatDate(value, "compact")}
        onPress={() => setIsPicking(true)}
        testID={testID}
      />
      {isPicking && (
        <DatePicker
          title={title}
          initialValue={getLaterDate(value, minimumDate)}
          minimumDate={minimumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

type Props = { plan: SupplyPlan; onChange: (fields: Partial<SupplyPlan>) => void };

export function PlanDates({ plan: { from_date, pause }, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const defaultPause = { from: tomorrow, to: addDays(today, DEFAULT_PAUSE_DAY_COUNT) };

  return (
    <RowGroup title={t("standingOrders.dates")}>
      <DateRow
        title={t("standingOrders.fromDate")}
        value={from_date}
        minimumDate={tomorrow}
        onChange={(date) => onChange({ from_date: date })}
        testID="standing-order-from"
      />
      <SwitchRow
        title={t("standingOrders.pause.title")}
        subtitle={t("standingOrders.pause.subtitle")}
        value={pause !== null}
        onValueChange={(isPaused) => onChange({ pause: isPaused ? defaultPause : null })}
        testID="standing-order-pause"
      />
      {pause && (
        <DateRow
          title={t("standingOrders.pause.from")}
          value={pause.from}
          minimumDate={tomorrow}
          onChange={(from) => onChange({ pause: { from, to: getLaterDate(from, pause.to) } })}
          testID="standing-order-pause-from"
        />
      )}
      {pause && (
        <DateRow
          title={t("standingOrders.pause.to")}
          value={pause.to}
          minimumDate={getLaterDate(pause.from, tomorrow)}
          onChange={(to) => onChange({ pause: { ...pause, to } })}
          testID="standing-order-pause-to"
        />
      )}
    </RowGroup>
  );
}
