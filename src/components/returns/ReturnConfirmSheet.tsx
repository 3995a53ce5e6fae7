import { getReturnTotals } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import type { EnteredItem } from "@/src/utils/returns/return-draft";
import { ReturnTotalsLine } from "./ReturnTotalsLine";

type Props = {
  enteredItems: EnteredItem[];
  disabledReason: string | null;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ReturnConfirmSheet({ enteredItems, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const totals = getReturnTotals(enteredItems);
  const overStockCount = enteredItems.filter(({ qty, unsold }) => qty > unsold).length;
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
      </Panel>
      {overStockCount > 0 && (
        <Notice tone="amber" text={t("returns.confirm.overStock", { count: overStockCount })} />
      )}
    </ConfirmSheet>
  );
}
