import {
  calculateSalesTotal,
  checkLogDate,
  getSaleChanges,
  getSaveChanges,
  type CalendarDate,
  type DailyLog,
  type DailyLogInput,
  type DailyLogKey,
  type LogChange,
  type SaleInput,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { lockVendorRows, prepareQuery, WriteTransactions } from "../database/index.ts";
import { enforceRule, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { ProductsService } from "../products/products.service.ts";
import { LogRowsService } from "./log-rows.service.ts";

/** Aggregates a day's sales, so that a save's total does not load the whole log. */
const selectSalesByPrice = prepareQuery<
  { vendorId: string; posId: string; date: CalendarDate },
  { price: string; counter_sold: number }
>(`
  SELECT price, sum(counter_sold)::integer AS counter_sold FROM priced_daily_logs
  WHERE vendor_id = :vendorId AND pos_id = :posId AND date = :date AND counter_sold > 0
  GROUP BY price`);

@Injectable()
export class DailyLogsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly products: ProductsService,
    private readonly logRows: LogRowsService,
  ) {}

  async getDailyLog(scope: VendorScope, { pos_id, date }: DailyLogKey): Promise<DailyLog> {
    await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, pos_id);
    const items = await this.logRows.loadRows(this.manager, scope, { date, posId: pos_id });
    return { pos_id, date, items, next: null, sales_total: calculateSalesTotal(items) };
  }

  saveDailyLog(scope: VendorScope, input: DailyLogInput): Promise<DailyLog> {
    return this.changeDailyLog(scope, input, getSaveChanges(input));
  }

  recordSale(scope: VendorScope, input: SaleInput): Promise<DailyLog> {
    return this.changeDailyLog(scope, input, getSaleChanges(input));
  }

  private changeDailyLog(
    scope: VendorScope,
    { pos_id, date }: DailyLogKey,
    changes: LogChange[],
  ): Promise<DailyLog> {
    return this.writes.run(scope, async (manager) => {
      await this.pointsOfSale.assertOwnPointOfSale(manager, scope, pos_id);
      await this.products.assertProductsInCatalog(manager, scope, changes);
      enforceRule(checkLogDate(date, scope), "date");

      await lockVendorRows(manager, scope, "daily_logs");
      await this.logRows.saveChanges(manager, scope, date, changes);

      const productIds = changes.map((change) => change.product_id);
      const items = await this.logRows.loadRows(manager, scope, {
        date,
        posId: pos_id,
        productIds,
      });
      const sales = await selectSalesByPrice(manager, {
        vendorId: scope.vendorId,
        posId: pos_id,
        date,
      });
      return { pos_id, date, items, next: null, sales_total: calculateSalesTotal(sales) };
    });
  }
}
