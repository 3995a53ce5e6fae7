import { addDays, type CalendarDate } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { useServices } from "@/src/context/ServicesContext";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";

type Segment = "yesterday" | "today" | "earlier";

type Props = { date: CalendarDate; onChange: (date: CalendarDate) => void };

function getSegment(date: CalendarDate, today: CalendarDate): Segment {
  if (date === today) return "today";
  return date === addDays(today, -1) ? "yesterday" : "earlier";
}

export function LogDatePills({ date, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const segment = getSegment(date, today);
  const isEarlier = segment === "earlier";

  function selectSegment(selected: Segment) {
    if (selected === "earlier") setIsPickerOpen(true);
    else onChange(selected === "today" ? today : addDays(today, -1));
  }

  return (
    <>
      <SegmentPills<Segment>
        label={t("dailyLogs.recordDay.date")}
        options={[
          { value: "yesterday", label: t("common.yesterday") },
          { value: "today", label: t("common.today") },
          {
            value: "earlier",
            label: isEarlier ? formatDate(date) : t("dailyLogs.recordDay.earlier"),
            icon: "calendar-outline",
          },
        ]}
        value={segment}
        onChange={selectSegment}
        testID="record-date"
      />
      {isPickerOpen && (
        <DatePicker
          title={t("dailyLogs.recordDay.date")}
          initialValue={isEarlier ? date : addDays(today, -2)}
          maximumDate={today}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            onChange(pickedDate);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
