import type { OrderLine } from "@dawnstand/contract";
import { memo } from "react";
import { CountRow, type CountRowBinding } from "@/src/components/count-list/CountRow";
import { useDraftSelector } from "@/src/hooks/use-draft";
import { useFormatters } from "@/src/hooks/use-formatters";
import { checkInDraft, getCheckInFormId, setLineCount } from "@/src/store/check-in/check-in-draft";
import { useAppDispatch } from "@/src/store/hooks";
import type { CountItem } from "@/src/utils/count-list/count-items";

export interface CheckInItem extends CountItem {
  line: OrderLine;
}

export const CheckInRow = memo(function CheckInRow(binding: CountRowBinding<CheckInItem>) {
  const { id, line, expected } = binding.item;
  const dispatch = useAppDispatch();
  const { formatCount } = useFormatters();
  const edit = useDraftSelector(checkInDraft, line.order_id, (edits) => edits[id]);
  const count = edit ? edit.count : line.counted_qty;
  const difference = (count ?? expected) - expected;
  const sign = difference < 0 ? "−" : "+";

  return (
    <CountRow
      {...binding}
      formId={getCheckInFormId(line.order_id)}
      count={count}
      onChange={(newCount) => dispatch(setLineCount(line, id, newCount))}
      countLabel={difference === 0 ? undefined : `${sign}${formatCount(Math.abs(difference))}`}
      testID="check-in-row"
    />
  );
});
