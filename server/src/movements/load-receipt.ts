import {
  type BilledLine,
  getBilledQuantity,
  getNetAmount,
  getOverbilledAmount,
  parseCents,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { AccountMovementEntity } from "../database/entities/account-movement.entity.ts";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { mapMovementRow, prepareQuery } from "../database/index.ts";
import type { Receipt, ReceiptLine } from "../pdf/pdf.service.ts";

type Edition = Pick<ReceiptLine, "title" | "edition" | "edition_date">;

const selectOrderLines = prepareQuery<{ orderId: string }, Edition & BilledLine>(`
  SELECT title, edition, edition_date, qty, delivered_qty, counted_qty, unit_cost
  FROM list_counted_lines(:orderId) JOIN products ON products.id = product_id
  ORDER BY search_title, edition_date, product_id, line_index`);

const selectReturnLines = prepareQuery<{ returnId: string }, ReceiptLine>(`
  SELECT title, edition, edition_date, counted_qty AS qty, submitted_qty AS vendor_qty, unit_cost
  FROM return_lines JOIN products ON products.id = product_id
  WHERE return_id = :returnId AND counted_qty + submitted_qty > 0
  ORDER BY search_title, edition_date, product_id`);

/** A credit that names an order covers only part of it, so it lists no copies. */
async function loadCopies(
  manager: EntityManager,
  movement: AccountMovementEntity,
): Promise<Pick<Receipt, "lines" | "overbilledAmount">> {
  const { order_id: orderId, return_id: returnId } = movement;
  const isDebit = parseCents(getNetAmount(movement)) < 0n;
  if (!isDebit && returnId) {
    return { lines: await selectReturnLines(manager, { returnId }), overbilledAmount: null };
  }
  if (!isDebit || !orderId) return { lines: [], overbilledAmount: null };

  const lines = await selectOrderLines(manager, { orderId });
  const orderMovements = await manager.findBy(AccountMovementEntity, { order_id: orderId });
  return {
    lines: lines.map((line) => ({
      ...line,
      qty: getBilledQuantity(line),
      vendor_qty: line.counted_qty,
    })),
    overbilledAmount: getOverbilledAmount(lines, orderMovements),
  };
}

export async function loadReceipt(
  manager: EntityManager,
  movement: AccountMovementEntity,
): Promise<Receipt> {
  const order = movement.order_id
    ? await manager.findOneBy(OrderEntity, { id: movement.order_id })
    : null;
  return {
    kind: "receipt",
    movement: mapMovementRow(movement),
    entryNumber: movement.seq,
    orderNumber: order?.number ?? null,
    ...(await loadCopies(manager, movement)),
  };
}
