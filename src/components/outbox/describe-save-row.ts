import { LOG_FIELDS } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import type { SaveRow } from "@/src/store/outbox/kinds/save";
import { sumTaps } from "@/src/store/record-day/log-drafts";

const SCHEMES = { counter_sold: "counter", subscription_delivered: "subscription" } as const;

/** Lists a row's count, totals and taps. */
export function describeSaveRow(t: TFunction, row: SaveRow): string {
  const figures = LOG_FIELDS.map((field) => {
    const [total, tapSum] = [row[field], sumTaps(row, field)];
    if (total !== undefined) return t(`outbox.figures.${SCHEMES[field]}`, { count: total });
    const scheme = t(`sales.${SCHEMES[field]}`);
    const key = tapSum > 0 ? "outbox.figures.added" : "outbox.figures.removed";
    return tapSum !== 0 && t(key, { scheme, quantity: Math.abs(tapSum) });
  });
  const { countedCopies: left } = row;
  const count = left !== undefined && t("outbox.figures.counted", { left });
  return [count, ...figures].filter(Boolean).join(" · ");
}
