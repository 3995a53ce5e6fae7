import type { OpenComplaintCounts } from "@dawnstand/contract";
import type { EntityManager, SelectQueryBuilder } from "typeorm";
import { MessageEntity } from "../database/entities/message.entity.ts";
import { SubscriberComplaintEntity } from "../database/entities/subscriber-complaint.entity.ts";
import { prepareQuery, sortDescending } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

export type LoadedComplaint = SubscriberComplaintEntity & { last_message?: MessageEntity | null };

/** 2 for new, 1 for answered and 0 for resolved. The list's index is on this expression. */
const PRIORITY = "get_complaint_priority(complaint.state)";

export const IS_OPEN = `${PRIORITY} > 0`;

export const LIST_ORDER = [
  sortDescending(PRIORITY, "integer"),
  sortDescending("complaint.created_at", "timestamptz"),
  sortDescending("complaint.id", "uuid"),
];

const IS_LAST_MESSAGE = `message.id = (
  SELECT id FROM messages WHERE thread_id = complaint.id AND thread_type = 'subscriber_complaint'
  ORDER BY sent_at DESC, seq DESC LIMIT 1)`;

/** Selects the vendor's complaints, each with its subscriber, product and last message. */
export function createComplaintQuery(
  manager: EntityManager,
  scope: VendorScope,
): SelectQueryBuilder<LoadedComplaint> {
  return manager
    .createQueryBuilder<LoadedComplaint>(SubscriberComplaintEntity, "complaint")
    .innerJoinAndSelect("complaint.subscriber", "subscriber")
    .innerJoinAndSelect("complaint.product", "product")
    .leftJoinAndMapOne("complaint.last_message", MessageEntity, "message", IS_LAST_MESSAGE)
    .where({ vendor_id: scope.vendorId });
}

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
