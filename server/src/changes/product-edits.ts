import { getToday, type Product } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import {
  mapProductRow,
  prepareJsonQuery,
  prepareQuery,
  PRODUCT_JSON_COLUMNS,
  type ProductRow,
} from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

// Hot path: after a change of the catalog, every phone of the distributor runs these within 3 s.

const MAX_EDITED_PRODUCT_COUNT = 20;

const selectEditHorizon = prepareQuery<{ distributorId: string }, { horizon: string | null }>(`
  SELECT max(transaction_id) AS horizon FROM product_edits
  WHERE distributor_id = :distributorId
    AND transaction_id < (SELECT pg_snapshot_xmin(pg_current_snapshot())::text::bigint)`);

// A restored database can hold ids that its new cluster has not reached.
const selectEditedProducts = prepareJsonQuery<
  { distributorId: string; horizon: number },
  ProductRow
>(`
  SELECT ${PRODUCT_JSON_COLUMNS} FROM product_edits AS edit JOIN products ON products.id = product_id
  WHERE edit.distributor_id = :distributorId AND transaction_id > :horizon
    AND transaction_id < (SELECT pg_snapshot_xmax(pg_current_snapshot())::text::bigint)
  LIMIT ${MAX_EDITED_PRODUCT_COUNT + 1}`);

/** Returns a transaction id that is lower than that of every product edit yet to commit. */
export async function loadEditHorizon(manager: EntityManager, scope: VendorScope): Promise<number> {
  const [row] = await selectEditHorizon(manager, scope);
  return Number(row?.horizon ?? 0);
}

/** Returns the products edited after `horizon`, or null if they are too many for a poll. */
export async function loadEditedProducts(
  manager: EntityManager,
  scope: VendorScope,
  horizon: number,
): Promise<Product[] | null> {
  const rows = await selectEditedProducts(manager, { distributorId: scope.distributorId, horizon });
  if (rows.length > MAX_EDITED_PRODUCT_COUNT) return null;
  const today = getToday(scope);
  return rows.map((row) => mapProductRow(row, today));
}
