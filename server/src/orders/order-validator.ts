import {
  checkOrderLine,
  checkOrderLineCount,
  type FieldErrors,
  getToday,
  type OrderInput,
  orderLineInputSchema,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import type { EntityManager } from "typeorm";
import { enforceRule, NotFoundError, RuleError, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { ProductsService } from "../products/products.service.ts";
import { type MergedOrderLine, mergeOrderLines } from "./merge-order-lines.ts";

@Injectable()
export class OrderValidator {
  constructor(
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly products: ProductsService,
  ) {}

  /**
   * Applies every order rule against the current catalog and returns the merged lines.
   * The 422 reports each invalid line under its index in `order.lines`.
   */
  async validateOrder(
    manager: EntityManager,
    scope: VendorScope,
    order: Omit<OrderInput, "submit">,
  ): Promise<MergedOrderLine[]> {
    await this.pointsOfSale.assertOwnPointOfSale(manager, scope, order.pos_id);

    const lines = mergeOrderLines(order.lines);
    enforceRule(checkOrderLineCount(lines.length), "lines");

    const productIds = lines.map((line) => line.product_id);
    const productsById = await this.products.loadProductsById(manager, scope, productIds);
    const today = getToday(scope);
    const errors: FieldErrors = {};
    for (const line of lines) {
      const product = productsById.get(line.product_id);
      if (!product) throw new NotFoundError();

      const linePath = `lines.${line.inputIndex}`;
      const productError = checkOrderLine(product, order.type, today);
      if (productError) errors[`${linePath}.product_id`] = productError;
      // Merging can take a quantity or a note past its limit.
      for (const issue of orderLineInputSchema.safeParse(line).error?.issues ?? []) {
        errors[`${linePath}.${issue.path.join(".")}`] = issue.message;
      }
    }
    if (Object.keys(errors).length > 0) throw new RuleError("invalid_input", errors);
    return lines;
  }
}
