import { checkReturnQuantity, type ReturnCount, sumQuantities } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import { isOverStock, type ReturnRow } from "@/src/utils/returns/return-counts";

/** `counts` are those of the row's product at every point of sale, since the cap covers them all. */
export function describeReturnFigure(
  t: TFunction,
  row: ReturnRow,
  counts: readonly ReturnCount[] = [],
) {
  const count = counts.find(({ pos_id }) => pos_id === row.pos_id);
  const totalQty = sumQuantities(counts);
  const hasCopies = count !== undefined && count.qty > 0;
  const isOverCap = hasCopies && checkReturnQuantity(totalQty, row.cap) !== null;
  const hasWarning = hasCopies && !isOverCap && isOverStock(row, count, totalQty);
  const overCapKey = totalQty === count?.qty ? "overCap" : "overCapInAll";
  const describeExcess = () =>
    row.lostCount > 0
      ? t("returns.form.overStockWithLoss", { count: row.lostCount })
      : t("returns.form.overStock");
  return {
    count,
    error: isOverCap ? t(`returns.form.${overCapKey}`, { cap: row.cap }) : undefined,
    warning: hasWarning ? describeExcess() : undefined,
  };
}
