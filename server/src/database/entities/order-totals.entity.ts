import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from "typeorm";
import { OrderEntity } from "./order.entity.ts";

/** The sums of an order's lines. Written by `update_order_totals`. */
@Entity("order_totals")
export class OrderTotalsEntity {
  @PrimaryColumn("uuid")
  order_id!: string;

  @Column("integer")
  line_count!: number;

  @Column("integer")
  item_count!: number;

  @Column("integer")
  short_count!: number;

  @Column("integer")
  note_count!: number;

  @OneToOne(() => OrderEntity, (order) => order.totals, { onDelete: "CASCADE" })
  @JoinColumn({ name: "order_id" })
  order!: OrderEntity;
}
