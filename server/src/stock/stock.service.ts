import {
  dateSchema,
  getToday,
  idSchema,
  type Page,
  type StockItem,
  type StockLevel,
  type StockQuery,
  isStorableText,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { mapProductRow } from "../database/index.ts";
import { createPage, decodeCursor, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import {
  createSnapshotParameters,
  selectStockLevels,
  selectStockPage,
  selectStockPageOfPos,
  selectStockPageOfProducts,
} from "./stock-queries.ts";

const sortKeySchema = z.tuple([dateSchema, z.string().refine(isStorableText), idSchema]);
const FIRST_SORT_KEY = ["infinity", null, null] as const;

@Injectable()
export class StockService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
  ) {}

  async listStock(scope: VendorScope, query: StockQuery): Promise<Page<StockItem>> {
    const { pos_id: posId, product_ids: productIds } = query;
    if (posId) await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const [afterDate, afterTitle, afterProductId] =
      decodeCursor(query.after, sortKeySchema) ?? FIRST_SORT_KEY;
    const parameters = {
      ...createSnapshotParameters(scope, posId),
      afterDate,
      afterTitle,
      afterProductId,
      rowLimit: query.limit + 1,
    };
    const selectPage = posId ? selectStockPageOfPos : selectStockPage;
    const rows = productIds
      ? await selectStockPageOfProducts(this.manager, { ...parameters, productIds })
      : await selectPage(this.manager, parameters);

    const today = getToday(scope);
    return createPage(
      rows,
      query.limit,
      (row) => [row.sort_date, row.sort_title, row.id],
      (row) => ({ ...row.stock, product: mapProductRow(row, today) }),
    );
  }

  /** Maps each of `productIds` to the whole vendor's stock of it. */
  async loadStockLevels(
    manager: EntityManager,
    scope: VendorScope,
    productIds: readonly string[],
  ): Promise<Map<string, StockLevel>> {
    const levels = await selectStockLevels(manager, { vendorId: scope.vendorId, productIds });
    return new Map(levels.map((level) => [level.product_id, level]));
  }
}
