import { getReturnTotals, sumQuantities } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import type { ReturnStand } from "@/src/hooks/returns/use-return-stands";
import { type EnteredItem, isOverStock } from "@/src/utils/returns/return-counts";
import { isManual } from "@/src/utils/returns/return-draft";
import { ReturnTotalsLine } from "./ReturnTotalsLine";

type Props = {
  enteredItems: EnteredItem[];
  stands: readonly ReturnStand[];
  disabledReason: string | null;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ReturnConfirmSheet({ enteredItems, stands, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const totals = getReturnTotals(enteredItems);
  const counts = enteredItems.flatMap((item) => item.counts);
  const filledCopyCount = sumQuantities(counts.filter((count) => !isManual(count)));
  const overStockCount = enteredItems.filter((item) =>
    item.counts.some((count) => isOverStock(item, count, item.qty)),
  ).length;

  function describeStand({ posId, name }: ReturnStand): string {
    const count = sumQuantities(counts.filter(({ pos_id }) => pos_id === posId));
    return `${name}: ${t("common.copyCount", { count })}`;
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      title={t("returns.confirm.title")}
      message={t("returns.confirm.message")}
      confirmLabel={t("returns.confirm.accept")}
    >
      <Panel isCompact>
        <ReturnTotalsLine totals={totals} />
        <Typography variant="caption">
          {t("returns.editionCount", { count: totals.editionCount })}
        </Typography>
        {stands.length > 1 &&
          stands.map((stand) => (
            <Typography key={stand.posId} variant="label">
              {describeStand(stand)}
            </Typography>
          ))}
      </Panel>
      {filledCopyCount > 0 && (
        <Notice tone="blue" text={t("returns.confirm.filled", { count: filledCopyCount })} />
      )}
      {overStockCount > 0 && (
        <Notice tone="amber" text={t("returns.confirm.overStock", { count: overStockCount })} />
      )}
    </ConfirmSheet>
  );
}
