import {
  getUnitPrice,
  LIMITS,
  type Money,
  multiplyAmount,
  type Order,
  type OrderComplaintInput,
  type OrderLine,
  sumAmounts,
  sumLineAmounts,
} from "@dawnstand/contract";
import type { TFunction } from "i18next";
import {
  countShortCopies,
  getDeliveredQuantity,
  getShortQuantity,
} from "@/src/utils/orders/delivered-quantities";
import { describeEdition } from "@/src/utils/orders/describe-order";

/** Returns a complaint about every short line. Its text lists as many of them as fit the limit. */
export function buildShortageClaim(
  t: TFunction,
  formatAmount: (amount: Money) => string,
  order: Order,
): OrderComplaintInput | null {
  const countShort = (line: OrderLine) => getShortQuantity(line, order.state);
  const shortLines = order.lines.filter((line) => countShort(line) > 0);
  if (shortLines.length === 0) return null;

  const costs = shortLines.flatMap((line) =>
    line.unit_cost ? multiplyAmount(line.unit_cost, countShort(line)) : [],
  );
  const valueKey = costs.length === shortLines.length ? "valueAndCost" : "value";
  let text = [
    t("orderComplaints.shortage.summary", { number: order.number, count: countShortCopies(order) }),
    t(`orderComplaints.shortage.${valueKey}`, {
      value: formatAmount(sumLineAmounts(shortLines, getUnitPrice, countShort)),
      cost: formatAmount(sumAmounts(costs)),
    }),
  ].join(" ");
  for (const line of shortLines) {
    const receivedCount = getDeliveredQuantity(line, order.state) ?? 0;
    const sentence = t("orderComplaints.shortage.line", {
      name: describeEdition(t, line.product),
      delivered: receivedCount,
      ordered: receivedCount + countShort(line),
    });
    const longerText = `${text}\n${sentence}`;
    if (longerText.length > LIMITS.messageLength) break;
    text = longerText;
  }
  return { order_id: order.id, reason: "missing", line_ids: shortLines.map(({ id }) => id), text };
}
