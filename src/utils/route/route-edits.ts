import type { DeliveryRoute } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import { z } from "zod";
import { describeCopies } from "./describe-copies";

/** What a route asks for at one subscriber, over all of the subscriber's stops. */
const visitSchema = z.object({
  name: z.string(),
  address: z.string(),
  note: z.string(),
  productIds: z.array(z.string()),
});
type Visit = z.infer<typeof visitSchema>;

/** How a route differs from the one that the vendor last acknowledged. */
export const routeEditsSchema = z.object({
  /** By subscriber id, because a stop's id changes when the route is published again. */
  visits: z.record(
    z.string(),
    z.object({ before: visitSchema.optional(), after: visitSchema.optional() }),
  ),
  isReordered: z.boolean(),
});
export type RouteEdits = z.infer<typeof routeEditsSchema>;

export const NO_ROUTE_EDITS: RouteEdits = { visits: {}, isReordered: false };

export function hasRouteEdits({ visits, isReordered }: RouteEdits): boolean {
  return isReordered || Object.keys(visits).length > 0;
}

/** In route order. */
function indexVisits({ items }: DeliveryRoute): Map<string, Visit> {
  const visits = new Map<string, Visit>();
  for (const { subscriber, product_ids } of items.filter((stop) => !stop.is_removed)) {
    const { id, name, address, note } = subscriber;
    const productIds = [...(visits.get(id)?.productIds ?? []), ...product_ids].sort();
    visits.set(id, { name, address, note: note ?? "", productIds });
  }
  return visits;
}

const hasSameCopies = (left?: Visit, right?: Visit) =>
  left?.productIds.join() === right?.productIds.join();

/** Adds the step from `previous` to `current`. An edit that was reverted meanwhile drops out. */
export function addRouteEdits(
  edits: RouteEdits,
  previous: DeliveryRoute,
  current: DeliveryRoute,
): RouteEdits {
  const [previousVisits, currentVisits] = [indexVisits(previous), indexVisits(current)];
  const visits: RouteEdits["visits"] = {};
  for (const id of [
    ...currentVisits.keys(),
    ...previousVisits.keys(),
    ...Object.keys(edits.visits),
  ]) {
    const { before } = edits.visits[id] ?? { before: previousVisits.get(id) };
    const after = currentVisits.get(id);
    const isSame =
      hasSameCopies(before, after) &&
      before?.address === after?.address &&
      before?.note === after?.note;
    if (!isSame && !current.erased_subscriber_ids.includes(id)) visits[id] = { before, after };
  }
  const previousOrder = [...previousVisits.keys()].filter((id) => currentVisits.has(id));
  const currentOrder = [...currentVisits.keys()].filter((id) => previousVisits.has(id));
  return { visits, isReordered: edits.isReordered || previousOrder.join() !== currentOrder.join() };
}

/** Returns a sentence for each difference. */
export function describeRouteEdits(
  t: TFunction,
  { visits, isReordered }: RouteEdits,
  products: DeliveryRoute["products"],
): string[] {
  const sentences = Object.values(visits).flatMap(({ before, after }) => {
    if (!after) return t("alerts.route.removed", { address: before?.address });
    const { name, address, note } = after;
    const copies = describeCopies(t, after.productIds, products);
    if (!before) return t("alerts.route.added", { address, copies });
    return [
      before.address !== address && t("alerts.route.address", { name, address }),
      !hasSameCopies(before, after) && t("alerts.route.copies", { address, copies }),
      before.note !== note &&
        t(note ? "alerts.route.note" : "alerts.route.noNote", { address, note }),
    ].filter((sentence) => sentence !== false);
  });
  return isReordered ? [...sentences, t("alerts.route.reordered")] : sentences;
}
