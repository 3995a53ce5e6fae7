import {
  getBilledQuantity,
  getCountedQuantity,
  getOverbilledAmount,
  getUnitPrice,
  type Money,
  type MovementRecord,
  type Order,
  sumCosts,
  sumLineAmounts,
} from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MovementRow } from "@/src/components/account/MovementRow";
import { MovementSheet } from "@/src/components/account/MovementSheet";
import { OverbilledNotice } from "@/src/components/account/OverbilledNotice";
import { FigureRow } from "@/src/components/ui/FigureRow";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";

type Props = { order: Order };

/** Joins an order's cover value, its cost and the account movements that name it. */
export function OrderBill({ order }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const [openMovement, setOpenMovement] = useState<MovementRecord | null>(null);
  const lines = [...order.lines, ...order.removed_lines];
  const copyCount = lines.reduce((total, line) => total + getCountedQuantity(line), 0);
  const billedCost = sumCosts(lines, getBilledQuantity);
  const countedCost = sumCosts(lines, getCountedQuantity);
  const overbilledAmount = getOverbilledAmount(lines, order.movements);
  const formatCost = (cost: Money | null) =>
    cost === null ? t("bill.unknown") : formatAmount(cost);
  const copiesLabel =
    copyCount === order.item_count
      ? t("orders.copiesAtCoverPrice", { count: copyCount })
      : t("bill.partAtCoverPrice", { received: copyCount, count: order.item_count });

  return (
    <>
      <Panel isCompact testID="order-bill">
        <FigureRow
          label={copiesLabel}
          value={formatAmount(sumLineAmounts(lines, getUnitPrice, getCountedQuantity))}
          testID="order-totals"
        />
        {order.state !== "cancelled" && (
          <>
            <FigureRow
              label={t(countedCost === billedCost ? "bill.cost" : "bill.listedCost")}
              value={formatCost(billedCost)}
              isTotal={countedCost === billedCost}
              testID="bill-cost"
            />
            {countedCost !== billedCost && (
              <FigureRow
                label={t("bill.countedCost")}
                value={formatCost(countedCost)}
                isTotal
                testID="bill-counted-cost"
              />
            )}
            {countedCost === null && (
              <Typography variant="caption">{t("bill.unknownHint")}</Typography>
            )}
          </>
        )}
        {overbilledAmount !== null && <OverbilledNotice amount={overbilledAmount} />}
      </Panel>
      {order.movements.map((movement) => (
        <MovementRow key={movement.id} movement={movement} onPress={setOpenMovement} />
      ))}
      {openMovement && (
        <MovementSheet
          movement={openMovement}
          hasOrderLink={false}
          onClose={() => setOpenMovement(null)}
        />
      )}
    </>
  );
}
