import { selectLocalStockState } from "@/src/store/stock/local-stock";
import { createEmptyStock, getLiveStockLevel } from "@/src/utils/stock/live-stock";
import { getTestDate } from "../../../support/back-office.ts";

/** `posId` is null for the whole vendor. */
export async function fetchStock({ client }, productId, posId) {
  const { body } = await client.get(
    `/stock?product_ids=${productId}${posId ? `&pos_id=${posId}` : ""}`,
  );
  return body.items[0] ?? createEmptyStock(productId);
}

export function getShownStock({ app }, snapshot, posId) {
  const localState = app.select((state) => selectLocalStockState(state, getTestDate()));
  return getLiveStockLevel(snapshot, posId, localState);
}
