import { addDays, type AdjustmentReason } from "@dawnstand/contract";
import { getSeededId } from "./seeded-random.ts";
import { isMainKiosk, type KioskTrade } from "./trade.ts";

const CHECKED_DAY_COUNT = 7;
const ADJUSTED_COPIES: [AdjustmentReason, number][] = [
  ["moved", 2],
  ["damaged", 2],
  ["lost", 1],
];

/** Checks in the past week's allocations. Yesterday's at the main kiosk was short of 2 unsold copies. */
export async function loadDeliveryCounts(trade: KioskTrade): Promise<void> {
  const { context, kiosk } = trade;
  await context.client.query(
    `INSERT INTO delivery_counts (order_id, vendor_id, pos_id, product_id, line_index, counted_at, counted_qty)
     SELECT id, vendor_id, pos_id, product_id, line_index, delivered_at + interval '20 minutes',
       qty - CASE WHEN delivery_date = $2::date - 1
         AND row_number() OVER (PARTITION BY id ORDER BY on_hand DESC, product_id) = 1
         THEN least($3::integer, qty) ELSE 0 END
     FROM orders, list_counted_lines(id) AS line,
       LATERAL (SELECT on_hand FROM get_stock_levels(vendor_id, pos_id, ARRAY[line.product_id])) AS stock
     WHERE pos_id = $1 AND origin = 'allocation' AND state = 'delivered'
       AND delivery_date BETWEEN $2::date - ${CHECKED_DAY_COUNT} AND $2::date - 1
     ON CONFLICT DO NOTHING`,
    [kiosk.id, context.today, isMainKiosk(trade) ? 2 : 0],
  );
}

/** Moves, damages and loses copies of one of yesterday's editions: that with the most unsold. */
export async function loadAdjustments({
  context,
  vendor,
  kiosk,
  editions,
}: KioskTrade): Promise<void> {
  const date = addDays(context.today, -1);
  const otherKiosk = vendor.kiosks[1];
  const {
    rows: [edition],
  } = await context.client.query<{ product_id: string }>(
    "SELECT product_id FROM get_stock_levels($1, $2, $3) ORDER BY on_hand DESC, product_id LIMIT 1",
    [vendor.id, kiosk.id, editions.filter((stocked) => stocked.date === date).map(({ id }) => id)],
  );
  if (!edition || !otherKiosk) return;
  await context.insertNewRows(
    "stock_adjustments",
    ADJUSTED_COPIES.map(([reason, qty], index) => ({
      id: getSeededId(kiosk.id, reason, date),
      vendor_id: vendor.id,
      pos_id: kiosk.id,
      to_pos_id: reason === "moved" ? otherKiosk.id : null,
      product_id: edition.product_id,
      qty,
      reason,
      date,
      created_at: context.getInstant(date, 9 + index),
    })),
  );
}
