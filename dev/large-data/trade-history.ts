import type { SqlClient } from "../postgres.ts";
import { DISTRIBUTOR_ID, getLargeDataVendor, USUAL_SIZE, type DetailedVendor } from "./sizes.ts";

/**
 * Gives a vendor about twelve weeks of daily allocations, logs, returns and order complaints.
 * The usual vendor stocks every tenth title and the tenfold vendor all of them.
 */
export async function generateTradeHistory(
  client: SqlClient,
  { index, scale }: DetailedVendor,
): Promise<void> {
  const { id, posId } = getLargeDataVendor(index);
  await client.query(`
    CREATE TEMP TABLE stocked AS
    SELECT id, edition_date, (20 + 200 * random() ^ 4)::integer AS qty,
      (row_number() OVER (ORDER BY edition_date DESC, id) - 1)::integer
        / ${USUAL_SIZE.returnFormProductCount * scale} AS form_index
    FROM products
    WHERE edition_date <= current_date AND (substr(barcode, 4, 7)::integer - 1) % ${10 / scale} = 0
    ORDER BY edition_date DESC, id LIMIT ${USUAL_SIZE.stockedEditionCount * scale};

    INSERT INTO orders (id, vendor_id, pos_id, origin, state, created_at, delivered_at)
    SELECT md5('${id}' || edition_date)::uuid, '${id}', '${posId}', 'allocation', 'delivered',
      edition_date, edition_date
    FROM stocked GROUP BY edition_date ORDER BY edition_date;

    INSERT INTO order_lines (order_id, product_id, qty, delivered_qty)
    SELECT md5('${id}' || edition_date)::uuid, id, qty, CASE WHEN random() < 0.02 THEN qty - 1 END
    FROM stocked;

    INSERT INTO order_complaints (order_id, reason, text, state, created_at)
    SELECT id, 'damaged', 'The bundle was wet.', 'resolved', delivered_at FROM orders
    WHERE vendor_id = '${id}' AND number % ${10 / scale} = 0 AND delivered_at < current_date - 7;

    INSERT INTO daily_logs (vendor_id, pos_id, date, product_id, counter_sold)
    SELECT '${id}', '${posId}', edition_date + age, id, floor(qty * (0.15 + random() * 0.12))
    FROM stocked, generate_series(0, 2) AS age WHERE edition_date + age <= current_date
    ORDER BY edition_date + age;

    INSERT INTO return_forms (id, distributor_id, period_start, period_end, product_ids, deadline)
    SELECT md5('${id}form' || form_index)::uuid, '${DISTRIBUTOR_ID}', min(edition_date), max(edition_date),
      array_agg(id), current_date + 11 - form_index * 8
    FROM stocked WHERE form_index > 0 GROUP BY form_index;

    INSERT INTO returns (form_id, vendor_id, lines, state)
    SELECT md5('${id}form' || form_index)::uuid, '${id}',
      jsonb_agg(jsonb_build_object('product_id', id, 'qty', 2)),
      CASE form_index WHEN 1 THEN 'draft' ELSE 'credited' END
    FROM stocked WHERE form_index > 0 GROUP BY form_index;

    DROP TABLE stocked`);
}
