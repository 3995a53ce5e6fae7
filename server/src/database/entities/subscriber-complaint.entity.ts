import type { SubscriberComplaintState } from "@dawnstand/contract";
import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("subscriber_complaints")
export class SubscriberComplaintEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  subscriber_id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("uuid")
  product_id!: string;

  @Column("date")
  issue_date!: string;

  @Column("text")
  state!: SubscriberComplaintState;

  @Column("timestamptz")
  created_at!: Date;
}
