import {
  type EarningsFigures,
  isMarginUnknown,
  type Money,
  subtractAmounts,
} from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { FigureRow } from "@/src/components/ui/FigureRow";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { figures: EarningsFigures };

export function EarningsBreakdown({ figures }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount } = useFormatters();
  const styles = useStyles();
  const {
    takings,
    cost,
    margin,
    loss,
    lost_count: lostCount,
    uncosted_count: uncostedCount,
  } = figures;
  const unknownCostCount = uncostedCount + figures.uncosted_lost_count;
  const isLossUnknown = lostCount > 0 && figures.uncosted_lost_count === lostCount;

  const formatDeduction = (amount: Money) => formatSignedAmount(subtractAmounts("0.00", amount));
  const replaceIfUnknown = (text: string) => (isMarginUnknown(figures) ? t("bill.unknown") : text);

  return (
    <>
      <Panel variant="accent" style={styles.result}>
        <Typography variant="overline" color="onAccent">
          {t("earnings.result")}
        </Typography>
        <Typography variant="display" color="onAccent" testID="earnings-result">
          {replaceIfUnknown(formatAmount(subtractAmounts(margin, loss)))}
        </Typography>
        <Typography variant="label" color="onAccent">
          {t("earnings.soldCount", { count: figures.sold_count })}
        </Typography>
      </Panel>
      <Panel>
        <FigureRow
          label={t("sales.takings")}
          value={formatAmount(takings)}
          testID="earnings-takings"
        />
        {uncostedCount > 0 && !isMarginUnknown(figures) && (
          <FigureRow
            label={t("earnings.uncostedTakings")}
            value={formatDeduction(subtractAmounts(takings, cost, margin))}
          />
        )}
        <FigureRow
          label={t("earnings.cost")}
          value={replaceIfUnknown(formatDeduction(cost))}
          testID="earnings-cost"
        />
        <FigureRow
          label={t("earnings.margin")}
          value={replaceIfUnknown(formatAmount(margin))}
          isTotal
          testID="earnings-margin"
        />
        <FigureRow
          label={
            lostCount > 0 ? t("earnings.lostCopies", { count: lostCount }) : t("earnings.losses")
          }
          value={isLossUnknown ? t("bill.unknown") : formatDeduction(loss)}
          testID="earnings-loss"
        />
        {unknownCostCount > 0 && (
          <Notice
            tone="amber"
            text={t("earnings.uncosted", { count: unknownCostCount })}
            detail={t("earnings.uncostedHint")}
            testID="earnings-uncosted"
          />
        )}
      </Panel>
    </>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  result: { gap: space.xxs, paddingHorizontal: space.xl },
}));
