import type { CalendarDate } from "@dawnstand/contract";
import { prepareQuery } from "../database/prepare-query.ts";
import { COLUMNS, type ColumnValues } from "./columns.ts";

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

/** A column that an element of `json` lacks keeps its stored value. */
export const updateProducts = prepareQuery<{ json: string }>(`
  UPDATE products
  SET (${COLUMN_LIST}) = (SELECT ${COLUMN_LIST} FROM jsonb_populate_record(products, change))
  FROM jsonb_array_elements(:json) AS change
  WHERE products.id = (change ->> 'id')::uuid`);
