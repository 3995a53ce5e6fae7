import { Column, Entity, Index, JoinColumn, OneToOne, PrimaryColumn } from "typeorm";
import { SubscriberComplaintEntity } from "./subscriber-complaint.entity.ts";

/** The poll marker at a complaint's last change. Written by `stamp_complaint_version`. */
@Entity("complaint_versions")
@Index("complaint_versions_by_vendor", ["vendor_id", "version"])
export class ComplaintVersionEntity {
  @PrimaryColumn("uuid")
  complaint_id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("bigint")
  version!: string;

  @Column({ type: "timestamptz", default: () => "now()" })
  changed_at!: Date;

  @OneToOne(() => SubscriberComplaintEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "complaint_id" })
  complaint!: SubscriberComplaintEntity;
}
