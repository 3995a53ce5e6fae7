import { Any, type EntityManager } from "typeorm";
import { ProductEntity } from "../database/entities/product.entity.ts";
import {
  insertProducts,
  lockCatalog,
  prepareProductUpdate,
  selectProducts,
} from "./catalog-queries.ts";
import { type CatalogRow, DEFAULT_VALUES } from "./columns.ts";
import { type ImportCounts, matchRows, planChanges } from "./plan-changes.ts";

export type ProgressListener = (message: string) => void;

const BATCH_SIZE = 5000;

/**
 * Adds and corrects editions inside the transaction of `manager`. Only the database decides which
 * publication a row belongs to. So a row without an exact match is inserted first, and becomes a
 * correction if its publication turns out to have that edition already.
 */
export async function storeRows(
  manager: EntityManager,
  distributorId: string,
  rows: readonly CatalogRow[],
  onProgress: ProgressListener,
): Promise<ImportCounts> {
  async function writeBatches(
    query: typeof insertProducts,
    products: { title: string }[],
    label: string,
  ) {
    // Each statement's triggers read every edition of its titles, so a title should be in few batches.
    products.sort((left, right) => left.title.localeCompare(right.title));
    for (let offset = 0; offset < products.length; offset += BATCH_SIZE) {
      const batch = products.slice(offset, offset + BATCH_SIZE);
      await query(manager, { json: JSON.stringify(batch) });
      onProgress(`${label}: ${offset + batch.length} of ${products.length}`);
    }
  }

  await lockCatalog(manager, { distributorId });
  const filter = { distributorId, dates: [...new Set(rows.map((row) => row.values.edition_date))] };
  const storedProducts = await selectProducts(manager, filter);
  const matchedRows = matchRows(rows, storedProducts);
  const newProducts = matchedRows
    .filter((row) => row.isInserted)
    .map((row) => ({
      id: row.productId,
      distributor_id: distributorId,
      ...DEFAULT_VALUES,
      ...row.values,
    }));
  await writeBatches(insertProducts, newProducts, "Writing");

  const products = newProducts.length > 0 ? await selectProducts(manager, filter) : storedProducts;
  const plan = planChanges(matchedRows, products);
  await manager.delete(ProductEntity, { id: Any(plan.duplicateIds) });
  await writeBatches(prepareProductUpdate(plan.updatedColumns), plan.updates, "Correcting");
  return plan.counts;
}
