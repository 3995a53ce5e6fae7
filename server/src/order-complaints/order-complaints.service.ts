import { randomUUID } from "node:crypto";
import {
  checkOrderComplaint,
  idSchema,
  instantSchema,
  type OrderComplaint,
  type OrderComplaintInput,
  type OrderComplaintQuery,
  type Page,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { OrderComplaintEntity } from "../database/entities/order-complaint.entity.ts";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { isUniqueViolation, WriteTransactions } from "../database/index.ts";
import {
  createPage,
  decodeCursor,
  enforceRule,
  NotFoundError,
  RuleError,
  type VendorScope,
} from "../http/index.ts";
import { findOpenComplaintId } from "../orders/order-queries.ts";

type ComplaintRow = OrderComplaintEntity & { order_number: number };

const sortKeySchema = z.tuple([instantSchema, idSchema]);

const SELECT_COMPLAINTS = `
  SELECT id, order_id, reason, line_ids, text, state, created_at,
    (SELECT number FROM orders WHERE orders.id = order_id) AS order_number
  FROM order_complaints`;

function mapComplaintRow(row: ComplaintRow): OrderComplaint {
  return { ...row, created_at: row.created_at.toISOString() };
}

async function loadComplaint(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
): Promise<OrderComplaint> {
  const [row] = await manager.query<ComplaintRow[]>(
    `${SELECT_COMPLAINTS} WHERE id = $1 AND vendor_id = $2`,
    [id, scope.vendorId],
  );
  if (!row) throw new NotFoundError();
  return mapComplaintRow(row);
}

/** A line that is not the vendor's is a 404; one from another of the vendor's orders is a 422. */
async function validateLines(
  manager: EntityManager,
  scope: VendorScope,
  orderId: string,
  distinctLineIds: string[],
): Promise<void> {
  const lines = await manager.query<{ order_id: string }[]>(
    `SELECT order_id FROM order_lines JOIN orders ON orders.id = order_id
     WHERE order_lines.id = ANY($1) AND orders.vendor_id = $2`,
    [distinctLineIds, scope.vendorId],
  );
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
  ) {}

  async listComplaints(
    scope: VendorScope,
    query: OrderComplaintQuery,
  ): Promise<Page<OrderComplaint>> {
    if (query.order_id) {
      await this.manager.findOneByOrFail(OrderEntity, {
        id: query.order_id,
        vendor_id: scope.vendorId,
      });
    }
    const [createdAt, id] = decodeCursor(query.after, sortKeySchema) ?? [];
    const rows = await this.manager.query<ComplaintRow[]>(
      `${SELECT_COMPLAINTS}
       WHERE vendor_id = $1 AND ($2::uuid IS NULL OR order_id = $2)
         AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
       ORDER BY created_at DESC, id DESC LIMIT $5`,
      [scope.vendorId, query.order_id, createdAt && new Date(createdAt), id, query.limit + 1],
    );
    return createPage(rows, query.limit, (row) => [row.created_at, row.id], mapComplaintRow);
  }

  getComplaint(scope: VendorScope, id: string): Promise<OrderComplaint> {
    return loadComplaint(this.manager, scope, id);
  }

  createComplaint(scope: VendorScope, input: OrderComplaintInput): Promise<OrderComplaint> {
    return this.writes.run(scope, async (manager) => {
      const order = await manager.findOneByOrFail(OrderEntity, {
        id: input.order_id,
        vendor_id: scope.vendorId,
      });
      const lineIds = [...new Set(input.line_ids)];
      await validateLines(manager, scope, order.id, lineIds);
      const subject = { ...order, open_complaint_id: await findOpenComplaintId(manager, order.id) };
      enforceRule(checkOrderComplaint(subject, scope), "order_id");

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
