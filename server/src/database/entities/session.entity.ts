import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("sessions")
export class SessionEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("text")
  token_hash!: string;

  @Column("text")
  email!: string;

  /** The vendor that had `email` at sign-in. The token never opens a different one. */
  @Column("uuid", { nullable: true })
  vendor_id!: string | null;

  @Column("text", { nullable: true })
  device_name!: string | null;

  @Column("timestamptz", { default: () => "now()" })
  created_at!: Date;

  @Column("timestamptz", { default: () => "now()" })
  last_used_at!: Date;
}
