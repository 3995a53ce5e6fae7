import { randomUUID } from "node:crypto";
import {
  checkOrderComplaint,
  type OrderComplaint,
  type OrderComplaintInput,
  type OrderComplaintQuery,
  type Page,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Any, EntityManager } from "typeorm";
import { OrderComplaintEntity } from "../database/entities/order-complaint.entity.ts";
import { OrderLineEntity } from "../database/entities/order-line.entity.ts";
import {
  isUniqueViolation,
  loadPage,
  sortDescending,
  WriteTransactions,
} from "../database/index.ts";
import { enforceRule, NotFoundError, RuleError, type VendorScope } from "../http/index.ts";
import { OrdersService } from "../orders/orders.service.ts";

const NEWEST_FIRST = [
  sortDescending("complaint.created_at", "timestamptz"),
  sortDescending("complaint.id", "uuid"),
];

function createComplaintQuery(manager: EntityManager, scope: VendorScope) {
  return manager
    .createQueryBuilder(OrderComplaintEntity, "complaint")
    .innerJoin("complaint.order", "order")
    .addSelect("order.number")
    .where({ vendor_id: scope.vendorId });
}

function mapComplaint(complaint: OrderComplaintEntity): OrderComplaint {
  return {
    id: complaint.id,
    order_id: complaint.order_id,
    reason: complaint.reason,
    line_ids: complaint.line_ids,
    text: complaint.text,
    state: complaint.state,
    created_at: complaint.created_at.toISOString(),
    order_number: complaint.order.number,
  };
}

async function loadComplaint(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
): Promise<OrderComplaint> {
  return mapComplaint(await createComplaintQuery(manager, scope).andWhere({ id }).getOneOrFail());
}

/** A line that is not the vendor's is a 404; one from another of the vendor's orders is a 422. */
async function validateLines(
  manager: EntityManager,
  scope: VendorScope,
  orderId: string,
  distinctLineIds: string[],
): Promise<void> {
  const lines = await manager.findBy(OrderLineEntity, {
    id: Any(distinctLineIds),
    order: { vendor_id: scope.vendorId },
  });
  if (lines.length < distinctLineIds.length) throw new NotFoundError();
  if (lines.some((line) => line.order_id !== orderId)) {
    throw new RuleError("line_not_in_order", { line_ids: "line_not_in_order" });
  }
}

@Injectable()
export class OrderComplaintsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
    private readonly orders: OrdersService,
  ) {}

  async listComplaints(
    scope: VendorScope,
    { order_id, ...pageQuery }: OrderComplaintQuery,
  ): Promise<Page<OrderComplaint>> {
    const query = createComplaintQuery(this.manager, scope);
    if (order_id) {
      await this.orders.assertOwnOrder(this.manager, scope, order_id);
      query.andWhere({ order_id });
    }
    return loadPage(query, NEWEST_FIRST, pageQuery, mapComplaint);
  }

  getComplaint(scope: VendorScope, id: string): Promise<OrderComplaint> {
    return loadComplaint(this.manager, scope, id);
  }

  createComplaint(scope: VendorScope, input: OrderComplaintInput): Promise<OrderComplaint> {
    return this.writes.run(scope, async (manager) => {
      const order = await this.orders.loadOrder(manager, scope, input.order_id);
      const lineIds = [...new Set(input.line_ids)];
      await validateLines(manager, scope, order.id, lineIds);
      enforceRule(checkOrderComplaint(order, scope), "order_id");

      const id = randomUUID();
      try {
        await manager.insert(OrderComplaintEntity, { ...input, id, line_ids: lineIds });
      } catch (error) {
        // A parallel request passed the same check and committed first.
        if (!isUniqueViolation(error, "one_open_complaint_per_order")) throw error;
        throw new RuleError("complaint_already_open", { order_id: "complaint_already_open" });
      }
      return loadComplaint(manager, scope, id);
    });
  }
}
