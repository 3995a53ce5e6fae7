import type { MissReason } from "@dawnstand/contract";
import { ViewColumn, ViewEntity } from "typeorm";

/** A stop with copies still owed, and the vendor's reason. Only the back office reads it. */
@ViewEntity("missed_stops", { synchronize: false })
export class MissedStopEntity {
  @ViewColumn()
  vendor_id!: string;

  @ViewColumn()
  date!: string;

  @ViewColumn()
  seq!: number;

  @ViewColumn()
  stop_id!: string;

  @ViewColumn()
  subscriber_id!: string;

  @ViewColumn()
  owed_product_ids!: string[];

  @ViewColumn()
  reason!: MissReason;

  @ViewColumn()
  note!: string | null;

  @ViewColumn()
  reported_at!: Date;
}
