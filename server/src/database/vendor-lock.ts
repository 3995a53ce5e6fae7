import type { CalendarDate } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import type { VendorScope } from "../http/index.ts";
import { prepareQuery } from "./prepare-query.ts";

/** Selects the rows from `firstDate` on that `claim_figure_version` stamped after `sinceVersion`. */
export interface FigureFilter {
  firstDate: CalendarDate;
  sinceVersion: number;
}

const acquireLock = prepareQuery<{ lockName: string }>(
  "SELECT pg_advisory_xact_lock(hashtextextended(:lockName, 0))",
);

/**
 * Makes the vendor's other writes to `table` wait until this transaction ends. Row locks are not
 * enough: a first sale has no row yet, and a return's cap spans all of the vendor's returns.
 */
export async function lockVendorRows(
  manager: EntityManager,
  scope: VendorScope,
  table: "daily_logs" | "delivery_counts" | "returns" | "standing_orders",
): Promise<void> {
  await acquireLock(manager, { lockName: `${table}/${scope.vendorId}` });
}
