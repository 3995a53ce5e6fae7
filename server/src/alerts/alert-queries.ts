import { ALERT_DAY_COUNT, MAX_ALERT_COUNT, type Alert } from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

type AlertScope = Pick<VendorScope, "vendorId" | "distributorId" | "now">;

/** Older threads are not searched, so that the query does not grow with the vendor's history. */
const THREAD_DAY_COUNT = 90;

const FIRST_EVENT_TIME = `:now::timestamptz - interval '${ALERT_DAY_COUNT} days'`;
const IS_RECENT_THREAD = `vendor_id = :vendorId
  AND created_at > :now::timestamptz - interval '${THREAD_DAY_COUNT} days'`;

/** The events that `alert_reads` settles. A message that the vendor has replied to counts as read. */
const UNREAD_EVENTS = `
  WITH threads (kind, subject_id, subject_name, closed_at) AS (
    SELECT 'order_complaint', id, (SELECT number::text FROM orders WHERE id = order_id), closed_at
    FROM order_complaints WHERE ${IS_RECENT_THREAD}
    UNION ALL
    SELECT 'subscriber_complaint', id, (SELECT name FROM subscribers WHERE id = subscriber_id), NULL
    FROM subscriber_complaints WHERE ${IS_RECENT_THREAD}
    UNION ALL
    SELECT 'return', id, '', NULL FROM returns WHERE ${IS_RECENT_THREAD}
  ),
  events (id, kind, subject_id, subject_name, excerpt, at) AS (
    SELECT answer.id, kind, subject_id, subject_name, left(body, 100), sent_at
    FROM threads, LATERAL (
      SELECT *, bool_or(author = 'vendor') OVER (ORDER BY seq DESC) AS has_reply
      FROM messages WHERE thread_id = subject_id
    ) AS answer
    WHERE author = 'distributor' AND NOT has_reply
    UNION ALL
    SELECT subject_id, kind, subject_id, subject_name, NULL, closed_at FROM threads
    UNION ALL
    SELECT id, 'dispatched_order', id, number::text, NULL,
      (SELECT max(at) FROM order_events WHERE order_id = orders.id)
    FROM orders WHERE vendor_id = :vendorId AND state = 'dispatched'
    UNION ALL
    SELECT id, 'news', id, title, NULL, published_at FROM news
    WHERE distributor_id = :distributorId AND published_at BETWEEN ${FIRST_EVENT_TIME} AND :now
  )
  SELECT * FROM events WHERE at > ${FIRST_EVENT_TIME}
    AND NOT EXISTS (SELECT FROM alert_reads WHERE vendor_id = :vendorId AND alert_id = events.id)`;

/** Newest first, but news last, so that the limit drops nothing that concerns only this vendor. */
export const selectAlerts = prepareQuery<AlertScope, Alert>(`
  SELECT id, kind, subject_id, subject_name, excerpt FROM (
    (${UNREAD_EVENTS})
    UNION ALL
    SELECT id, 'checked_return', id, '', NULL,
      (SELECT max(at) FROM return_events WHERE return_id = returns.id)
    FROM returns WHERE vendor_id = :vendorId AND is_check_unread
  ) AS alerts
  ORDER BY kind = 'news', at DESC, excerpt, id LIMIT ${MAX_ALERT_COUNT}`);

export const insertAlertReads = prepareQuery<AlertScope & { ids: string[] }>(`
  INSERT INTO alert_reads (vendor_id, alert_id)
  SELECT :vendorId::uuid, id FROM (${UNREAD_EVENTS}) AS alerts WHERE id = ANY (:ids::uuid[])
  ON CONFLICT DO NOTHING`);
