import {
  buildRowId,
  COMPLAINT_COUNT,
  DETAILED_VENDORS,
  DISTRIBUTOR_ID,
  getLargeDataVendor,
  MOVEMENT_COUNT,
  VENDOR_COUNT,
} from "./sizes.ts";

const ORDINARY_VENDOR_COUNT = VENDOR_COUNT - DETAILED_VENDORS.length;
const LOG_ROW_COUNT = 20;

/** The vendors without a full history, ranked from 1. */
const ORDINARY_VENDORS = `(
  SELECT id AS vendor_id, row_number() OVER (ORDER BY md5(id::text)) AS rank FROM vendors
  WHERE id <> ALL ('{${DETAILED_VENDORS.map(({ index }) => getLargeDataVendor(index).id).join()}}')
) AS vendor`;

/** Splits `total` rows by a power law: the largest tenth of the vendors hold a quarter of them. */
function buildRowSeries(total: number): string {
  const countUpTo = (rank: string) =>
    `(${total} * ((${rank})::float / ${ORDINARY_VENDOR_COUNT}) ^ 0.6)::integer`;
  return `generate_series(1, ${countUpTo("rank")} - ${countUpTo("rank - 1")}) AS seq`;
}

/** A pseudo-random whole number that is the same on every run. */
const ROW_HASH = "(hashint8(rank * 100000 + seq) & 2147483647)";

export function listVendors() {
  return Array.from({ length: VENDOR_COUNT }, (_, index) => {
    const { id, email } = getLargeDataVendor(index);
    const name = `Vendor ${index}`;
    return { id, auth_subject: email, name, distributor_id: DISTRIBUTOR_ID, discount_percent: 25 };
  });
}

export const INSERT_POINTS_OF_SALE = `
  INSERT INTO points_of_sale (id, vendor_id, name, phone, address, lat, lng)
  SELECT ${buildRowId("'pos' || stand")}, vendor_id, 'Kiosk ' || stand, '+12025550100',
    stand || ' Market Street', 40.4, -3.7
  FROM vendors AS vendor (vendor_id), generate_series(1, 2) AS stand;

  INSERT INTO rounds (vendor_id, pos_id)
  SELECT vendor_id, ${buildRowId("'pos1'")} FROM vendors AS vendor (vendor_id)`;

/** Every request sums these. In service, a vendor's counters are created at different times. */
export const INSERT_CHANGE_COUNTERS = `
  INSERT INTO change_counters (owner_id, resource, change_count)
  SELECT id, resource, 1000 FROM vendors, unnest(ARRAY[
    'alerts', 'figures', 'marks', 'messages', 'movements', 'order-complaints', 'orders',
    'points-of-sale', 'returns', 'route-stops', 'stock', 'subscriber-complaints']) AS resource
  UNION ALL SELECT id, unnest(ARRAY['news', 'product-details', 'return-forms']), 1000 FROM distributors
  ORDER BY resource`;

/** In date order, so that a vendor's rows are spread over the table as they are in service. */
export const INSERT_ORDINARY_MOVEMENTS = `
  INSERT INTO account_movements (id, vendor_id, date, concept, debit, credit)
  SELECT md5(rank || 'movement' || seq)::uuid, vendor_id, current_date - ${ROW_HASH} % 730 AS date,
    CASE WHEN seq % 4 = 0 THEN 'Bank transfer' ELSE 'Delivery note ' || seq END,
    CASE WHEN seq % 4 = 0 THEN 0 ELSE ${ROW_HASH} % 20000 * 0.01 END,
    CASE WHEN seq % 4 = 0 THEN ${ROW_HASH} % 60000 * 0.01 ELSE 0 END
  FROM ${ORDINARY_VENDORS}, ${buildRowSeries(MOVEMENT_COUNT)} ORDER BY date`;

export const INSERT_ORDINARY_ACTIVITY = `
  CREATE TEMP TABLE todays_papers ON COMMIT DROP AS
  SELECT id FROM products WHERE edition_date = current_date ORDER BY barcode LIMIT ${LOG_ROW_COUNT};

  INSERT INTO daily_logs (vendor_id, pos_id, date, product_id, product_edition_date, counter_sold)
  SELECT vendor_id, ${buildRowId("'pos1'")}, current_date, id, current_date, 3
  FROM ${ORDINARY_VENDORS}, todays_papers ORDER BY id, vendor_id;

  INSERT INTO subscribers (id, vendor_id, name, address)
  SELECT ${buildRowId("'subscriber0'")}, vendor_id, 'Subscriber', '1 Linden Street' FROM ${ORDINARY_VENDORS};

  INSERT INTO subscriber_complaints (vendor_id, subscriber_id, product_id, issue_date, state, created_at)
  SELECT vendor_id, ${buildRowId("'subscriber0'")}, (TABLE todays_papers LIMIT 1), date, 'resolved', date
  FROM ${ORDINARY_VENDORS}, ${buildRowSeries(COMPLAINT_COUNT)},
    LATERAL (SELECT current_date - ${ROW_HASH} % 730 AS date) AS issue
  ORDER BY date`;

/** Runs after every vendor's complaints have been inserted. */
export const INSERT_COMPLAINT_DETAILS = `
  INSERT INTO messages (id, thread_type, thread_id, author, body, sent_at)
  SELECT id, 'subscriber_complaint', id, 'subscriber', 'No paper this morning.', created_at
  FROM subscriber_complaints;

  INSERT INTO complaint_counters (vendor_id, version) SELECT id, 1 FROM vendors;
  INSERT INTO complaint_versions (complaint_id, vendor_id, version)
  SELECT id, vendor_id, 1 FROM subscriber_complaints`;
