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
