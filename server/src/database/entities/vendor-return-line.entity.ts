import { Index, ViewColumn, ViewEntity } from "typeorm";

/**
 * The lines of the returns that are past draft, as rows. Written by `index_return_lines`.
 * The table has no primary key, so TypeORM can map it only as a view.
 */
@ViewEntity("vendor_return_lines", { synchronize: false })
@Index("vendor_return_lines_by_return", ["return_id"])
@Index("vendor_return_lines_by_product", ["vendor_id", "product_id"])
export class VendorReturnLineEntity {
  @ViewColumn()
  return_id!: string;

  @ViewColumn()
  vendor_id!: string;

  @ViewColumn()
  product_id!: string;

  @ViewColumn()
  qty!: number;
}
