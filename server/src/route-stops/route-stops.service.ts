import {
  checkLogDate,
  getDeliveryEffect,
  getToday,
  type DeliveryInput,
  type DeliveryRoute,
  type RouteQuery,
  type SavedDelivery,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { LogRowsService } from "../daily-logs/log-rows.service.ts";
import { RouteStopEntity } from "../database/entities/route-stop.entity.ts";
import { lockVendorRows, WriteTransactions } from "../database/index.ts";
import { enforceRule, NotFoundError, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { ProductsService } from "../products/products.service.ts";
import { loadStops } from "./stop-rows.ts";

@Injectable()
export class RouteStopsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly products: ProductsService,
    private readonly logRows: LogRowsService,
  ) {}

  async getRoute(scope: VendorScope, query: RouteQuery): Promise<DeliveryRoute> {
    const items = await loadStops(this.manager, scope, { date: query.date ?? getToday(scope) });
    const productIds = items.flatMap((stop) => [...stop.product_ids, ...stop.counted_product_ids]);
    const products = await this.products.loadProductsById(this.manager, scope, productIds);
    return { items, next: null, products: [...products.values()] };
  }

  setDelivery(scope: VendorScope, id: string, input: DeliveryInput): Promise<SavedDelivery> {
    return this.writes.run(scope, async (manager) => {
      await this.pointsOfSale.assertOwnPointOfSale(manager, scope, input.pos_id);
      // Locked before the stop is read, so that of two parallel toggles only one is a change.
      await lockVendorRows(manager, scope, "daily_logs");
      const [stop] = await loadStops(manager, scope, { id });
      if (!stop) throw new NotFoundError();
      enforceRule(checkLogDate(stop.date, scope));

      // An array has no foreign key, so the back office can delete a product that a stop lists.
      const products = await this.products.loadProductsById(manager, scope, stop.product_ids);
      const product_ids = stop.product_ids.filter((productId) => products.has(productId));
      const effect = getDeliveryEffect({ ...stop, product_ids }, input, scope.now);
      if (effect) {
        await manager.update(RouteStopEntity, { id, vendor_id: scope.vendorId }, effect.delivery);
        await this.logRows.saveChanges(manager, scope, stop.date, effect.logChanges);
      }

      const productIds = [...product_ids, ...stop.counted_product_ids];
      const dailyLogs = await this.logRows.loadRows(manager, scope, {
        date: stop.date,
        productIds,
      });
      return { ...stop, ...effect?.delivery, daily_logs: dailyLogs };
    });
  }
}
