import {
  checkLogDate,
  getDeliveryEffect,
  getToday,
  type DeliveryInput,
  type DeliveryRoute,
  type Round,
  type RouteQuery,
  type RouteStop,
  type SavedDelivery,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { LogRowsService } from "../daily-logs/log-rows.service.ts";
import { RoundEntity } from "../database/entities/round.entity.ts";
import {
  awaitPipeline,
  lockVendorRows,
  WriteTransactions,
  type FigureFilter,
} from "../database/index.ts";
import { enforceRule, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { ProductsService } from "../products/products.service.ts";
import { isSubscriberErased } from "./is-subscriber-erased.ts";
import { resolveSubscriberDay } from "./resolve-subscriber-day.ts";
import { saveMark } from "./save-mark.ts";
import { selectRoundSummary } from "./select-round-summary.ts";
import { loadChangedStops, loadRouteStops, mapStop } from "./stop-rows.ts";
import { lockTappedStop } from "./tapped-stop.ts";

const listProductIds = (stop: RouteStop) => [...stop.product_ids, ...stop.counted_product_ids];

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
    const { manager } = this;
    const date = query.date ?? getToday(scope);
    const stops = await loadRouteStops(manager, scope, date);
    const items = stops.map(mapStop).filter((stop) => !stop.is_removed || stop.delivered);
    const productIds = items.flatMap(listProductIds);
    const products = await this.products.loadProductsById(manager, scope, productIds);
    const [summary] = await selectRoundSummary(manager, { vendorId: scope.vendorId, date });
    return {
      items,
      next: null,
      products: [...products.values()],
      pos_id: summary?.pos_id ?? null,
      changes: summary?.changes ?? [],
      erased_subscriber_ids: summary?.erased_subscriber_ids ?? [],
    };
  }

  async listChangedStops(scope: VendorScope, filter: FigureFilter): Promise<RouteStop[]> {
    return (await loadChangedStops(this.manager, scope, filter)).map(mapStop);
  }

  setDelivery(scope: VendorScope, id: string, input: DeliveryInput): Promise<SavedDelivery> {
    return this.writes.run(scope, async (manager) => {
      const [, day] = await awaitPipeline([
        this.pointsOfSale.assertOwnPointOfSale(manager, scope, input.pos_id),
        resolveSubscriberDay(manager, scope, id, input),
      ]);
      const { date } = day;
      enforceRule(checkLogDate(date, scope));

      // Before the vendor's lock, so that a tap that waits for the back office delays no sale.
      const tap = { ...input, id };
      const { mark_id, tapped_stop_ids, ...stop } = await lockTappedStop(manager, scope, day, tap);
      const effect = getDeliveryEffect(stop, input, scope.now);
      const savedStop = { ...stop, ...effect?.delivery };
      if (savedStop.note && (await isSubscriberErased(manager, day.subscriberId))) {
        savedStop.note = null;
      }
      const productIds = [stop, savedStop].flatMap(listProductIds);
      const lockLogs = () => lockVendorRows(manager, scope, "daily_logs");
      const loadLogs = () => this.logRows.loadRows(manager, scope, { date, productIds });
      if (!effect) {
        await lockLogs();
        return { ...mapStop(savedStop), daily_logs: await loadLogs() };
      }

      const [, figureVersion, catalogIds, storedRows] = await awaitPipeline([
        lockLogs(),
        saveMark(manager, { ...savedStop, mark_id, tapped_stop_ids }, id),
        this.products.findCatalogIds(manager, scope, effect.logChanges),
        this.logRows.loadStoredFigures(manager, scope, date, effect.logChanges),
      ]);
      // An array has no foreign key, so the back office can delete a product that a stop lists.
      const changes = effect.logChanges.filter((change) => catalogIds.has(change.product_id));
      const [, dailyLogs] = await awaitPipeline([
        this.logRows.writeChanges(manager, scope, date, changes, storedRows),
        loadLogs(),
      ]);
      return { ...mapStop(savedStop), daily_logs: dailyLogs, figure_version: figureVersion };
    });
  }

  saveRound(scope: VendorScope, { pos_id }: Round): Promise<Round> {
    return this.writes.run(scope, async (manager) => {
      await this.pointsOfSale.assertOpenPointOfSale(manager, scope, pos_id);
      await manager.upsert(RoundEntity, { vendor_id: scope.vendorId, pos_id }, ["vendor_id"]);
      return { pos_id };
    });
  }
}
