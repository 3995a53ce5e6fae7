import { getToday, type Product } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import {
  mapProductRow,
  prepareStatement,
  PRODUCT_COLUMNS,
  type ProductRow,
} from "../database/index.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";

export { mapProductRow, PRODUCT_COLUMNS, type ProductRow };

const selectProducts = prepareStatement<ProductRow>(`
  SELECT ${PRODUCT_COLUMNS}
  FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, index) JOIN products USING (id)
  WHERE distributor_id = $2 ORDER BY requested.index`);

/** Loads products in the order of `productIds`. An id outside the vendor's catalog has no entry. */
export async function loadProductsById(
  manager: EntityManager,
  scope: VendorScope,
  productIds: Iterable<string>,
): Promise<Map<string, Product>> {
  const distinctIds = [...new Set(productIds)];
  if (distinctIds.length === 0) return new Map();
  const rows = await selectProducts(manager, [distinctIds, scope.distributorId]);
  const today = getToday(scope);
  return new Map(rows.map((row) => [row.id, mapProductRow(row, today)]));
}

/** Throws a 404 unless every product that `lines` names is in the vendor's catalog. */
export async function assertProductsInCatalog(
  manager: EntityManager,
  scope: VendorScope,
  lines: readonly { product_id: string }[],
): Promise<void> {
  const productIds = new Set(lines.map((line) => line.product_id));
  const products = await loadProductsById(manager, scope, productIds);
  if (products.size < productIds.size) throw new NotFoundError();
}
