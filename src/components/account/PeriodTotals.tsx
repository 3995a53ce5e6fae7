import type { MovementTotals } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { FigureRow } from "@/src/components/ui/FigureRow";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";

type Props = { totals: MovementTotals };

export function PeriodTotals({ totals }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <Panel isCompact testID="account-totals">
      <Typography role="heading" variant="overline">
        {t("account.totals.count", { count: totals.count })}
      </Typography>
      <FigureRow label={t("account.totals.debit")} value={formatAmount(totals.debit)} isTotal />
      <FigureRow label={t("account.totals.credit")} value={formatAmount(totals.credit)} isTotal />
    </Panel>
  );
}
