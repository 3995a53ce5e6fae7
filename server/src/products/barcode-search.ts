import {
  type Barcode,
  dateSchema,
  getIssnCode,
  getToday,
  idSchema,
  type Page,
  type Product,
  type ProductQuery,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { z } from "zod";
import { prepareStatement } from "../database/index.ts";
import { createPage, decodeCursor, type VendorScope } from "../http/index.ts";
import { mapProductRow, PRODUCT_COLUMNS, type ProductRow } from "./product-rows.ts";

// The cursor keeps the date that the first page was ordered by, so that midnight reorders nothing.
const cursorSchema = z.object({
  sortDate: dateSchema,
  rank: z.int32(),
  dayDistance: z.int32(),
  id: idSchema,
});

// ":" follows "9" in the column's collation, so the range covers the codes that start with $2.
const HAS_CODE_PREFIX = `
  distributor_id = $1 AND barcode_main_code >= $2 AND barcode_main_code < $2 || ':'`;

const selectAnyMatch = prepareStatement(`
  SELECT FROM products WHERE ${HAS_CODE_PREFIX} ORDER BY barcode_main_code LIMIT 1`);

// An equal add-on outranks a released edition, which outranks a future one.
const selectMatches = prepareStatement<ProductRow & { rank: number; day_distance: number }>(`
  WITH matches AS (
    SELECT id, abs(edition_date - $4::date) AS day_distance,
      CASE WHEN barcode_add_on = $3 THEN 0 ELSE 2 END + (edition_date > $4)::integer AS rank
    FROM products
    WHERE ${HAS_CODE_PREFIX}
      AND ($5::text IS NULL OR $5 = get_displayed_kind(kind, edition_date, $4))
  ), page AS (
    SELECT * FROM matches
    WHERE $6::integer IS NULL OR (rank, day_distance) > ($6, $7)
      OR ((rank, day_distance) = ($6, $7) AND id < $8)
    ORDER BY rank, day_distance, id DESC LIMIT $9
  )
  SELECT ${PRODUCT_COLUMNS}, rank, day_distance FROM page JOIN products USING (id)
  ORDER BY rank, day_distance, id DESC`);

/** Returns the main code if the catalog has it, else the ISSN if the catalog has that, else null. */
async function findCatalogPrefix(
  manager: EntityManager,
  scope: VendorScope,
  barcode: Barcode,
): Promise<string | null> {
  const prefixes = [barcode.mainCode, getIssnCode(barcode)].filter((prefix) => prefix !== null);
  for (const prefix of prefixes) {
    const rows = await selectAnyMatch(manager, [scope.distributorId, prefix]);
    if (rows.length > 0) return prefix;
  }
  return null;
}

/** Lists a barcode's editions in the order of `findBarcodeMatches`; null for an unknown barcode. */
export async function searchByBarcode(
  manager: EntityManager,
  scope: VendorScope,
  barcode: Barcode,
  query: ProductQuery,
): Promise<Page<Product> | null> {
  const prefix = await findCatalogPrefix(manager, scope, barcode);
  if (!prefix) return null;

  const today = getToday(scope);
  const cursor = decodeCursor(query.after, cursorSchema);
  const sortDate = cursor?.sortDate ?? today;
  const rows = await selectMatches(manager, [
    scope.distributorId,
    prefix,
    barcode.addOn,
    sortDate,
    query.kind,
    cursor?.rank,
    cursor?.dayDistance,
    cursor?.id,
    query.limit + 1,
  ]);
  return createPage(
    rows,
    query.limit,
    (row) => ({ sortDate, rank: row.rank, dayDistance: row.day_distance, id: row.id }),
    (row) => mapProductRow(row, today),
  );
}
