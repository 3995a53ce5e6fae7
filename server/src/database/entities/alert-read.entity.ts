import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { VendorEntity } from "./vendor.entity.ts";

/** An alert that the vendor has opened. Alerts themselves are derived, and have no table. */
@Entity("alert_reads")
@Index("alert_reads_by_age", ["read_at"])
export class AlertReadEntity {
  @PrimaryColumn("uuid")
  vendor_id!: string;

  @PrimaryColumn("uuid")
  alert_id!: string;

  @Column({ type: "timestamptz", default: () => "now()" })
  read_at!: Date;

  @ManyToOne(() => VendorEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity;
}
