import { addDays, type CalendarDate, type DeliveryInput, getToday } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";
import type { SubscriberDay } from "./stop-rows.ts";

/** Bounds the search for a removed stop by its id alone. Older days are locked anyway. */
const REMOVED_STOP_DAY_COUNT = 2;

const selectSubscriberDay = prepareQuery<
  { vendorId: string; id: string; firstDate: CalendarDate },
  SubscriberDay
>(`
  SELECT date, subscriber_id AS "subscriberId" FROM route_stops
  WHERE vendor_id = :vendorId AND id = :id
  UNION ALL
  SELECT date, subscriber_id FROM delivery_marks
  WHERE vendor_id = :vendorId AND date >= :firstDate AND :id = ANY (tapped_stop_ids || id)
  LIMIT 1`);

/** An unknown stop or product passes, because the back office may have deleted it since the tap. */
const selectOwnSubscriber = prepareQuery<{
  vendorId: string;
  distributorId: string;
  subscriberId: string;
  stopIds: string[];
  productIds: string[];
}>(`
  SELECT id FROM subscribers WHERE vendor_id = :vendorId AND id = :subscriberId
    AND :vendorId = ALL (SELECT vendor_id FROM route_stops WHERE id = ANY (:stopIds))
    AND :distributorId = ALL (SELECT distributor_id FROM products WHERE id = ANY (:productIds))`);

/** Returns the subscriber and date of a tap. Throws a 404 if any id is another vendor's. */
export async function resolveSubscriberDay(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
  input: DeliveryInput,
): Promise<SubscriberDay> {
  const { vendorId, distributorId } = scope;
  let { date, subscriber_id: subscriberId } = input;
  if (!date || !subscriberId) {
    const firstDate = addDays(getToday(scope), -REMOVED_STOP_DAY_COUNT);
    const [stored] = await selectSubscriberDay(manager, { vendorId, id, firstDate });
    if (!stored) throw new NotFoundError();
    date ??= stored.date;
    subscriberId ??= stored.subscriberId;
  }

  const namedStops = [{ id, product_ids: input.product_ids ?? [] }, ...(input.shown_stops ?? [])];
  const [subscriber] = await selectOwnSubscriber(manager, {
    vendorId,
    distributorId,
    subscriberId,
    stopIds: namedStops.map((stop) => stop.id),
    productIds: namedStops.flatMap((stop) => stop.product_ids),
  });
  if (!subscriber) throw new NotFoundError();
  return { date, subscriberId };
}
