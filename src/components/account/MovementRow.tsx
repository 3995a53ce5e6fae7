import {
  getAbsoluteAmount,
  getBalanceStatus,
  getNetAmount,
  isZeroAmount,
  type Money,
  type MovementRecord,
  parseCents,
} from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Panel } from "@/src/components/ui/Panel";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { ReceiptButton } from "./ReceiptButton";

/** A return's credit comes without a running balance. */
export type ListedMovement = MovementRecord & { running_balance?: Money };

type Props = {
  movement: ListedMovement;
  overbilledAmount?: Money;
  onPress: (movement: ListedMovement) => void;
};

function getMovementType({ debit, credit }: MovementRecord) {
  if (isZeroAmount(credit)) return "debit";
  return isZeroAmount(debit) ? "credit" : "debitAndCredit";
}

export const MovementRow = memo(function MovementRow({
  movement,
  overbilledAmount,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatSignedAmount } = useFormatters();
  const styles = useStyles();
  const netAmount = getNetAmount(movement);

  return (
    <Panel isCompact style={styles.row} testID="movement-row">
      <Touchable onPress={() => onPress(movement)} style={styles.summary} testID="movement-open">
        <View style={styles.description}>
          <Typography variant="strong" numberOfLines={3}>
            {movement.concept}
          </Typography>
          <Typography variant="caption">
            {`${formatDate(movement.date)} · ${t(`account.movement.${getMovementType(movement)}`)}`}
          </Typography>
        </View>
        <View style={styles.amounts}>
          <Typography
            variant="strong"
            align="right"
            color={parseCents(netAmount) > 0n ? "green" : "ink"}
          >
            {formatSignedAmount(netAmount)}
          </Typography>
          {movement.running_balance !== undefined && (
            <Typography variant="caption" align="right" testID="movement-balance">
              {t(`account.movement.balance.${getBalanceStatus(movement.running_balance)}`, {
                amount: formatAmount(getAbsoluteAmount(movement.running_balance)),
              })}
            </Typography>
          )}
        </View>
        {overbilledAmount !== undefined && (
          <View style={styles.tag}>
            <ToneTag
              tone="amber"
              label={t("bill.overbilled", { amount: formatAmount(overbilledAmount) })}
              testID="movement-overbilled"
            />
          </View>
        )}
      </Touchable>
      {/* The key keeps a running download's spinner off the next movement of a recycled row. */}
      <ReceiptButton key={movement.id} movement={movement} />
    </Panel>
  );
});

const useStyles = createThemedStyles(({ size, space }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  // Amounts that are too wide move to a line of their own, so that they are never cut.
  summary: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.sm,
  },
  description: { flexGrow: 1, flexBasis: "40%" },
  amounts: { marginLeft: "auto", maxWidth: "100%" },
  tag: { width: "100%", marginTop: space.xs },
}));
