import { listDeferredResources, RESOURCES, type Resource } from "@dawnstand/contract";
import type { TagType } from "@/src/api/base-api";

/** The queries that a change of each resource outdates. */
const TAGS_BY_RESOURCE: Record<Resource, TagType[]> = {
  alerts: ["Alert"],
  assortment: ["Assortment"],
  "daily-logs": ["DailyLog", "ReturnForm", "Sales", "Stock", "Suggestion", "Tasks"],
  editions: ["Assortment", "Reservation"],
  // A suggestion is valued at the vendor's discount.
  me: ["Suggestion"],
  messages: ["Alert", "Message"],
  movements: ["Movement"],
  news: ["Alert", "News"],
  "order-complaints": ["Alert", "OrderComplaint", "Order", "Tasks"],
  orders: ["Alert", "Order", "Reservation", "StandingOrder", "Suggestion", "Tasks"],
  "points-of-sale": ["PointOfSale", "Route"],
  "product-details": [
    "DailyLog",
    "Order",
    "Return",
    "ReturnForm",
    "Route",
    "Sales",
    "Stock",
    "SubscriberComplaint",
    "Tasks",
  ],
  products: ["Product", "StandingOrder", "Suggestion"],
  reservations: ["Reservation", "ReturnForm", "Suggestion"],
  "return-forms": ["ReturnForm", "Return"],
  returns: ["Alert", "Return", "ReturnForm", "Tasks"],
  "route-stops": ["Route", "Tasks"],
  "standing-orders": ["Reservation", "StandingOrder", "Suggestion"],
  stock: ["Stock", "ReturnForm", "Sales", "Suggestion", "Tasks"],
  "subscriber-complaints": ["SubscriberComplaint"],
  subscribers: ["SubscriberComplaint"],
};

/** These also change with the phones' own figures, which `changed` leaves out. */
const FIGURE_REPORT_TAGS: TagType[] = ["Sales", "Suggestion"];

const LIVE_TAGS = new Set<string>(
  Object.values(TAGS_BY_RESOURCE)
    .flat()
    .filter((type) => !FIGURE_REPORT_TAGS.includes(type)),
);

/** False for a query with changes that no poll reports. It is refetched whenever a screen mounts it. */
export function hasLiveTag(tagTypes: readonly string[]): boolean {
  return tagTypes.some((type) => LIVE_TAGS.has(type));
}

export function listChangedTags(changed: readonly string[]) {
  const deferred: Resource[] = listDeferredResources(changed);
  const listTags = (isDeferred: boolean) =>
    RESOURCES.filter(
      (resource) => changed.includes(resource) && deferred.includes(resource) === isDeferred,
    ).flatMap((resource) => TAGS_BY_RESOURCE[resource]);
  return { urgentTags: listTags(false), deferredTags: listTags(true) };
}
