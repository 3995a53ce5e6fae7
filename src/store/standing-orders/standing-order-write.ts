import {
  standingOrderSchema,
  type StandingOrder,
  type StandingOrderInput,
} from "@dawnstand/contract";
import { cacheStandingOrder } from "@/src/api/standing-orders";
import { cacheSuggestedStandingOrder } from "@/src/api/suggestions";
import type { OnlineWrite } from "../requests/online-write";

export const standingOrderWrite: OnlineWrite<StandingOrderInput, StandingOrder> = {
  name: "standing-order",
  createRequest: (body) => ({ url: "/standing-orders", method: "PUT", body }),
  schema: standingOrderSchema,
  getTags: () => ["StandingOrder", "Suggestion"],
  applySaved:
    ({ record, wasUnconfirmed }) =>
    (dispatch) => {
      // A late result may predate the back office's answer, so it waits for the refetch.
      if (wasUnconfirmed) return;
      dispatch(cacheStandingOrder(record));
      dispatch(cacheSuggestedStandingOrder(record));
    },
  describeSaved: (t) => t("standingOrders.requested"),
  describeNotSaved: (t) => t("standingOrders.notReceivedRequest"),
};
