import {
  addDays,
  type CalendarDate,
  dateSchema,
  getToday,
  idSchema,
  type Page,
  type StockItem,
  type StockQuery,
  isStorableText,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { createPage, decodeCursor, type VendorScope } from "../http/index.ts";
import { assertOwnPointOfSale } from "../points-of-sale/assert-own-point-of-sale.ts";
import { mapProductRow } from "../products/product-rows.ts";
import {
  selectStockPage,
  selectStockPageOfPos,
  selectStockPageOfProducts,
} from "./stock-queries.ts";

const sortKeySchema = z.tuple([dateSchema, z.string().refine(isStorableText), idSchema]);
const FIRST_SORT_KEY = ["infinity", null, null];

/** Starts one day before the open logs, for a phone whose midnight comes after the server's. */
export function getFirstRecentLogDate(scope: VendorScope): CalendarDate {
  return addDays(getToday(scope), -2);
}

@Injectable()
export class StockService {
  constructor(private readonly manager: EntityManager) {}

  async listStock(scope: VendorScope, query: StockQuery): Promise<Page<StockItem>> {
    if (query.pos_id) await assertOwnPointOfSale(this.manager, scope, query.pos_id);
    const values = [
      scope.vendorId,
      query.pos_id,
      getFirstRecentLogDate(scope),
      ...(decodeCursor(query.after, sortKeySchema) ?? FIRST_SORT_KEY),
      query.limit + 1,
    ];
    const selectPage = query.pos_id ? selectStockPageOfPos : selectStockPage;
    const rows = query.product_ids
      ? await selectStockPageOfProducts(this.manager, [...values, query.product_ids])
      : await selectPage(this.manager, values);

    const today = getToday(scope);
    return createPage(
      rows,
      query.limit,
      (row) => [row.sort_date, row.sort_title, row.id],
      (row) => ({ ...row.stock, product: mapProductRow(row, today) }),
    );
  }
}
