import { Index, ViewColumn, ViewEntity } from "typeorm";

/**
 * Credits less debits; a month's rows add up to its total. Written by `update_monthly_totals`.
 * The table has no primary key, so TypeORM can map it only as a view.
 */
@ViewEntity("monthly_movement_totals", { synchronize: false })
// On (vendor_id, month) INCLUDE (net).
@Index("monthly_movement_totals_by_month", { synchronize: false })
export class MonthlyMovementTotalEntity {
  @ViewColumn()
  vendor_id!: string;

  /** The month's first date. */
  @ViewColumn()
  month!: string;

  @ViewColumn()
  net!: string;
}
