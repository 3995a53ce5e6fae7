import {
  type Barcode,
  dateSchema,
  getIssnCode,
  getToday,
  type Page,
  type ProductQuery,
} from "@dawnstand/contract";
import { type EntityManager, type FindOptionsWhere, Like } from "typeorm";
import { z } from "zod";
import { ProductEntity } from "../database/entities/product.entity.ts";
import { loadPage, sortAscending, sortDescending } from "../database/index.ts";
import { decodeCursor, type VendorScope } from "../http/index.ts";

const MATCH_ORDER = [
  // Carries the first page's date in the cursor, so that midnight reorders nothing.
  sortAscending("CAST(:sortDate AS date)", "date"),
  sortAscending("(product.barcode_add_on = :addOn) IS NOT TRUE", "boolean"),
  sortAscending("product.edition_date > :sortDate", "boolean"),
  sortAscending("abs(product.edition_date - :sortDate)", "integer"),
  sortDescending("product.id", "uuid"),
];

const sortDateSchema = z.tuple([dateSchema], z.unknown()).transform(([sortDate]) => sortDate);

/** Matches the main code if the catalog has it, else the ISSN if the catalog has that. */
async function findBarcodeFilter(
  manager: EntityManager,
  scope: VendorScope,
  barcode: Barcode,
): Promise<FindOptionsWhere<ProductEntity> | null> {
  const prefixes = [barcode.mainCode, getIssnCode(barcode)].filter((prefix) => prefix !== null);
  for (const prefix of prefixes) {
    const filter = { distributor_id: scope.distributorId, barcode_main_code: Like(`${prefix}%`) };
    if (await manager.existsBy(ProductEntity, filter)) return filter;
  }
  return null;
}

/**
 * Returns a page of the ids of a barcode's editions, in the order of `findBarcodeMatches`, or null
 * for an unknown barcode.
 */
export async function searchByBarcode(
  manager: EntityManager,
  scope: VendorScope,
  barcode: Barcode,
  query: ProductQuery,
): Promise<Page<string> | null> {
  const filter = await findBarcodeFilter(manager, scope, barcode);
  if (!filter) return null;

  const sortDate = decodeCursor(query.after, sortDateSchema) ?? getToday(scope);
  const matches = manager
    .createQueryBuilder(ProductEntity, "product")
    .select("product.id")
    .where(filter)
    .setParameters({ sortDate, addOn: barcode.addOn });
  if (query.kind) {
    matches.andWhere("get_displayed_kind(product.kind, product.edition_date, :sortDate) = :kind", {
      kind: query.kind,
    });
  }
  return loadPage(matches, MATCH_ORDER, query, (product) => product.id);
}
