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
@Check("qty_is_positive", "qty > 0")
@Check("delivered_qty_is_not_negative", "delivered_qty >= 0")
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

  @ManyToOne(() => OrderEntity, (order) => order.lines, { onDelete: "CASCADE" })
  @JoinColumn({ name: "order_id" })
  order!: OrderEntity;

  @ManyToOne(() => ProductEntity)
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
