import type { StockLevel } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareStatement } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

const selectStockLevels = prepareStatement<StockLevel>(
  "SELECT * FROM get_stock_levels($1, NULL, $2)",
);

/** Maps each of `productIds` to the whole vendor's stock of it. */
export async function loadStockLevels(
  manager: EntityManager,
  scope: VendorScope,
  productIds: readonly string[],
): Promise<Map<string, StockLevel>> {
  const levels = await selectStockLevels(manager, [scope.vendorId, productIds]);
  return new Map(levels.map((level) => [level.product_id, level]));
}
