import {
  calculateSalesTotal,
  checkLogDate,
  getSaleChanges,
  getSaveChanges,
  type DailyLog,
  type DailyLogInput,
  type DailyLogKey,
  type LogChange,
  type SaleInput,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { lockVendorRows, prepareStatement, WriteTransactions } from "../database/index.ts";
import { enforceRule, type VendorScope } from "../http/index.ts";
import { assertOwnPointOfSale } from "../points-of-sale/assert-own-point-of-sale.ts";
import { assertProductsInCatalog } from "../products/product-rows.ts";
import { saveLogChanges } from "./log-changes.ts";
import { loadLogRows } from "./log-rows.ts";

const selectSalesByPrice = prepareStatement<{ price: string; counter_sold: number }>(`
  SELECT price, sum(counter_sold)::integer AS counter_sold FROM priced_daily_logs
  WHERE vendor_id = $1 AND pos_id = $2 AND date = $3 AND counter_sold > 0
  GROUP BY price`);

@Injectable()
export class DailyLogsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  async getDailyLog(scope: VendorScope, { pos_id, date }: DailyLogKey): Promise<DailyLog> {
    await assertOwnPointOfSale(this.manager, scope, pos_id);
    const items = await loadLogRows(this.manager, scope, { date, posId: pos_id });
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
      await assertOwnPointOfSale(manager, scope, pos_id);
      await assertProductsInCatalog(manager, scope, changes);
      enforceRule(checkLogDate(date, scope), "date");

      await lockVendorRows(manager, scope, "daily_logs");
      await saveLogChanges(manager, scope, date, changes);

      const productIds = changes.map((change) => change.product_id);
      const items = await loadLogRows(manager, scope, { date, posId: pos_id, productIds });
      const sales = await selectSalesByPrice(manager, [scope.vendorId, pos_id, date]);
      return { pos_id, date, items, next: null, sales_total: calculateSalesTotal(sales) };
    });
  }
}
