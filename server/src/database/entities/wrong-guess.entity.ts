import { Column, Entity, Index, PrimaryGeneratedColumn } from "typeorm";

/** A wrong sign-in code. It counts against the network that sent it, whoever asked for the code. */
@Entity("wrong_guesses")
@Index("wrong_guesses_by_email", ["email"])
export class WrongGuessEntity {
  @PrimaryGeneratedColumn("identity", { type: "bigint", generatedIdentity: "ALWAYS" })
  id!: string;

  @Column("text")
  email!: string;

  @Column("cidr")
  client_network!: string;

  @Column("bigint")
  code_id!: string;

  @Column({ type: "timestamptz", default: () => "now()" })
  created_at!: Date;
}
