import assert from "node:assert";
import { type CalendarDate, getMonthRange, type Money } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import type { SummaryMovement } from "../pdf/pdf.service.ts";

interface MonthMovement extends SummaryMovement {
  due_date: CalendarDate | null;
  order_number: number | null;
  pos_name: string | null;
}

export interface AccountMonth {
  openingBalance: Money;
  /** Oldest first. */
  movements: MonthMovement[];
}

// One statement, so that the opening balance and the movements come from the same snapshot.
const selectMonth = prepareQuery<
  { vendorId: string; from: CalendarDate; to: CalendarDate },
  AccountMonth
>(`
  SELECT (
    SELECT coalesce(sum(net), 0.00) FROM monthly_movement_totals
    WHERE vendor_id = :vendorId AND month < :from
  ) AS "openingBalance", to_json(ARRAY(
    SELECT json_build_object(
      'entry_number', seq::text, 'date', date, 'concept', concept,
      'debit', debit::text, 'credit', credit::text, 'due_date', due_date,
      'order_number', orders.number, 'pos_name', points_of_sale.name)
    FROM account_movements AS movement
    LEFT JOIN orders ON orders.id = order_id
    LEFT JOIN points_of_sale ON points_of_sale.id = orders.pos_id
    WHERE movement.vendor_id = :vendorId AND date BETWEEN :from AND :to
    ORDER BY date, seq
  )) AS movements`);

/** `month` is `YYYY-MM`. */
export async function loadAccountMonth(
  manager: EntityManager,
  scope: VendorScope,
  month: string,
): Promise<AccountMonth> {
  const [row] = await selectMonth(manager, { vendorId: scope.vendorId, ...getMonthRange(month) });
  assert(row, "an aggregate query returned no row");
  return row;
}
