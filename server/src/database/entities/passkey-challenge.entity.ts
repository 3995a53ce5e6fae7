import { Column, Entity, Index, PrimaryColumn } from "typeorm";

@Entity("passkey_challenges")
@Index("passkey_challenges_by_client", ["client_network"])
export class PasskeyChallengeEntity {
  @PrimaryColumn("text", { collation: "C" })
  challenge!: string;

  /** The session that is enrolling a passkey, or null for a sign-in. */
  @Column({ type: "uuid", nullable: true })
  session_id!: string | null;

  /** The network that asked for a sign-in, or null for an enrolment. */
  @Column({ type: "cidr", nullable: true })
  client_network!: string | null;

  @Column({ type: "timestamptz", default: () => "now()" })
  created_at!: Date;
}
