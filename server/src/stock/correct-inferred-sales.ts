import { addDays, getToday, LIMITS, type CalendarDate } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import type { StockAdjustmentEntity } from "../database/entities/stock-adjustment.entity.ts";
import { prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

interface ShelfChange {
  vendorId: string;
  posId: string;
  productId: string;
  /** Negative for copies that left the shelf. */
  addedCount: number;
  tappedAt: Date;
  firstOpenDate: CalendarDate;
  now: Date;
}

/** Updates the first open log that was counted after `tappedAt`. */
const updateInferredSales = prepareQuery<ShelfChange>(`
  UPDATE daily_logs SET
    (counter_sold, inferred_sold, uncorrected_sold) = (
      SELECT least(${LIMITS.copyCount}, greatest(0, counter_sold + applied_change)),
        inferred_sold + applied_change, applied_change - full_change
      FROM (SELECT :addedCount::integer - coalesce(uncorrected_sold, 0) AS full_change) AS adjustment,
        greatest(full_change, least(0, -inferred_sold)) AS applied_change),
    updated_at = greatest(updated_at, :now),
    figure_version = claim_figure_version(:vendorId, false)
  WHERE id = (
    SELECT id FROM daily_logs
    WHERE vendor_id = :vendorId AND pos_id = :posId AND product_id = :productId
      AND date >= :firstOpenDate AND counted_at > :tappedAt AND inferred_sold IS NOT NULL
    ORDER BY counted_at LIMIT 1)`);

/**
 * A shelf count after `tappedAt` already saw `qty` copies leave `pos_id` and reach `to_pos_id`, so
 * they change the sales that it inferred, and the counted stock stays. A negative `qty` is an undo.
 * Call `lockVendorRows` first.
 */
export async function correctInferredSales(
  manager: EntityManager,
  scope: VendorScope,
  adjustment: Pick<StockAdjustmentEntity, "pos_id" | "to_pos_id" | "product_id" | "qty">,
  tappedAt: Date,
): Promise<void> {
  const { pos_id, to_pos_id, product_id: productId, qty } = adjustment;
  const { vendorId, now } = scope;
  const firstOpenDate = addDays(getToday(scope), -1);
  const parameters = { vendorId, productId, tappedAt, firstOpenDate, now };
  await updateInferredSales(manager, { ...parameters, posId: pos_id, addedCount: -qty });
  if (to_pos_id) {
    await updateInferredSales(manager, { ...parameters, posId: to_pos_id, addedCount: qty });
  }
}
