import { insertRows, type SqlClient } from "../postgres.ts";
import {
  COMPLAINT_COUNT,
  DETAILED_VENDORS,
  DISTRIBUTOR_ID,
  getLargeDataVendor,
  MOVEMENT_COUNT,
  USUAL_SIZE,
  VENDOR_COUNT,
} from "./sizes.ts";

const ORDINARY_STOP_COUNT = 20;

/**
 * Splits `total` rows among the vendors. The detailed vendors get their multiple of `usualCount`.
 * The rest follow a power law: the largest tenth of them hold a quarter of the rows.
 */
function distributeRows(total: number, usualCount: number): number[] {
  const detailedCounts = DETAILED_VENDORS.map(({ scale }) => scale * usualCount);
  const remainingCount = detailedCounts.reduce((rest, count) => rest - count, total);
  const length = VENDOR_COUNT - detailedCounts.length;
  const countUpToRank = (rank: number) => Math.round(remainingCount * (rank / length) ** 0.6);
  return [
    ...detailedCounts,
    ...Array.from({ length }, (_, rank) => countUpToRank(rank + 1) - countUpToRank(rank)),
  ];
}

// An id is the MD5 of its parent's id and its position, so every run generates the same rows.
const FLEET_SQL = `
  INSERT INTO vendors (id, auth_subject, name, distributor_id)
  SELECT id, email, 'Vendor ' || index, '${DISTRIBUTOR_ID}' FROM fleet;

  INSERT INTO points_of_sale (id, vendor_id, name, phone, address, lat, lng)
  SELECT "posId", id, 'Kiosk ' || index, '+12025550100', index || ' Market Street', 40.4, -3.7 FROM fleet;

  INSERT INTO subscribers (id, vendor_id, name, phone, address, lat, lng)
  SELECT md5(id || 'subscriber' || seq)::uuid, id, 'Subscriber ' || seq, '+12025550123',
    seq || ' Linden Street', 40.4 + seq / 40 * 0.001, -3.7 + seq % 40 * 0.001
  FROM fleet, generate_series(1, stop_count) AS seq;
  ANALYZE vendors, subscribers, products;

  CREATE TEMP TABLE todays_papers AS
  SELECT ARRAY(SELECT id FROM products WHERE edition_date = current_date ORDER BY barcode LIMIT 60) AS ids;

  INSERT INTO route_stops (id, vendor_id, date, seq, subscriber_id, product_ids)
  SELECT md5(id || 'stop' || seq)::uuid, id, current_date, seq, md5(id || 'subscriber' || seq)::uuid,
    (ARRAY[ids[1 + seq % 6 * 10], ids[1 + (seq + 1) % 6 * 10]])[1:1 + seq % 2]
  FROM fleet, generate_series(1, stop_count) AS seq, todays_papers;

  INSERT INTO subscriber_complaints (id, vendor_id, subscriber_id, product_id, issue_date, state, created_at)
  SELECT md5(id || 'complaint' || seq)::uuid, id, md5(id || 'subscriber' || 1 + seq % stop_count)::uuid,
    ids[1], current_date - age, CASE WHEN age < 3 THEN 'new' ELSE 'resolved' END, now() - age * interval '1 day'
  FROM (
    SELECT *, floor(random() * 730)::integer AS age FROM fleet, generate_series(1, complaint_count) AS seq
  ) AS complaint, todays_papers ORDER BY age DESC;
  ANALYZE subscriber_complaints;

  INSERT INTO messages (thread_type, thread_id, author, body, sent_at)
  SELECT 'subscriber_complaint', id, CASE state WHEN 'new' THEN 'subscriber' ELSE 'distributor' END,
    'No paper this morning.', created_at
  FROM subscriber_complaints;

  -- In date order, so that a vendor's rows are spread over the table as they are in service.
  INSERT INTO account_movements (id, vendor_id, date, concept, debit, credit)
  SELECT md5(id || 'movement' || seq)::uuid, id, current_date - floor(random() * 730)::integer AS date,
    CASE WHEN seq % 4 = 0 THEN 'Bank transfer' ELSE 'Delivery note ' || seq END,
    CASE WHEN seq % 4 = 0 THEN 0 ELSE random() * 200 END,
    CASE WHEN seq % 4 = 0 THEN random() * 600 ELSE 0 END
  FROM fleet, generate_series(1, movement_count) AS seq ORDER BY date;

  INSERT INTO news (distributor_id, topic, title, body, published_at)
  SELECT '${DISTRIBUTOR_ID}', (ARRAY['product', 'delivery'])[1 + age % 2], 'Notice ' || age,
    repeat('Vans leave the depot at four. ', 8), now() - age * interval '1 day'
  FROM generate_series(0, 729) AS age`;

export async function generateFleet(client: SqlClient): Promise<void> {
  const movementCounts = distributeRows(MOVEMENT_COUNT, USUAL_SIZE.movementCount);
  const complaintCounts = distributeRows(COMPLAINT_COUNT, USUAL_SIZE.complaintCount);
  const stopCounts = DETAILED_VENDORS.map(({ scale }) => scale * USUAL_SIZE.stopCount);
  const fleet = Array.from({ length: VENDOR_COUNT }, (_, index) => ({
    ...getLargeDataVendor(index),
    index,
    stop_count: stopCounts[index] ?? ORDINARY_STOP_COUNT,
    movement_count: movementCounts[index],
    complaint_count: complaintCounts[index],
  }));
  await client.query(`CREATE TEMP TABLE fleet (
    id uuid, "posId" uuid, email text, index int, stop_count int, movement_count int, complaint_count int)`);
  await insertRows(client, "fleet", fleet);
  await client.query(FLEET_SQL);
}
