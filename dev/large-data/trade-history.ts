import { buildCarriedCondition } from "./catalog.ts";
import { buildRowId, getLargeDataVendor, USUAL_STOP_COUNT, type DetailedVendor } from "./sizes.ts";

/** `stocked` has a row for each edition that each of the vendor's two stands has received. */
const buildStockedTable = ({ index, scale, dayCount }: DetailedVendor) => `
  CREATE TEMP TABLE stocked ON COMMIT DROP AS
  SELECT vendor_id, edition.*, stand, age, apply_discount(price, discount_percent) AS cost,
    CASE interval_days WHEN 1 THEN ${60 + 30 * scale} ELSE 12 END AS qty,
    ${buildRowId("'pos' || stand")} AS pos_id,
    ${buildRowId("'order' || stand || '/' || age")} AS order_id,
    ${buildRowId("'return' || age / 7")} AS return_id,
    row_number() OVER (PARTITION BY stand, age ORDER BY barcode) AS line_number
  FROM (
    SELECT id AS product_id, barcode, price, edition_date,
      lead(edition_date) OVER (PARTITION BY barcode ORDER BY edition_date) - edition_date AS interval_days
    FROM products WHERE ${buildCarriedCondition(scale)} AND edition_date > current_date - ${dayCount}
  ) AS edition, vendors AS vendor (vendor_id), generate_series(1, 2) AS stand,
    LATERAL (SELECT current_date - edition_date AS age) AS release
  WHERE vendor_id = '${getLargeDataVendor(index).id}' AND age >= 0
  ORDER BY edition_date, stand, barcode;
  ANALYZE stocked (age, stand, line_number, interval_days)`;

/** An allocation a day for each stand. All but today's have been checked in. */
const INSERT_DELIVERIES = `
  INSERT INTO orders (id, vendor_id, pos_id, origin, state, created_at, delivered_at)
  SELECT order_id, vendor_id, pos_id, 'allocation', 'delivered', edition_date, edition_date
  FROM stocked WHERE line_number = 1;

  INSERT INTO order_lines (id, order_id, product_id, qty, order_vendor_id, order_pos_id,
    product_edition_date, unit_price, unit_cost)
  SELECT ${buildRowId("'line' || stand || product_id")}, order_id, product_id, qty, vendor_id, pos_id,
    edition_date, price, cost
  FROM stocked;

  INSERT INTO delivery_counts (order_id, product_id, line_index, vendor_id, pos_id, counted_qty,
    counted_at, product_edition_date)
  SELECT order_id, product_id, 0, vendor_id, pos_id, qty - (age % 10 = 9 AND line_number = 1)::integer,
    edition_date, edition_date
  FROM stocked WHERE age > 0;

  INSERT INTO order_complaints (id, order_id, vendor_id, reason, text, state, created_at, closed_at)
  SELECT order_id, order_id, vendor_id, 'missing', 'One copy short.', 'resolved', edition_date, edition_date + 1
  FROM stocked WHERE age % 10 = 9 AND line_number = 1`;

/** A daily sells on its date, a weekly on three days and a monthly on four. */
const buildSalesInserts = ({ scale }: DetailedVendor) => `
  INSERT INTO daily_logs (vendor_id, pos_id, date, product_id, product_edition_date, counter_sold,
    subscription_delivered)
  SELECT vendor_id, pos_id, edition_date + day, product_id, edition_date,
    CASE interval_days WHEN 1 THEN 8 + (age + line_number) % 9 ELSE 1 + (age + line_number) % 2 END,
    CASE WHEN interval_days = 1 AND stand = 1 AND age > 0 THEN ${15 * scale} * (1 + line_number % 2) ELSE 0 END
  FROM stocked, unnest(CASE interval_days
    WHEN 1 THEN ARRAY[0] WHEN 7 THEN ARRAY[0, 2, 4] ELSE ARRAY[0, 7, 14, 21] END) AS day
  WHERE day <= age ORDER BY edition_date + day;

  INSERT INTO stock_adjustments (id, vendor_id, pos_id, product_id, product_edition_date, qty, reason, date, created_at)
  SELECT order_id, vendor_id, pos_id, product_id, edition_date, 1, 'lost', edition_date, edition_date
  FROM stocked WHERE age % 3 = 1 AND line_number = 2`;

/** A credited return a week, with one copy of each edition from each stand. */
const INSERT_RETURNS = `
  INSERT INTO returns (id, form_id, vendor_id, lines, state, submitted_lines, submitted_at, created_at)
  SELECT return_id, md5('form' || week)::uuid, vendor_id, lines, 'credited', lines, date, date
  FROM (
    SELECT return_id, vendor_id, age / 7 AS week, max(edition_date) + 7 AS date,
      jsonb_agg(jsonb_build_object('product_id', product_id, 'qty', 2)) AS lines
    FROM stocked WHERE stand = 1 AND age >= 14 GROUP BY return_id, vendor_id, week
  ) AS weekly ORDER BY date;

  INSERT INTO return_lines (return_id, product_id, vendor_id, submitted_qty, counted_qty, unit_price, unit_cost)
  SELECT return_id, product_id, vendor_id, 2, 2, price, cost FROM stocked WHERE stand = 1 AND age >= 14;

  INSERT INTO return_shares (return_id, product_id, pos_id, vendor_id, submitted_qty, product_edition_date)
  SELECT return_id, product_id, pos_id, vendor_id, 1, edition_date FROM stocked WHERE age >= 14`;

/** Each delivery is billed, and each week is paid a week after it ends. */
const buildMovementInsert = ({ scale }: DetailedVendor) => `
  INSERT INTO account_movements (vendor_id, date, concept, debit, credit, due_date, order_id, return_id)
  SELECT vendor_id, edition_date, 'Delivery note', sum(qty * cost), 0, edition_date + 14, order_id, NULL::uuid
  FROM stocked GROUP BY vendor_id, edition_date, order_id
  UNION ALL
  SELECT vendor_id, edition_date, 'Carriage, bundle ' || line_number, 1, 0, edition_date + 14, NULL, NULL
  FROM stocked WHERE line_number <= ${2 * scale}
  UNION ALL
  SELECT vendor_id, max(edition_date) + 10, 'Return credit', 0, sum(cost), NULL, NULL, return_id
  FROM stocked WHERE age >= 14 GROUP BY vendor_id, return_id
  UNION ALL
  SELECT vendor_id, max(edition_date) + 7, 'Bank transfer', 0,
    sum((qty - 1) * cost + (line_number <= ${2 * scale})::integer), NULL, NULL, NULL
  FROM stocked WHERE age >= 7 GROUP BY vendor_id, return_id
  ORDER BY 2`;

/** A standing order and a collected reservation a week, and three customers who collect every day. */
const INSERT_REGULAR_DEMAND = `
  INSERT INTO standing_orders (vendor_id, pos_id, product_id, from_date, quantities, state, requested_at, answered_at)
  SELECT vendor_id, pos_id, product_id, edition_date, array_fill(qty, ARRAY[7]), 'confirmed', edition_date, edition_date
  FROM stocked WHERE age % 7 = 6 AND line_number = 1 + age / 7 % 10;

  INSERT INTO reservations (id, vendor_id, pos_id, product_id, customer, every_edition, start_date, ended_at)
  SELECT order_id, vendor_id, pos_id, product_id, 'Customer ' || age, false, edition_date, edition_date + 1
  FROM stocked WHERE age % 7 = 6 AND line_number = 11
  UNION ALL
  SELECT ${buildRowId("'reservation' || line_number")}, vendor_id, pos_id, product_id,
    'Regular ' || line_number, true, edition_date, NULL
  FROM stocked WHERE stand = 1 AND line_number <= 3 AND age = (SELECT max(age) FROM stocked);

  INSERT INTO hold_outcomes (reservation_id, vendor_id, product_id, is_collected)
  SELECT ${buildRowId("'reservation' || line_number")}, vendor_id, product_id, true
  FROM stocked WHERE stand = 1 AND line_number <= 3 AND age > 0`;

/** A route a day of one or two of ten dailies. Every stop before today has been marked. */
const buildRouteInserts = ({ scale }: DetailedVendor) => `
  CREATE TEMP TABLE stops ON COMMIT DROP AS
  SELECT ${buildRowId("'stop' || seq || '/' || age")} AS id, vendor_id, date, age, seq, pos_id,
    ${buildRowId("'subscriber' || seq")} AS subscriber_id,
    (ARRAY[ids[1 + seq % 10], ids[1 + (seq + 1) % 10]])[1:1 + seq % 2] AS product_ids,
    CASE WHEN age > 0 THEN date + interval '5 hours' END AS delivered_at
  FROM (
    SELECT vendor_id, pos_id, edition_date AS date, age, array_agg(product_id ORDER BY line_number) AS ids
    FROM stocked WHERE stand = 1 AND line_number <= 10 GROUP BY vendor_id, pos_id, edition_date, age
  ) AS papers, generate_series(1, ${USUAL_STOP_COUNT * scale}) AS seq
  ORDER BY date, seq;

  INSERT INTO subscribers (id, vendor_id, name, phone, address, lat, lng)
  SELECT subscriber_id, vendor_id, 'Subscriber ' || seq, '+12025550123', seq || ' Linden Street',
    40.4 + seq / 40 * 0.001, -3.7 + seq % 40 * 0.001
  FROM stops WHERE age = 0;

  INSERT INTO route_stops (id, vendor_id, date, seq, subscriber_id, product_ids, delivered, delivered_at)
  SELECT id, vendor_id, date, seq, subscriber_id, product_ids, age > 0, delivered_at FROM stops;

  INSERT INTO delivery_marks (id, vendor_id, date, subscriber_id, stop_id, tapped_stop_ids, seq,
    listed_product_ids, counted_pos_id, counted_product_ids, counted_at, marked_at)
  SELECT id, vendor_id, date, subscriber_id, id, ARRAY[id], seq,
    product_ids, pos_id, product_ids, delivered_at, delivered_at
  FROM stops WHERE age > 0;

  INSERT INTO subscriber_complaints (id, vendor_id, subscriber_id, product_id, issue_date, state, created_at)
  SELECT id, vendor_id, subscriber_id, product_ids[1], date,
    CASE age WHEN 1 THEN 'new' ELSE 'resolved' END, date + interval '9 hours'
  FROM stops WHERE age % 3 = 1 AND (seq - age) % ${USUAL_STOP_COUNT} = 0`;

/** Returns the statements that give `vendor` its history. They must run in one transaction. */
export function buildTradeHistory(vendor: DetailedVendor): string {
  return [
    buildStockedTable(vendor),
    INSERT_DELIVERIES,
    buildSalesInserts(vendor),
    INSERT_RETURNS,
    buildMovementInsert(vendor),
    INSERT_REGULAR_DEMAND,
    buildRouteInserts(vendor),
  ].join(";");
}
