import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from "typeorm";
import { VendorEntity } from "./vendor.entity.ts";

/** A vendor's poll marker. Written by `stamp_complaint_version` and `stamp_complaint_removal`. */
@Entity("complaint_counters")
export class ComplaintCounterEntity {
  @PrimaryColumn("uuid")
  vendor_id!: string;

  @Column("bigint")
  version!: string;

  /** The transaction that last advanced `version`. */
  @Column({ type: "text", default: () => "concat_ws(' ', pg_current_xact_id(), now())" })
  transaction_key!: string;

  @OneToOne(() => VendorEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity;
}
