import {
  calculateSalesTotal,
  checkLogDate,
  getSaleChanges,
  getSaveChanges,
  type CalendarDate,
  type DailyLog,
  type DailyLogInput,
  type DailyLogKey,
  type SaleInput,
  type SavedDailyLog,
  type SavedSale,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Any, EntityManager } from "typeorm";
import { ProductEntity } from "../database/entities/product.entity.ts";
import {
  awaitPipeline,
  lockVendorRows,
  prepareQuery,
  WriteTransactions,
} from "../database/index.ts";
import { enforceRule, NotFoundError, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { ProductsService } from "../products/products.service.ts";
import { LogRowsService } from "./log-rows.service.ts";
import { ShelfCountsService } from "./shelf-counts.service.ts";

/** Aggregates a day's sales, so that a save's total does not load the whole log. */
const selectSalesByPrice = prepareQuery<
  { vendorId: string; posId: string; date: CalendarDate },
  { price: string; counter_sold: number }
>(`
  SELECT price, sum(counter_sold)::integer AS counter_sold FROM priced_daily_logs
  WHERE vendor_id = :vendorId AND pos_id = :posId AND date = :date AND counter_sold > 0
  GROUP BY price`);

/** Throws a 404 when a row names another distributor's product, or when no row's product exists. */
async function findDeletedProductIds(
  manager: EntityManager,
  scope: VendorScope,
  { rows }: DailyLogInput,
): Promise<Set<string>> {
  const productIds = rows.map((row) => row.product_id);
  const products = await manager.find(ProductEntity, {
    select: { id: true, distributor_id: true },
    where: { id: Any(productIds) },
  });
  const hasForeignProduct = products.some(
    (product) => product.distributor_id !== scope.distributorId,
  );
  if (hasForeignProduct || (rows.length > 0 && products.length === 0)) throw new NotFoundError();
  const existingIds = new Set(products.map((product) => product.id));
  return new Set(productIds.filter((id) => !existingIds.has(id)));
}

@Injectable()
export class DailyLogsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly products: ProductsService,
    private readonly logRows: LogRowsService,
    private readonly shelfCounts: ShelfCountsService,
  ) {}

  async getDailyLog(scope: VendorScope, { pos_id, date }: DailyLogKey): Promise<DailyLog> {
    await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, pos_id);
    const items = await this.logRows.loadRows(this.manager, scope, { date, posId: pos_id });
    return { pos_id, date, items, next: null, sales_total: calculateSalesTotal(items) };
  }

  saveDailyLog(scope: VendorScope, input: DailyLogInput): Promise<SavedDailyLog> {
    return this.writes.run(scope, async (manager) => {
      const deletedIds = await findDeletedProductIds(manager, scope, input);
      await this.lockDailyLog(manager, scope, input);

      const rows = input.rows.filter((row) => !deletedIds.has(row.product_id));
      const requestedChanges = getSaveChanges({ ...input, rows });
      const counts = await this.shelfCounts.resolveCounts(manager, scope, input, requestedChanges);
      const { conflicts } = await this.logRows.saveChanges(
        manager,
        scope,
        input.date,
        counts.changes,
      );
      return {
        ...(await this.loadSavedRows(manager, scope, input, rows)),
        conflicts: [...counts.conflicts, ...conflicts],
        deleted_product_ids: [...deletedIds],
      };
    });
  }

  recordSale(scope: VendorScope, input: SaleInput): Promise<SavedSale> {
    return this.writes.run(scope, async (manager) => {
      const changes = getSaleChanges(input);
      const [, , storedRows] = await awaitPipeline([
        this.products.assertProductsInCatalog(manager, scope, [input]),
        this.lockDailyLog(manager, scope, input),
        this.logRows.loadStoredFigures(manager, scope, input.date, changes),
      ]);
      const [{ figureVersion }, log] = await awaitPipeline([
        this.logRows.writeChanges(manager, scope, input.date, changes, storedRows),
        this.loadSavedRows(manager, scope, input, [input]),
      ]);
      return { ...log, figure_version: figureVersion };
    });
  }

  /** Throws unless the log is the vendor's and still editable. */
  private async lockDailyLog(manager: EntityManager, scope: VendorScope, key: DailyLogKey) {
    await awaitPipeline([
      this.pointsOfSale.assertOwnPointOfSale(manager, scope, key.pos_id),
      lockVendorRows(manager, scope, "daily_logs"),
    ]);
    enforceRule(checkLogDate(key.date, scope), "date");
  }

  private async loadSavedRows(
    manager: EntityManager,
    scope: VendorScope,
    { pos_id, date }: DailyLogKey,
    rows: { product_id: string }[],
  ): Promise<DailyLog> {
    const productIds = rows.map((row) => row.product_id);
    const [items, sales] = await awaitPipeline([
      this.logRows.loadRows(manager, scope, { date, posId: pos_id, productIds }),
      selectSalesByPrice(manager, { vendorId: scope.vendorId, posId: pos_id, date }),
    ]);
    return { pos_id, date, items, next: null, sales_total: calculateSalesTotal(sales) };
  }
}
