import { pointOfSaleSchema, type PointOfSale } from "@dawnstand/contract";
import { cachePointOfSale } from "@/src/api/points-of-sale";
import type { PointOfSaleValues } from "@/src/utils/points-of-sale/point-of-sale-fields";
import type { OnlineWrite } from "../requests/online-write";

interface PointOfSaleSave {
  /** The record that was edited, or undefined to create one. */
  base: PointOfSale | undefined;
  values: PointOfSaleValues;
}

export const pointOfSaleWrite: OnlineWrite<PointOfSaleSave, PointOfSale> = {
  name: "point-of-sale",
  createRequest: ({ base, values }) =>
    base
      ? {
          url: `/points-of-sale/${base.id}`,
          method: "PUT",
          body: { ...values, version: base.version },
        }
      : { url: "/points-of-sale", method: "POST", body: values },
  schema: pointOfSaleSchema,
  getTags: () => ["PointOfSale"],
  getRecordUrl: ({ id }) => `/points-of-sale/${id}`,
  applySaved:
    ({ record }) =>
    (dispatch) =>
      dispatch(cachePointOfSale(record)),
  describeSaved: (t) => t("pointsOfSale.saved"),
  describeNotSaved: (t) => t("writes.notReceived.pointOfSale"),
};

export const closureWrite: OnlineWrite<{ id: string; action: "close" | "reopen" }, PointOfSale> = {
  name: "point-of-sale-closure",
  createRequest: ({ id, action }) => ({ url: `/points-of-sale/${id}/${action}`, method: "POST" }),
  schema: pointOfSaleSchema,
  // The round cannot leave from a closed point of sale.
  getTags: () => ["PointOfSale", "Route", "Stock"],
  getRecordUrl: ({ id }) => `/points-of-sale/${id}`,
  applySaved:
    ({ record }) =>
    (dispatch) =>
      dispatch(cachePointOfSale(record)),
  describeSaved: (t, { record }) =>
    t(`pointsOfSale.${record.closed_at ? "close" : "reopen"}.done`, { name: record.name }),
};
