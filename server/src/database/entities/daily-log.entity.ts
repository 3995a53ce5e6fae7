import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  Unique,
} from "typeorm";
import { PointOfSaleEntity } from "./point-of-sale.entity.ts";
import { ProductEntity } from "./product.entity.ts";

@Entity("daily_logs")
@Unique("one_log_per_pos_date_and_product", ["pos_id", "date", "product_id"])
@Index("daily_logs_by_date", ["vendor_id", "date"], { where: "date IS NOT NULL" })
@Index("daily_logs_by_product", ["product_id", "vendor_id"])
@Index("daily_logs_by_edition_date", ["pos_id", "product_edition_date"], {
  where: "product_edition_date IS NOT NULL",
})
@Check("counter_sold_is_not_negative", "counter_sold >= 0")
@Check("subscription_delivered_is_not_negative", "subscription_delivered >= 0")
export class DailyLogEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  @Column("date")
  date!: string;

  @Column("uuid")
  product_id!: string;

  @Column({ type: "integer", default: 0 })
  counter_sold!: number;

  @Column({ type: "integer", default: 0 })
  subscription_delivered!: number;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  updated_at!: Date;

  /** The latest shelf count. It includes every sale that was tapped before it. */
  @Column({ type: "timestamptz", precision: 3, nullable: true })
  counted_at!: Date | null;

  /**
   * The share of `counter_sold` that shelf counts added and no tap explains. Negative when the taps
   * exceed the count. Null before a count, and once a typed total has replaced the count.
   */
  @Column({ type: "integer", nullable: true })
  inferred_sold!: number | null;

  /** The sales that late adjustments would have removed from the latest count, but that were tapped. */
  @Column({ type: "integer", nullable: true })
  uncorrected_sold!: number | null;

  /** Written by `stamp_edition_date`. */
  @Column({ type: "date", nullable: true })
  product_edition_date!: string | null;

  /** From `claim_figure_version`. Null unless a phone has written the row. */
  @Column({ type: "integer", nullable: true })
  figure_version!: number | null;

  @ManyToOne(() => PointOfSaleEntity)
  @JoinColumn([
    {
      name: "vendor_id",
      referencedColumnName: "vendor_id",
      foreignKeyConstraintName: "point_of_sale_belongs_to_vendor",
    },
    { name: "pos_id", referencedColumnName: "id" },
  ])
  point_of_sale!: PointOfSaleEntity;

  @ManyToOne(() => ProductEntity)
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
