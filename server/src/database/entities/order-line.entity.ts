import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from "typeorm";
import { OrderEntity } from "./order.entity.ts";
import { ProductEntity } from "./product.entity.ts";

@Entity("order_lines")
@Index("order_lines_by_order", ["order_id", "product_id"])
@Index("order_lines_by_seq", ["order_id", "seq"])
@Index("order_lines_by_product", ["product_id", "order_vendor_id"])
@Index("order_lines_by_edition_date", ["order_pos_id", "product_edition_date"], {
  where: "product_edition_date IS NOT NULL",
})
@Check("qty_is_positive", "qty > 0")
@Check("delivered_qty_is_not_negative", "delivered_qty >= 0")
@Check("unit_cost_is_not_negative", "unit_cost >= 0 AND unit_cost <> 'NaN'")
export class OrderLineEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  order_id!: string;

  @Column("uuid")
  product_id!: string;

  @Column("integer")
  qty!: number;

  @Column({ type: "integer", nullable: true })
  delivered_qty!: number | null;

  @Column({ type: "text", nullable: true })
  note!: string | null;

  /** Insertion order. */
  @Column({ type: "bigint", generated: "identity", insert: false, update: false })
  seq!: string;

  // `stamp_order_line` fills the next four columns, which are null only during an insert.
  @Column({ type: "uuid", nullable: true })
  order_vendor_id!: string;

  @Column({ type: "uuid", nullable: true })
  order_pos_id!: string;

  @Column({ type: "date", nullable: true })
  product_edition_date!: string;

  @Column({ type: "numeric", precision: 10, scale: 2, nullable: true })
  unit_price!: string;

  @Column({ type: "numeric", precision: 10, scale: 2, nullable: true })
  unit_cost!: string | null;

  /** True if the back office wrote `unit_cost`, false if it comes from the vendor's discount. */
  @Column({ type: "boolean", default: false })
  has_explicit_cost!: boolean;

  /** Set by the back office's recipe, which corrects only its own lines. */
  @Column({ type: "boolean", default: false })
  from_standing_order!: boolean;

  @ManyToOne(() => OrderEntity, (order) => order.lines, { onDelete: "CASCADE" })
  @JoinColumn({ name: "order_id" })
  order!: OrderEntity;

  /** `order` again. This key carries a change of its point of sale into the line. */
  @ManyToOne(() => OrderEntity, { onUpdate: "CASCADE", onDelete: "CASCADE" })
  @JoinColumn([
    {
      name: "order_id",
      referencedColumnName: "id",
      foreignKeyConstraintName: "pos_matches_order",
    },
    { name: "order_pos_id", referencedColumnName: "pos_id" },
  ])
  order_with_pos!: OrderEntity;

  @ManyToOne(() => ProductEntity)
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
