import type { OrderComplaintReason, OrderComplaintState } from "@dawnstand/contract";
import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("order_complaints")
export class OrderComplaintEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  order_id!: string;

  @Column("text")
  reason!: OrderComplaintReason;

  @Column("uuid", { array: true })
  line_ids!: string[];

  @Column("text")
  text!: string;

  @Column("text")
  state!: OrderComplaintState;

  @Column("timestamptz")
  created_at!: Date;
}
