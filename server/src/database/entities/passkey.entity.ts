import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("passkeys")
export class PasskeyEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  /** The vendor's address at enrolment. The passkey works only while the vendor has it. */
  @Column("text")
  email!: string;

  @Column("text")
  credential_id!: string;

  @Column("bytea")
  public_key!: Buffer;

  @Column("bigint")
  signature_count!: string;

  @Column("text", { nullable: true })
  device_name!: string | null;

  @Column("timestamptz", { default: () => "now()" })
  created_at!: Date;

  @Column("timestamptz", { nullable: true })
  last_used_at!: Date | null;
}
