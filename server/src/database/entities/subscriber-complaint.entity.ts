import type { SubscriberComplaintState } from "@dawnstand/contract";
import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from "typeorm";
import { ProductEntity } from "./product.entity.ts";
import { SubscriberEntity } from "./subscriber.entity.ts";

@Entity("subscriber_complaints")
@Index("subscriber_complaints_by_creation", ["vendor_id", "created_at", "id"])
@Index("subscriber_complaints_by_product", ["product_id"])
// On (vendor_id, get_complaint_priority(state), created_at, id).
@Index("subscriber_complaints_by_priority", { synchronize: false })
@Check("issue_date_is_in_range", "issue_date BETWEEN '1900-01-01' AND '2999-12-31'")
@Check("state_is_known", "state IN ('new', 'answered', 'resolved')")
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

  @Column({ type: "text", default: "new" })
  state!: SubscriberComplaintState;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  created_at!: Date;

  @ManyToOne(() => SubscriberEntity)
  @JoinColumn([
    {
      name: "vendor_id",
      referencedColumnName: "vendor_id",
      foreignKeyConstraintName: "subscriber_belongs_to_vendor",
    },
    { name: "subscriber_id", referencedColumnName: "id" },
  ])
  subscriber!: SubscriberEntity;

  @ManyToOne(() => ProductEntity)
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
