import {
  arePlansEqual,
  checkDateRange,
  getLatestPlan,
  getToday,
  type Page,
  type StandingOrder,
  type StandingOrderInput,
  type StandingOrderQuery,
  WEEKDAYS,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { PointOfSaleEntity } from "../database/entities/point-of-sale.entity.ts";
import { ProductEntity } from "../database/entities/product.entity.ts";
import { StandingOrderEntity } from "../database/entities/standing-order.entity.ts";
import { lockVendorRows, WriteTransactions } from "../database/index.ts";
import { assertVersion, enforceRule, NotFoundError, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { checkQuantities } from "./check-quantities.ts";
import { RegularSupplyService } from "./regular-supply.service.ts";
import { lockWaitingRequests, selectSuppliedPublications } from "./standing-order-queries.ts";

async function getPublicationId(manager: EntityManager, scope: VendorScope, productId: string) {
  const where = { id: productId, distributor_id: scope.distributorId };
  return (await manager.findOneByOrFail(ProductEntity, where)).publication_id;
}

@Injectable()
export class StandingOrdersService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly regularSupply: RegularSupplyService,
  ) {}

  async listStandingOrders(
    scope: VendorScope,
    query: StandingOrderQuery,
  ): Promise<Page<StandingOrder>> {
    const items: StandingOrder[] = [];
    for (const posId of await this.listPosIds(scope, query.pos_id)) {
      const publicationIds = await this.listPublicationIds(scope, posId, query);
      const orders = await this.regularSupply.getStandingOrders(scope, posId, publicationIds);
      items.push(...orders.values());
    }
    return { items, next: null };
  }

  requestStandingOrder(scope: VendorScope, input: StandingOrderInput): Promise<StandingOrder> {
    const { pos_id: posId, from_date, quantities } = input;
    const today = getToday(scope);

    return this.writes.run(scope, async (manager) => {
      await this.pointsOfSale.assertOpenPointOfSale(manager, scope, posId);
      const publicationId = await getPublicationId(manager, scope, input.product_id);
      await lockVendorRows(manager, scope, "standing_orders");
      const waitingRequests = await lockWaitingRequests(manager, { posId, publicationId });
      const loadOrder = () => this.loadStandingOrder(manager, scope, posId, publicationId);
      const stored = await loadOrder();
      await assertVersion(stored, input.version, loadOrder);

      const isBackdated = from_date < today && from_date !== stored.from_date;
      enforceRule(isBackdated ? "start_date_in_past" : null, "from_date");
      enforceRule(checkDateRange(input.pause ?? {}), "pause.to");
      const request = { publicationId, stored, quantities };
      enforceRule(await checkQuantities(manager, request, today), "quantities");

      const latestPlan = getLatestPlan(stored, today);
      const { pause = latestPlan.pause } = input;
      // A repeat must not replace the request that the back office may be answering.
      const isOpen = stored.state === "requested" || stored.state === "confirmed";
      if (isOpen && arePlansEqual(latestPlan, { from_date, quantities, pause })) return stored;

      for (const { id } of waitingRequests) {
        await manager.update(StandingOrderEntity, id, { state: "replaced" });
      }
      await manager.insert(StandingOrderEntity, {
        vendor_id: scope.vendorId,
        pos_id: posId,
        product_id: input.product_id,
        from_date,
        quantities: WEEKDAYS.map((weekday) => quantities[weekday]),
        pause_from: pause?.from,
        pause_to: pause?.to,
      });
      return loadOrder();
    });
  }

  private async loadStandingOrder(
    manager: EntityManager,
    scope: VendorScope,
    posId: string,
    publicationId: string,
  ): Promise<StandingOrder> {
    const orders = await this.regularSupply.getStandingOrders(
      scope,
      posId,
      [publicationId],
      manager,
    );
    const order = orders.get(publicationId);
    if (!order) throw new NotFoundError();
    return order;
  }

  private async listPosIds(scope: VendorScope, posId: string | undefined): Promise<string[]> {
    if (posId) {
      await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
      return [posId];
    }
    const pointsOfSale = await this.manager.find(PointOfSaleEntity, {
      where: { vendor_id: scope.vendorId },
      order: { name: "ASC", id: "ASC" },
    });
    return pointsOfSale.map(({ id }) => id);
  }

  private async listPublicationIds(scope: VendorScope, posId: string, query: StandingOrderQuery) {
    if (query.product_id) return [await getPublicationId(this.manager, scope, query.product_id)];
    const rows = await selectSuppliedPublications(this.manager, {
      vendorId: scope.vendorId,
      posId,
      today: getToday(scope),
      includesUsual: query.include === "usual",
    });
    return rows.map((row) => row.publication_id);
  }
}
