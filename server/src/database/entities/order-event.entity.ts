import type { OrderState } from "@dawnstand/contract";
import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { OrderEntity } from "./order.entity.ts";

/** When an order reached a state. Written by `record_order_event`. */
@Entity("order_events")
export class OrderEventEntity {
  @PrimaryColumn("uuid")
  order_id!: string;

  @PrimaryColumn("text")
  state!: OrderState;

  @Column({ type: "timestamptz", precision: 3 })
  at!: Date;

  /** Insertion order. */
  @Column({ type: "bigint", generated: "identity", insert: false, update: false })
  seq!: string;

  @ManyToOne(() => OrderEntity, (order) => order.events, { onDelete: "CASCADE" })
  @JoinColumn({ name: "order_id" })
  order!: OrderEntity;
}
