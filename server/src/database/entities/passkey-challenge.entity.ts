import { Column, Entity, PrimaryColumn } from "typeorm";

@Entity("passkey_challenges")
export class PasskeyChallengeEntity {
  @PrimaryColumn("text", { collation: "C" })
  challenge!: string;

  /** The session that is enrolling a passkey, or null for a sign-in. */
  @Column({ type: "uuid", nullable: true })
  session_id!: string | null;

  @Column({ type: "timestamptz", default: () => "now()" })
  created_at!: Date;
}
