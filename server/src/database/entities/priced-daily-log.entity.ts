import { ViewColumn, ViewEntity } from "typeorm";

/** A daily log with the price that its product had on that date. */
@ViewEntity("priced_daily_logs", { synchronize: false })
export class PricedDailyLogEntity {
  @ViewColumn()
  id!: string;

  @ViewColumn()
  vendor_id!: string;

  @ViewColumn()
  pos_id!: string;

  @ViewColumn()
  date!: string;

  @ViewColumn()
  product_id!: string;

  @ViewColumn()
  counter_sold!: number;

  @ViewColumn()
  subscription_delivered!: number;

  @ViewColumn()
  updated_at!: Date;

  @ViewColumn()
  price!: string;
}
