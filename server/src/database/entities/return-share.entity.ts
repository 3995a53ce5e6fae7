import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { ReturnEntity } from "./return.entity.ts";

/** The copies that a submitted return takes from one stand. Written by `record_return_lines`. */
@Entity("return_shares")
@Index("return_shares_by_product", ["product_id", "vendor_id"])
@Index("return_shares_by_edition_date", ["pos_id", "product_edition_date"], {
  where: "product_edition_date IS NOT NULL",
})
export class ReturnShareEntity {
  @PrimaryColumn("uuid")
  return_id!: string;

  @PrimaryColumn("uuid")
  product_id!: string;

  @PrimaryColumn("uuid")
  pos_id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("integer")
  submitted_qty!: number;

  /** Copies that the back office did not count and that the vendor says are still on the stand. */
  @Column({ type: "integer", default: 0 })
  kept_qty!: number;

  /** What stock subtracts. PostgreSQL derives it: `submitted_qty - kept_qty`. */
  @Column({ type: "integer", insert: false, update: false })
  qty!: number;

  /** Written by `stamp_edition_date`. */
  @Column({ type: "date", nullable: true })
  product_edition_date!: string | null;

  @ManyToOne(() => ReturnEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "return_id" })
  return!: ReturnEntity;
}
