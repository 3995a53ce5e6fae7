import { memo } from "react";
import { useTranslation } from "react-i18next";
import { CountRow, type CountRowBinding } from "@/src/components/count-list/CountRow";
import { useProductCounts, type ReturnFields } from "@/src/hooks/returns/use-return-fields";
import type { ReturnRow } from "@/src/utils/returns/return-counts";
import { isManual } from "@/src/utils/returns/return-draft";
import { describeReturnFigure } from "./describe-return-figure";

type Props = CountRowBinding<ReturnRow> & { fields: ReturnFields; readOnly: boolean };

export const ReturnCountRow = memo(function ReturnCountRow({ fields, ...rowProps }: Props) {
  const { t } = useTranslation();
  const { item } = rowProps;
  const counts = useProductCounts(fields, item.product_id);
  const { count, error, warning } = describeReturnFigure(t, item, counts);

  function changeCount(qty: number | null, source: "typed" | "ticked") {
    // An emptied field counts as zero, or a filled figure would take its place.
    const isUnticked = source === "ticked" && qty === null;
    fields.setFigure([item], isUnticked ? null : { qty: qty ?? 0, source });
  }

  return (
    <CountRow
      {...rowProps}
      formId={fields.formId}
      count={count?.qty ?? null}
      onChange={changeCount}
      isChecked={count !== undefined && isManual(count)}
      countLabel={count && t(`returns.form.source.${count.source ?? "unknown"}`)}
      note={warning}
      noteTone="amber"
      error={error}
      testID="return-item"
    />
  );
});
