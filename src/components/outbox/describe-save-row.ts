import { LOG_FIELDS, type LogField } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import type { SaveRow } from "@/src/store/outbox/kinds/save";
import { sumTaps } from "@/src/store/record-day/log-drafts";
import type { UnsentFigure } from "@/src/store/outbox/locked-days";

const SCHEMES = { counter_sold: "counter", subscription_delivered: "subscription" } as const;

/** Lists each total as "Counter 12", and each increment as "Counter +3". */
export function describeFigures(
  t: TFunction,
  getFigure: (field: LogField) => UnsentFigure,
): string {
  const figures = LOG_FIELDS.map((field) => {
    const { qty, isTotal } = getFigure(field);
    if (isTotal) return t(`outbox.figures.${SCHEMES[field]}`, { count: qty });
    const scheme = t(`sales.${SCHEMES[field]}`);
    const key = qty > 0 ? "outbox.figures.added" : "outbox.figures.removed";
    return qty !== 0 && t(key, { scheme, quantity: Math.abs(qty) });
  });
  return figures.filter(Boolean).join(" · ");
}

/** Lists a row's count, totals and taps. */
export function describeSaveRow(t: TFunction, row: SaveRow): string {
  const figures = describeFigures(t, (field) => ({
    qty: row[field] ?? sumTaps(row, field),
    isTotal: row[field] !== undefined,
  }));
  const { countedCopies: left } = row;
  const count = left !== undefined && t("outbox.figures.counted", { left });
  return [count, figures].filter(Boolean).join(" · ");
}
