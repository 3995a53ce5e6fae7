import { Column, Entity, Index, PrimaryGeneratedColumn } from "typeorm";

@Entity("sign_in_codes")
@Index("sign_in_codes_by_email", ["email", "id"])
@Index("sign_in_codes_by_client", ["client_network", "created_at"])
export class SignInCodeEntity {
  @PrimaryGeneratedColumn("identity", { type: "bigint", generatedIdentity: "ALWAYS" })
  id!: string;

  @Column("text")
  email!: string;

  @Column("cidr")
  client_network!: string;

  @Column("bytea")
  salt!: Buffer;

  @Column("bytea")
  code_hash!: Buffer;

  @Column({ type: "timestamptz", default: () => "now()" })
  created_at!: Date;

  @Column({ type: "timestamptz", nullable: true })
  used_at!: Date | null;

  /** The `request_id` of the verification that used the code. */
  @Column({ type: "uuid", nullable: true })
  request_id!: string | null;

  /** The session that the code opened. */
  @Column({ type: "uuid", nullable: true })
  session_id!: string | null;
}
