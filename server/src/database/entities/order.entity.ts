import type { Order, OrderState, OrderType } from "@dawnstand/contract";
import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("orders")
export class OrderEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("integer")
  number!: number;

  @Column("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  @Column("text")
  type!: OrderType;

  @Column("text")
  state!: OrderState;

  @Column("text")
  origin!: Order["origin"];

  @Column("timestamptz")
  created_at!: Date;

  @Column("timestamptz", { nullable: true })
  submitted_at!: Date | null;

  @Column("timestamptz", { nullable: true })
  delivered_at!: Date | null;
}
