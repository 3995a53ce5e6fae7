import type { MovementRecord } from "@dawnstand/contract";
import type { AccountMovementEntity } from "./entities/account-movement.entity.ts";

export function mapMovementRow(row: AccountMovementEntity): MovementRecord {
  return {
    id: row.id,
    vendor_id: row.vendor_id,
    date: row.date,
    concept: row.concept,
    debit: row.debit,
    credit: row.credit,
    due_date: row.due_date,
    receipt_path: row.receipt_path,
    order_id: row.order_id,
    return_id: row.return_id,
  };
}
