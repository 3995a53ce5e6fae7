import assert from "node:assert";
import {
  type DeliveryInput,
  findCurrentStop,
  mergeCopies,
  type ShownStop,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { DeliveryMarkEntity } from "../database/entities/delivery-mark.entity.ts";
import { awaitPipeline, prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { loadSubscriberStops, type StoredStop, type SubscriberDay } from "./stop-rows.ts";

/** `id` is the stop's id when the client read the route. */
export type Tap = DeliveryInput & { id: string };

const LOCK_STOPS = `
  SELECT id FROM route_stops WHERE subscriber_id = :subscriberId AND date = :date
  ORDER BY id FOR UPDATE`;
const lockStops = prepareQuery<SubscriberDay, { id: string }>(LOCK_STOPS);
const lockStopsOrFail = prepareQuery<SubscriberDay>(`${LOCK_STOPS} NOWAIT`);
const lockSubscriber = prepareQuery<{ subscriberId: string }>(
  "SELECT FROM subscribers WHERE id = :subscriberId FOR UPDATE",
);

/** Without `shown_stops`, a tap that fits two stops is taken for the first unmarked one. */
function inferShownStop(stops: StoredStop[], { id, product_ids = [] }: Tap): ShownStop {
  const stop = stops.find(({ marked_at, reason }) => !marked_at && !reason) ?? stops[0];
  const productIds = product_ids.length > 0 ? product_ids : (stop?.product_ids ?? []);
  return { id, seq: stop?.seq ?? 0, product_ids: productIds };
}

function findTappedStop(stops: StoredStop[], tap: Tap): StoredStop | undefined {
  return (
    stops.find((stop) => stop.id === tap.id || stop.mark_id === tap.id) ??
    stops.find((stop) => stop.tapped_stop_ids.includes(tap.id)) ??
    findCurrentStop(tap.id, tap.shown_stops ?? [inferShownStop(stops, tap)], stops)
  );
}

async function insertRemovedStop(
  manager: EntityManager,
  scope: VendorScope,
  day: SubscriberDay,
  tap: Tap,
): Promise<StoredStop> {
  const shownStop = tap.shown_stops?.find(({ id }) => id === tap.id);
  await manager.insert(DeliveryMarkEntity, {
    vendor_id: scope.vendorId,
    date: day.date,
    subscriber_id: day.subscriberId,
    tapped_stop_ids: [tap.id],
    seq: shownStop?.seq ?? 0,
    listed_product_ids: mergeCopies(tap.product_ids ?? [], shownStop?.product_ids ?? []),
  });
  const stop = findTappedStop(await loadSubscriberStops(manager, scope, day), tap);
  assert(stop, `The mark inserted for stop ${tap.id} was not loaded.`);
  return stop;
}

/**
 * Returns the stop that `tap` is about, which is a removed one if the route no longer has it.
 * The locks make a back-office edit either commit first, or see this tap's mark in its trigger.
 */
export async function lockTappedStop(
  manager: EntityManager,
  scope: VendorScope,
  day: SubscriberDay,
  tap: Tap,
): Promise<StoredStop> {
  const [lockedRows, stops] = await awaitPipeline([
    lockStops(manager, day),
    loadSubscriberStops(manager, scope, day),
  ]);
  const stop = findTappedStop(stops, tap);
  if (stop && lockedRows.some(({ id }) => id === stop.id)) return stop;

  // An uncommitted insert has no row to lock, but its foreign key holds a lock on the subscriber.
  // An ordinary tap skips this lock, which would make it wait for tomorrow's route too.
  await lockSubscriber(manager, day);
  // Waiting here could deadlock with a transaction that has deleted a stop and will insert one.
  await lockStopsOrFail(manager, day);
  return (
    findTappedStop(await loadSubscriberStops(manager, scope, day), tap) ??
    insertRemovedStop(manager, scope, day, tap)
  );
}
