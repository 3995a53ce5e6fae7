import type { MissReason } from "@dawnstand/contract";
import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from "typeorm";
import { PointOfSaleEntity } from "./point-of-sale.entity.ts";
import { SubscriberEntity } from "./subscriber.entity.ts";

/** What the vendor recorded at a stop. The contract's `deliveryMarkSchema` describes the columns. */
@Entity("delivery_marks")
@Index("delivery_marks_by_date", ["vendor_id", "date", "subscriber_id"])
@Check("reason_is_known", "reason IN ('no_access', 'no_copy', 'away', 'other')")
export class DeliveryMarkEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("date")
  date!: string;

  @Column("uuid")
  subscriber_id!: string;

  @Column({ type: "uuid", nullable: true })
  stop_id!: string | null;

  @Column({ type: "uuid", array: true })
  tapped_stop_ids!: string[];

  @Column("integer")
  seq!: number;

  @Column({ type: "uuid", array: true })
  listed_product_ids!: string[];

  @Column({ type: "uuid", nullable: true })
  counted_pos_id!: string | null;

  @Column({ type: "uuid", array: true, default: [] })
  counted_product_ids!: string[];

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  counted_at!: Date | null;

  @Column({ type: "jsonb", default: {} })
  earlier_times!: Record<string, string>;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  marked_at!: Date | null;

  @Column({ type: "text", nullable: true })
  reason!: MissReason | null;

  @Column({ type: "text", nullable: true })
  note!: string | null;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  reason_at!: Date | null;

  @Column({ type: "uuid", array: true, default: [] })
  reason_product_ids!: string[];

  /** From `claim_figure_version`. Null unless a phone has written the row. */
  @Column({ type: "integer", nullable: true })
  figure_version!: number | null;

  @ManyToOne(() => SubscriberEntity, { onDelete: "CASCADE" })
  @JoinColumn([
    {
      name: "vendor_id",
      referencedColumnName: "vendor_id",
      foreignKeyConstraintName: "subscriber_belongs_to_vendor",
    },
    { name: "subscriber_id", referencedColumnName: "id" },
  ])
  subscriber!: SubscriberEntity;

  @ManyToOne(() => PointOfSaleEntity)
  @JoinColumn({ name: "counted_pos_id" })
  counted_point_of_sale!: PointOfSaleEntity | null;
}
