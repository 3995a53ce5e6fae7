import {
  idSchema,
  instantInputSchema,
  type OpenComplaintCounts,
  type SubscriberComplaint,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { z } from "zod";
import {
  formatInstant,
  prepareJsonQuery,
  prepareQuery,
  PRODUCT_RECORD,
  selectRecord,
  SUBSCRIBER_JSON,
} from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

export interface ComplaintRow {
  item: SubscriberComplaint;
  priority: number;
}

/** 2 for new, 1 for answered and 0 for resolved. The list's index is on this expression. */
const PRIORITY = "get_complaint_priority(complaint.state)";
const IS_OPEN = `${PRIORITY} > 0`;
const LIST_ORDER = `ORDER BY ${PRIORITY} DESC, complaint.created_at DESC, complaint.id DESC`;

export const sortKeySchema = z.tuple([
  z.int32(),
  instantInputSchema.transform((instant) => new Date(instant)),
  idSchema,
]);
/** Its priority is above that of every complaint. */
export const FIRST_SORT_KEY = [3, null, null] as const;

const LAST_MESSAGE_RECORD = selectRecord(`
  SELECT id, thread_type, thread_id, author, body, ${formatInstant("sent_at")} AS sent_at
  FROM messages WHERE thread_id = complaint.id AND thread_type = 'subscriber_complaint'
  ORDER BY messages.sent_at DESC, seq DESC LIMIT 1`);

const COMPLAINT_RECORD = selectRecord(`
  SELECT id, subscriber_id, complaint.vendor_id, product_id, issue_date, state,
    ${formatInstant("created_at")} AS created_at,
    (SELECT ${SUBSCRIBER_JSON} FROM subscribers AS subscriber WHERE id = subscriber_id) AS subscriber,
    (SELECT ${PRODUCT_RECORD} FROM products WHERE id = product_id) AS product,
    ${LAST_MESSAGE_RECORD} AS last_message`);

/** Hot path: the poll runs one of these for each changed complaint, and the app then reads the list. */
function prepareComplaintQuery<Filter = object>(filterSql: string, joinSql = "") {
  return prepareJsonQuery<Filter & { vendorId: string }, ComplaintRow>(`
    SELECT ${PRIORITY} AS priority, ${COMPLAINT_RECORD} AS item
    FROM subscriber_complaints AS complaint ${joinSql}
    WHERE complaint.vendor_id = (SELECT :vendorId::uuid) AND ${filterSql}`);
}

export const selectComplaint = prepareComplaintQuery<{ id: string }>("id = :id");

export const selectOpenComplaints = prepareComplaintQuery(`${IS_OPEN} ${LIST_ORDER}`);

export const selectComplaintPage = prepareComplaintQuery<{
  priority: number;
  createdAt: Date | null;
  id: string | null;
  limit: number;
}>(`(${PRIORITY}, created_at, id) < (:priority, :createdAt, :id) ${LIST_ORDER} LIMIT :limit + 1`);

export const selectChangedComplaints = prepareComplaintQuery<{
  sinceVersion: number;
  lastVersion: number;
}>(
  "version > :sinceVersion AND version <= :lastVersion ORDER BY version DESC, complaint.created_at DESC",
  "JOIN complaint_versions AS change ON complaint_id = id AND change.vendor_id = complaint.vendor_id",
);

const selectOpenCounts = prepareQuery<
  { vendorId: string },
  { state: keyof OpenComplaintCounts; count: number }
>(`
  SELECT state, count(*)::int FROM subscriber_complaints AS complaint
  WHERE vendor_id = :vendorId AND ${IS_OPEN}
  GROUP BY state`);

export async function countOpenComplaints(
  manager: EntityManager,
  { vendorId }: VendorScope,
): Promise<OpenComplaintCounts> {
  const counts = { new: 0, answered: 0 };
  for (const row of await selectOpenCounts(manager, { vendorId })) counts[row.state] = row.count;
  return counts;
}
