import type { CalendarDate } from "@dawnstand/contract";
import { prepareQuery } from "../database/prepare-query.ts";
import { type Column, COLUMNS, type ColumnValues } from "./columns.ts";

// Rows travel as one JSON parameter, because TypeORM binds each value and updates row by row.

export type StoredProduct = ColumnValues & { id: string; publication_id: string };

const COLUMN_LIST = COLUMNS.join(", ");

/** Makes the imports of one distributor take turns, until the end of the transaction. */
export const lockCatalog = prepareQuery<{ distributorId: string }>(
  "SELECT pg_advisory_xact_lock(hashtextextended('catalog import ' || :distributorId, 0))",
);

export const selectProducts = prepareQuery<
  { distributorId: string; dates: CalendarDate[] },
  StoredProduct
>(`
  SELECT id, publication_id, ${COLUMN_LIST} FROM products
  WHERE distributor_id = :distributorId AND edition_date = ANY(:dates)`);

export const insertProducts = prepareQuery<{ json: string }>(`
  INSERT INTO products (id, distributor_id, ${COLUMN_LIST})
  SELECT id, distributor_id, ${COLUMN_LIST} FROM jsonb_populate_recordset(NULL::products, :json)`);

/** Setting only `columns` spares PostgreSQL recomputing the search data of the others. */
export function prepareProductUpdate(columns: readonly Column[]) {
  return prepareQuery<{ json: string }>(`
    UPDATE products SET ${columns.map((column) => `${column} = change.${column}`).join(", ")}
    FROM jsonb_populate_recordset(NULL::products, :json) AS change
    WHERE products.id = change.id`);
}
