import { randomUUID } from "node:crypto";
import {
  checkOrderAction,
  type Order,
  type OrderAction,
  type OrderInput,
  type OrderQuery,
  type OrderSummary,
  type OrderUpdate,
  type Page,
} from "@dawnstand/contract";
import { HttpStatus, Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { OrderLineEntity } from "../database/entities/order-line.entity.ts";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { WriteTransactions } from "../database/index.ts";
import {
  assertVersion,
  enforceRule,
  HttpError,
  NotFoundError,
  type VendorScope,
} from "../http/index.ts";
import type { MergedOrderLine } from "./merge-order-lines.ts";
import { loadOrder, loadOrderPage } from "./order-queries.ts";
import { OrderValidator } from "./order-validator.ts";

/**
 * Locks the order and checks that its state allows `action`. If the back office is changing the
 * state, this waits for its commit and checks the new state.
 */
async function lockOrder(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
  action: OrderAction,
): Promise<OrderEntity> {
  const order = await manager.findOneOrFail(OrderEntity, {
    where: { id, vendor_id: scope.vendorId },
    lock: { mode: "for_no_key_update" },
  });
  const code = checkOrderAction(order.state, action);
  if (code) {
    const message = `Cannot ${action} an order whose state is ${order.state}.`;
    throw new HttpError(HttpStatus.UNPROCESSABLE_ENTITY, code, message, { state: code });
  }
  return order;
}

async function insertLines(
  manager: EntityManager,
  orderId: string,
  lines: MergedOrderLine[],
): Promise<void> {
  await manager.insert(
    OrderLineEntity,
    lines.map(({ product_id, qty, note }) => ({ order_id: orderId, product_id, qty, note })),
  );
}

/** Loads the order that `input` wrote. A total other than the expected one rolls the write back. */
async function loadWrittenOrder(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
  { expected_cover_value: expectedValue }: OrderInput,
): Promise<Order> {
  const order = await loadOrder(manager, scope, id);
  const isExpected = expectedValue === undefined || expectedValue === order.cover_value;
  enforceRule(isExpected ? null : "price_changed", "expected_cover_value");
  return order;
}

function mapOrderInput(input: OrderInput): Pick<OrderEntity, "pos_id" | "type" | "state"> {
  return { pos_id: input.pos_id, type: input.type, state: input.submit ? "submitted" : "draft" };
}

@Injectable()
export class OrdersService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
    private readonly validator: OrderValidator,
  ) {}

  listOrders(scope: VendorScope, query: OrderQuery): Promise<Page<OrderSummary>> {
    return loadOrderPage(this.manager, scope, query);
  }

  getOrder(scope: VendorScope, id: string): Promise<Order> {
    return loadOrder(this.manager, scope, id);
  }

  /** As `getOrder`, inside the caller's transaction. */
  loadOrder(manager: EntityManager, scope: VendorScope, id: string): Promise<Order> {
    return loadOrder(manager, scope, id);
  }

  /** Throws a 404 unless `id` is one of the vendor's orders. */
  async assertOwnOrder(manager: EntityManager, scope: VendorScope, id: string): Promise<void> {
    const isOwn = await manager.existsBy(OrderEntity, { id, vendor_id: scope.vendorId });
    if (!isOwn) throw new NotFoundError();
  }

  createOrder(scope: VendorScope, input: OrderInput): Promise<Order> {
    return this.writes.run(scope, async (manager) => {
      const lines = await this.validator.validateOrder(manager, scope, input);
      const id = randomUUID();
      await manager.insert(OrderEntity, { id, vendor_id: scope.vendorId, ...mapOrderInput(input) });
      await insertLines(manager, id, lines);
      return loadWrittenOrder(manager, scope, id, input);
    });
  }

  updateOrder(scope: VendorScope, id: string, input: OrderUpdate): Promise<Order> {
    return this.writes.run(scope, async (manager) => {
      const order = await lockOrder(manager, scope, id, "edit");
      await assertVersion(order, input.version, () => loadOrder(manager, scope, id));
      const lines = await this.validator.validateOrder(manager, scope, input);
      await manager.delete(OrderLineEntity, { order_id: id });
      await manager.update(OrderEntity, id, mapOrderInput(input));
      await insertLines(manager, id, lines);
      return loadWrittenOrder(manager, scope, id, input);
    });
  }

  deleteOrder(scope: VendorScope, id: string): Promise<void> {
    return this.writes.run(scope, async (manager) => {
      await lockOrder(manager, scope, id, "delete");
      await manager.delete(OrderEntity, id);
    });
  }

  submitOrder(scope: VendorScope, id: string): Promise<Order> {
    return this.writes.run(scope, async (manager) => {
      const { pos_id, type } = await lockOrder(manager, scope, id, "submit");
      const lines = await manager.find(OrderLineEntity, {
        where: { order_id: id },
        order: { seq: "ASC" },
      });
      // The date and the catalog may have changed since the draft was saved.
      await this.validator.validateOrder(manager, scope, { pos_id, type, lines });
      await manager.update(OrderEntity, id, { state: "submitted" });
      return loadOrder(manager, scope, id);
    });
  }

  cancelOrder(scope: VendorScope, id: string): Promise<Order> {
    return this.writes.run(scope, async (manager) => {
      await lockOrder(manager, scope, id, "cancel");
      await manager.update(OrderEntity, id, { state: "cancelled" });
      return loadOrder(manager, scope, id);
    });
  }
}
