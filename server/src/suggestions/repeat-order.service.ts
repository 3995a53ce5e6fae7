import {
  getToday,
  LIMITS,
  type OrderLine,
  type Product,
  type RepeatOrder,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Any, EntityManager, LessThanOrEqual } from "typeorm";
import { ProductEntity } from "../database/entities/product.entity.ts";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { OrdersService } from "../orders/orders.service.ts";
import { mapToNextEditions } from "./next-editions.ts";

type Line = RepeatOrder["items"][number];

/** An allocation can repeat a product and exceed the quantity that a vendor may order. */
function mergeLinesByProduct(lines: readonly OrderLine[]): Line[] {
  const linesByProductId = new Map<string, Line>();
  for (const { product, qty } of lines) {
    const totalQty = qty + (linesByProductId.get(product.id)?.qty ?? 0);
    linesByProductId.set(product.id, {
      product,
      qty: Math.min(totalQty, LIMITS.orderLineQuantity),
    });
  }
  return [...linesByProductId.values()];
}

@Injectable()
export class RepeatOrderService {
  constructor(
    private readonly manager: EntityManager,
    private readonly orders: OrdersService,
  ) {}

  async getRepeatOrder(scope: VendorScope, orderId: string): Promise<RepeatOrder> {
    const order = await this.orders.loadOrder(this.manager, scope, orderId);
    const lines = mergeLinesByProduct(order.lines);
    const titles = [...new Set(lines.map((line) => line.product.title))];
    const editions = await this.loadOrderableEditions(scope, titles);
    return { ...mapToNextEditions(lines, editions, getToday(scope)), next: null };
  }

  /** Loads each title's latest released edition and those after it, oldest first. */
  private async loadOrderableEditions(scope: VendorScope, titles: string[]): Promise<Product[]> {
    const today = getToday(scope);
    const query = this.manager.createQueryBuilder(ProductEntity, "product");
    const latestReleaseQuery = query
      .subQuery()
      .select("coalesce(max(released.edition_date), :today)")
      .from(ProductEntity, "released")
      .where({ distributor_id: scope.distributorId, edition_date: LessThanOrEqual(today) })
      .andWhere("released.title = product.title");
    const editions = await query
      .where({ distributor_id: scope.distributorId, title: Any(titles), orderable: true })
      .andWhere(`product.edition_date >= ${latestReleaseQuery.getQuery()}`, { today })
      .orderBy({ "product.edition_date": "ASC", "product.id": "ASC" })
      .getMany();
    return editions.map((edition) => mapProductRow(edition, today));
  }
}
