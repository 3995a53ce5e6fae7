import type { AdjustmentReason } from "@dawnstand/contract";
import { Check, Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { PointOfSaleEntity } from "./point-of-sale.entity.ts";
import { ProductEntity } from "./product.entity.ts";

/** Copies that the vendor moved to another point of sale, or reported damaged or lost. */
@Entity("stock_adjustments")
@Index("stock_adjustments_by_product", ["product_id", "vendor_id"])
@Index("stock_adjustments_by_edition_date", ["pos_id", "product_edition_date"], {
  where: "product_edition_date IS NOT NULL",
})
@Index("incoming_moves_by_edition_date", { synchronize: false })
@Index("stock_adjustments_by_date", ["pos_id", "date"])
@Index("incoming_moves_by_time", ["to_pos_id", "created_at"])
@Check("qty_is_positive", "qty > 0")
@Check("reason_is_known", "reason IN ('moved', 'damaged', 'lost')")
@Check("only_move_has_destination", "(reason = 'moved') = (to_pos_id IS NOT NULL)")
export class StockAdjustmentEntity {
  @PrimaryColumn("uuid")
  id!: string;

  @PrimaryColumn("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  @Column({ type: "uuid", nullable: true })
  to_pos_id!: string | null;

  @Column("uuid")
  product_id!: string;

  @Column("integer")
  qty!: number;

  @Column("text")
  reason!: AdjustmentReason;

  /** The date of `created_at` in the distributor's time zone. */
  @Column("date")
  date!: string;

  /** When the vendor entered it, which for an offline phone is before it arrived. */
  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  created_at!: Date;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  undone_at!: Date | null;

  /** Written by `stamp_edition_date`. */
  @Column({ type: "date", nullable: true })
  product_edition_date!: string | null;

  @ManyToOne(() => PointOfSaleEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "pos_id" })
  point_of_sale!: PointOfSaleEntity;

  @ManyToOne(() => PointOfSaleEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "to_pos_id" })
  destination!: PointOfSaleEntity | null;

  @ManyToOne(() => ProductEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
