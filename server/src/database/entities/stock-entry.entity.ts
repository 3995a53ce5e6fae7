import { ViewColumn, ViewEntity } from "typeorm";

/** An order line, daily log or share of a return, as the copies that it adds to each stock figure. */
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
}
