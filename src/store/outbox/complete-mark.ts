import { deliveryRouteSchema, type DeliveryRoute } from "@dawnstand/contract";
import type { ApiResult } from "@/src/api/http-client";
import { sendRequest } from "../requests/send-request";
import type { AppThunk } from "../types";
import type { OutboxEntry } from "./entry";
import { storeEntry } from "./entry-storage";
import { deliveryKind, type DeliveryWrite } from "./kinds/delivery";
import { entryUpdated } from "./slice";

/** Returns undefined unless exactly one subscriber has the name and address that the card showed. */
function findSubscriberId(route: DeliveryRoute, { stop }: DeliveryWrite): string | undefined {
  const ids = [...route.items, ...route.changes]
    .map(({ subscriber }) => subscriber)
    .filter(
      ({ name, address }) => name === stop.subscriber.name && address === stop.subscriber.address,
    )
    .map(({ id }) => id);
  return new Set(ids).size === 1 ? ids[0] : undefined;
}

/**
 * Adds the date, subscriber and copies to a mark of format 1, whose request names only a stop id.
 * Resolves to the stored entry, or to null if there is nothing to add. Call it only after a 404,
 * which shows that the server has not used the entry's idempotency key.
 */
export function completeMark(
  vendorId: string,
  entry: OutboxEntry,
): AppThunk<Promise<ApiResult<OutboxEntry | null>>> {
  return async (dispatch) => {
    const mark = entry.write;
    // An undo stays refused: the server has no mark whose copies it could take back.
    if (mark.kind !== "delivery" || mark.subscriberId || !mark.delivered) return { data: null };

    const { data: route, error } = await dispatch(
      sendRequest({
        url: "/route-stops",
        params: { date: mark.date },
        schema: deliveryRouteSchema,
      }),
    );
    if (error) return { error };
    const subscriberId = findSubscriberId(route, mark);
    if (!subscriberId) return { data: null };

    const write = { ...mark, subscriberId, productIds: mark.stop.product_ids };
    const completedEntry = { ...entry, write, request: deliveryKind.createRequest(write) };
    if (!(await dispatch(storeEntry(vendorId, completedEntry)))) return { data: null };
    dispatch(entryUpdated(completedEntry));
    return { data: completedEntry };
  };
}
