import type { Language } from "@dawnstand/contract";
import {
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  Unique,
} from "typeorm";
import { VendorEntity } from "./vendor.entity.ts";

@Entity("sessions")
@Unique(["token_hash"])
@Index("sessions_by_email", ["email", "created_at", "id"])
export class SessionEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column({ type: "text", collation: "C" })
  token_hash!: string;

  @Column("text")
  email!: string;

  /** The vendor that had `email` at sign-in. The token never opens a different one. */
  @Column({ type: "uuid", nullable: true })
  vendor_id!: string | null;

  @Column({ type: "text", nullable: true })
  device_name!: string | null;

  /** The phone's language, for mail to a vendor who has saved none. */
  @Column({ type: "text", nullable: true })
  language!: Language | null;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  created_at!: Date;

  @Column({ type: "timestamptz", default: () => "now()" })
  last_used_at!: Date;

  @ManyToOne(() => VendorEntity, { createForeignKeyConstraints: false })
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity | null;
}
