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

@Entity("passkeys")
@Unique("passkeys_unique_credential", ["credential_id"])
@Index("passkeys_by_vendor", ["vendor_id", "created_at", "id"])
export class PasskeyEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  /** The vendor's address at enrolment. The passkey works only while the vendor has it. */
  @Column("text")
  email!: string;

  @Column({ type: "text", collation: "C" })
  credential_id!: string;

  @Column("bytea")
  public_key!: Buffer;

  @Column("bigint")
  signature_count!: string;

  @Column({ type: "text", nullable: true })
  device_name!: string | null;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  created_at!: Date;

  @Column({ type: "timestamptz", nullable: true })
  last_used_at!: Date | null;

  @ManyToOne(() => VendorEntity, { createForeignKeyConstraints: false })
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity | null;
}
