import type { OrderComplaintReason, OrderComplaintState } from "@dawnstand/contract";
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from "typeorm";
import { OrderEntity } from "./order.entity.ts";

@Entity("order_complaints")
@Index("order_complaints_by_order", ["order_id"])
@Index("order_complaints_by_creation", ["vendor_id", "created_at", "id"])
@Index("one_open_complaint_per_order", ["order_id"], {
  unique: true,
  where: "state IN ('open', 'in_review')",
})
@ForeignKey(() => OrderEntity, ["order_id", "vendor_id"], ["id", "vendor_id"], {
  onUpdate: "CASCADE",
})
@Check("reason_is_known", "reason IN ('missing', 'damaged', 'wrong', 'other')")
@Check("state_is_known", "state IN ('open', 'in_review', 'resolved', 'rejected')")
export class OrderComplaintEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  order_id!: string;

  @Column("text")
  reason!: OrderComplaintReason;

  @Column({ type: "uuid", array: true, default: [] })
  line_ids!: string[];

  @Column("text")
  text!: string;

  @Column({ type: "text", default: "open" })
  state!: OrderComplaintState;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  created_at!: Date;

  /** Set by `stamp_complaint_closure`. */
  @Column({ type: "timestamptz", precision: 3, nullable: true })
  closed_at!: Date | null;

  /** Copied from the order by `stamp_order_complaint_vendor`. */
  @Column({ type: "uuid", insert: false, update: false, nullable: true })
  vendor_id!: string | null;

  @ManyToOne(() => OrderEntity, (order) => order.complaints)
  @JoinColumn({ name: "order_id" })
  order!: OrderEntity;
}
