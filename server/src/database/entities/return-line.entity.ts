import type { Money } from "@dawnstand/contract";
import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { ReturnEntity } from "./return.entity.ts";

/** Both parties' counts of one product on a submitted return. Written by `record_return_lines`. */
@Entity("return_lines")
@Index("return_lines_by_product", ["product_id", "vendor_id"])
export class ReturnLineEntity {
  @PrimaryColumn("uuid")
  return_id!: string;

  @PrimaryColumn("uuid")
  product_id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("integer")
  submitted_qty!: number;

  /** Follows `returns.lines`. */
  @Column("integer")
  counted_qty!: number;

  /** The mean over the copies that had been delivered to the vendor at submission. */
  @Column({ type: "numeric", precision: 10, scale: 2 })
  unit_price!: Money;

  /** Null unless each of those copies has a cost. */
  @Column({ type: "numeric", precision: 10, scale: 2, nullable: true })
  unit_cost!: Money | null;

  @ManyToOne(() => ReturnEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "return_id" })
  return!: ReturnEntity;
}
