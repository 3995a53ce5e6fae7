import type { Language } from "@dawnstand/contract";
import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from "typeorm";
import { VendorEntity } from "./vendor.entity.ts";

@Entity("vendor_preferences")
export class VendorPreferencesEntity {
  @PrimaryColumn("uuid")
  vendor_id!: string;

  @Column("text")
  language!: Language;

  @Column({ type: "boolean", default: true })
  complaint_emails!: boolean;

  @OneToOne(() => VendorEntity, (vendor) => vendor.preferences, {
    createForeignKeyConstraints: false,
  })
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity | null;
}
