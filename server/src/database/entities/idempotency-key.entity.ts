import { Column, Entity, Index, PrimaryColumn } from "typeorm";

@Entity("idempotency_keys")
@Index("idempotency_keys_by_age", ["created_at"])
export class IdempotencyKeyEntity {
  @PrimaryColumn("uuid")
  vendor_id!: string;

  @PrimaryColumn("uuid")
  key!: string;

  @Column("text")
  request_hash!: string;

  @Column({ type: "json", nullable: true })
  response!: unknown;

  @Column({ type: "timestamptz", default: () => "now()" })
  created_at!: Date;
}
