import { type CalendarDate, checkDateRange } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { useServices } from "@/src/context/ServicesContext";
import { useFormatters } from "@/src/hooks/use-formatters";
import type { DateRange } from "@/src/utils/account/movement-filter";

const BOUNDS = ["from", "to"] as const;

type Props = { initialRange: DateRange; onApply: (range: DateRange) => void; onClose: () => void };

export function DateRangeSheet({ initialRange, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useServices();
  const [range, setRange] = useState(initialRange);
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  const errorCode = checkDateRange(range);

  function changeBound(bound: keyof DateRange, date: CalendarDate) {
    setEditedBound(null);
    setRange({ ...range, [bound]: date });
  }

  return (
    <BottomSheet isOpen title={t("account.range.label")} onClose={onClose}>
      <RowGroup>
        {BOUNDS.map((bound) => (
          <MenuRow
            key={bound}
            title={t(`account.range.${bound}`)}
            icon="calendar-outline"
            value={formatDate(range[bound])}
            onPress={() => setEditedBound(bound)}
            testID={`range-${bound}`}
          />
        ))}
      </RowGroup>
      <ErrorCodeNotice code={errorCode} testID="range-error" />
      <PillButton
        label={t("account.range.apply")}
        disabled={errorCode !== null}
        onPress={() => onApply(range)}
        testID="range-apply"
      />
      {editedBound && (
        <DatePicker
          title={t(`account.range.${editedBound}`)}
          initialValue={range[editedBound]}
          onConfirm={(date) => changeBound(editedBound, date)}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </BottomSheet>
  );
}
