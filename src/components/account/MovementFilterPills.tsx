import { getMonth, getMonthRange } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import {
  type DateRange,
  getFilterRange,
  type MovementFilter,
} from "@/src/utils/account/movement-filter";
import { DateRangeSheet } from "./DateRangeSheet";

type Props = { filter: MovementFilter; onChange: (filter: MovementFilter) => void };

export function MovementFilterPills({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const range = getFilterRange(filter, today) ?? getMonthRange(getMonth(today));

  function selectKind(kind: MovementFilter["kind"]) {
    if (kind === "custom") setIsChoosingDates(true);
    else onChange({ kind });
  }

  function applyRange(chosenRange: DateRange) {
    setIsChoosingDates(false);
    onChange({ kind: "custom", range: chosenRange });
  }

  return (
    <>
      <SegmentPills
        label={t("account.range.label")}
        options={[
          { value: "all", label: t("common.all") },
          { value: "this-month", label: t("account.range.thisMonth") },
          { value: "last-month", label: t("account.range.lastMonth") },
          { value: "custom", label: t("account.range.custom") },
        ]}
        value={filter.kind}
        onChange={selectKind}
        testID="account-range"
      />
      {filter.kind === "custom" && (
        <Notice
          tone="blue"
          icon="calendar-outline"
          text={formatDateRange(range.from, range.to)}
          onPress={() => setIsChoosingDates(true)}
          testID="account-range-dates"
        />
      )}
      {isChoosingDates && (
        <DateRangeSheet
          initialRange={range}
          onApply={applyRange}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
}
