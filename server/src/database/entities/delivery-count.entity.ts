import { Check, Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { OrderEntity } from "./order.entity.ts";
import { ProductEntity } from "./product.entity.ts";

/** The vendor's count of an order line. `list_counted_lines` matches it to its line. */
@Entity("delivery_counts")
@Index("delivery_counts_by_product", ["product_id", "vendor_id"])
@Index("delivery_counts_by_edition_date", ["pos_id", "product_edition_date"], {
  where: "product_edition_date IS NOT NULL",
})
@Index("delivery_counts_by_time", ["pos_id", "counted_at"], { where: "counted_qty > 0" })
@Check("counted_qty_is_not_negative", "counted_qty >= 0")
export class DeliveryCountEntity {
  @PrimaryColumn("uuid")
  order_id!: string;

  @PrimaryColumn("uuid")
  product_id!: string;

  /** The line's index among the order's lines of this product. */
  @PrimaryColumn("integer")
  line_index!: number;

  /** Serves as the line's id while the order has no line that matches. */
  @Column({ type: "uuid", generated: "uuid" })
  removed_line_id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  @Column("integer")
  counted_qty!: number;

  @Column({ type: "timestamptz", precision: 3, default: () => "statement_timestamp()" })
  counted_at!: Date;

  /** Written by `stamp_edition_date`. */
  @Column({ type: "date", nullable: true })
  product_edition_date!: string | null;

  @ManyToOne(() => OrderEntity, { onUpdate: "CASCADE", onDelete: "CASCADE" })
  @JoinColumn([
    {
      name: "order_id",
      referencedColumnName: "id",
      foreignKeyConstraintName: "count_follows_order",
    },
    { name: "pos_id", referencedColumnName: "pos_id" },
  ])
  order!: OrderEntity;

  @ManyToOne(() => ProductEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
