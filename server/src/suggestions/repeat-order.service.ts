import { getToday, LIMITS, type RepeatOrder } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { prepareStatement } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { mapProductRow, PRODUCT_COLUMNS, type ProductRow } from "../products/product-rows.ts";
import { mapToNextEditions } from "./next-editions.ts";

// An allocation can repeat a product and exceed the quantity that a vendor may order.
const selectOrderedProducts = prepareStatement<ProductRow & { qty: number }>(`
  SELECT ${PRODUCT_COLUMNS}, least(sum(qty), ${LIMITS.orderLineQuantity})::integer AS qty
  FROM order_lines JOIN products ON products.id = product_id
  WHERE order_id = $1 GROUP BY products.id ORDER BY min(seq)`);

/** Each title's latest released edition and those after it. Parameters: distributor, today, titles. */
const selectCurrentAndFutureEditions = prepareStatement<ProductRow>(`
  SELECT ${PRODUCT_COLUMNS} FROM unnest($3::text[]) AS listed (title), LATERAL (
    SELECT coalesce(max(edition_date), $2) AS first_date FROM products
    WHERE distributor_id = $1 AND title = listed.title AND edition_date <= $2
  ) AS released, products
  WHERE distributor_id = $1 AND products.title = listed.title
    AND edition_date >= first_date AND orderable
  ORDER BY edition_date, id`);

@Injectable()
export class RepeatOrderService {
  constructor(private readonly manager: EntityManager) {}

  async getRepeatOrder(scope: VendorScope, orderId: string): Promise<RepeatOrder> {
    await this.manager.findOneByOrFail(OrderEntity, { id: orderId, vendor_id: scope.vendorId });
    const today = getToday(scope);
    const ordered = await selectOrderedProducts(this.manager, [orderId]);
    const titles = [...new Set(ordered.map((row) => row.title))];
    const editions = await selectCurrentAndFutureEditions(this.manager, [
      scope.distributorId,
      today,
      titles,
    ]);

    const lines = ordered.map((row) => ({ product: mapProductRow(row, today), qty: row.qty }));
    const candidates = editions.map((row) => mapProductRow(row, today));
    return { ...mapToNextEditions(lines, candidates, today), next: null };
  }
}
