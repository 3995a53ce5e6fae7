import { ViewColumn, ViewEntity } from "typeorm";

/** A row that changes stock, as the copies that it adds to each stock figure. */
@ViewEntity("stock_entries", { synchronize: false })
export class StockEntryEntity {
  @ViewColumn()
  vendor_id!: string;

  @ViewColumn()
  pos_id!: string;

  @ViewColumn()
  product_id!: string;

  @ViewColumn()
  edition_date!: string;

  @ViewColumn()
  received!: number;

  @ViewColumn()
  sold!: number;

  @ViewColumn()
  delivered!: number;

  @ViewColumn()
  returned!: number;

  @ViewColumn()
  moved!: number;

  @ViewColumn()
  lost!: number;

  @ViewColumn()
  damaged!: number;

  /** The id of the order or adjustment. */
  @ViewColumn()
  source_id!: string | null;

  @ViewColumn()
  changed_at!: Date | null;
}
