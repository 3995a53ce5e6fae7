import { LIMITS, type Order, type OrderComplaintInput } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import { getShortQuantity } from "@/src/utils/orders/delivered-quantities";
import { describeEdition } from "@/src/utils/orders/describe-order";

/** Returns a complaint about every short line. Its text lists as many of them as fit the limit. */
export function buildShortageClaim(t: TFunction, order: Order): OrderComplaintInput | null {
  const shortLines = order.lines.filter((line) => getShortQuantity(line, order.state) > 0);
  if (shortLines.length === 0) return null;

  let text: string = t("orderComplaints.shortage.summary", {
    number: order.number,
    count: order.short_count,
  });
  for (const line of shortLines) {
    const sentence = t("orderComplaints.shortage.line", {
      name: describeEdition(t, line.product),
      delivered: line.qty - getShortQuantity(line, order.state),
      ordered: line.qty,
    });
    const longerText = `${text}\n${sentence}`;
    if (longerText.length > LIMITS.messageLength) break;
    text = longerText;
  }
  return { order_id: order.id, reason: "missing", line_ids: shortLines.map(({ id }) => id), text };
}
