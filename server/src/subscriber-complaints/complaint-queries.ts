import type { CalendarDate, Subscriber, SubscriberComplaint } from "@dawnstand/contract";
import type { SubscriberComplaintEntity } from "../database/entities/subscriber-complaint.entity.ts";
import { prepareStatement } from "../database/index.ts";
import { mapMessageRow, type MessageRow } from "../messages/message-rows.ts";
import { mapProductRow, PRODUCT_COLUMNS, type ProductRow } from "../products/product-rows.ts";

/** `id` is the product's. */
export interface ComplaintRow
  extends ProductRow, Omit<SubscriberComplaintEntity, "id" | "subscriber" | "product"> {
  complaint_id: string;
  priority: number;
  subscriber: Subscriber;
  last_message: MessageRow | null;
}

const COMPLAINT_COLUMNS = `
  c.id AS complaint_id, c.subscriber_id, c.vendor_id, c.product_id, c.issue_date, c.state,
  c.created_at, get_complaint_priority(c.state) AS priority, ${PRODUCT_COLUMNS},
  (SELECT to_json(subscriber) FROM (
    SELECT id, name, phone, address, lat, lng, note FROM subscribers WHERE id = c.subscriber_id
  ) subscriber) AS subscriber,
  (SELECT to_json(messages) FROM messages
   WHERE thread_id = c.id AND thread_type = 'subscriber_complaint'
   ORDER BY sent_at DESC, seq DESC LIMIT 1) AS last_message`;

const COMPLAINT_TABLES = "subscriber_complaints c JOIN products ON products.id = c.product_id";
const LIST_ORDER = "priority DESC, c.created_at DESC, c.id DESC";

export const selectComplaint = prepareStatement<ComplaintRow>(`
  SELECT ${COMPLAINT_COLUMNS} FROM ${COMPLAINT_TABLES} WHERE c.vendor_id = $1 AND c.id = $2`);

export const selectFirstPage = prepareStatement<ComplaintRow>(`
  SELECT ${COMPLAINT_COLUMNS} FROM ${COMPLAINT_TABLES}
  WHERE c.vendor_id = $1
  ORDER BY ${LIST_ORDER} LIMIT $2`);

export const selectPageAfter = prepareStatement<ComplaintRow>(`
  SELECT ${COMPLAINT_COLUMNS} FROM ${COMPLAINT_TABLES}
  WHERE c.vendor_id = $1 AND (get_complaint_priority(c.state), c.created_at, c.id) < ($3, $4, $5)
  ORDER BY ${LIST_ORDER} LIMIT $2`);

export const selectOpenComplaints = prepareStatement<ComplaintRow>(`
  SELECT ${COMPLAINT_COLUMNS} FROM ${COMPLAINT_TABLES}
  WHERE c.vendor_id = $1 AND get_complaint_priority(c.state) > 0
  ORDER BY ${LIST_ORDER}`);

export const selectChangedComplaints = prepareStatement<ComplaintRow & { version: string }>(`
  SELECT ${COMPLAINT_COLUMNS}, v.version
  FROM ${COMPLAINT_TABLES} JOIN complaint_versions v ON v.complaint_id = c.id
  WHERE v.vendor_id = $1 AND v.version > $2
  ORDER BY v.version DESC, c.created_at DESC`);

export const selectOpenCounts = prepareStatement<{ state: "new" | "answered"; count: number }>(`
  SELECT state, count(*)::int FROM subscriber_complaints
  WHERE vendor_id = $1 AND get_complaint_priority(state) > 0
  GROUP BY state`);

export function mapComplaintRow(row: ComplaintRow, today: CalendarDate): SubscriberComplaint {
  return {
    id: row.complaint_id,
    subscriber_id: row.subscriber_id,
    vendor_id: row.vendor_id,
    product_id: row.product_id,
    issue_date: row.issue_date,
    state: row.state,
    created_at: row.created_at.toISOString(),
    subscriber: row.subscriber,
    product: mapProductRow(row, today),
    last_message: row.last_message && mapMessageRow(row.last_message),
  };
}
