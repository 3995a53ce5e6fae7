import type { Language } from "@dawnstand/contract";
import { Column, Entity, PrimaryColumn } from "typeorm";

@Entity("vendor_preferences")
export class VendorPreferencesEntity {
  @PrimaryColumn("uuid")
  vendor_id!: string;

  @Column("text")
  language!: Language;

  @Column("boolean")
  complaint_emails!: boolean;
}
