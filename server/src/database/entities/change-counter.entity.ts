import { Index, ViewColumn, ViewEntity } from "typeorm";

/**
 * An owner's rows for a resource add up to the transactions that changed it. Written by
 * `increment_change_counters`. The table has no primary key, so TypeORM can map it only as a view.
 */
@ViewEntity("change_counters", { synchronize: false })
@Index("change_counters_by_owner", { synchronize: false })
export class ChangeCounterEntity {
  /** A vendor or a distributor. */
  @ViewColumn()
  owner_id!: string;

  @ViewColumn()
  resource!: string;

  @ViewColumn()
  change_count!: number;

  /** The transaction that last advanced `change_count`. */
  @ViewColumn()
  transaction_key!: string | null;
}
