import type { OrderState } from "@dawnstand/contract";
import { Column, Entity, PrimaryColumn } from "typeorm";

@Entity("order_events")
export class OrderEventEntity {
  @PrimaryColumn("uuid")
  order_id!: string;

  @PrimaryColumn("text")
  state!: OrderState;

  @Column("timestamptz")
  at!: Date;

  /** Insertion order. */
  @Column({ type: "bigint", insert: false, update: false })
  seq!: string;
}
