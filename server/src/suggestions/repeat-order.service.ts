import { getToday, LIMITS, type OrderLine, type RepeatOrder } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { OrdersService } from "../orders/orders.service.ts";
import { mapToNextEditions } from "./next-editions.ts";
import { selectCurrentAndFutureEditions } from "./suggestion-queries.ts";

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
    // A cancelled order's copies never came, so it is repeated with the same editions.
    const keptLines = lines.filter(
      ({ product }) => order.state === "cancelled" && product.orderable,
    );
    const keptIds = new Set(keptLines.map(({ product }) => product.id));
    const otherLines = lines.filter(({ product }) => !keptIds.has(product.id));

    const productIds = otherLines.map((line) => line.product.id);
    const today = getToday(scope);
    const rows = await selectCurrentAndFutureEditions(this.manager, { productIds, today });
    const editions = rows
      .filter(({ id }) => !keptIds.has(id))
      .map((row) => mapProductRow(row, today));
    const { items, unavailable_titles } = mapToNextEditions(otherLines, editions, today);
    return { items: [...keptLines, ...items], unavailable_titles, next: null };
  }
}
