import type { Message } from "@dawnstand/contract";
import { Check, Column, Entity, Index, PrimaryGeneratedColumn, Unique } from "typeorm";

@Entity("messages")
@Unique(["thread_id", "external_id"])
@Index("messages_by_thread", ["thread_id", "sent_at", "seq"])
@Check(
  "thread_type_is_known",
  "thread_type IN ('order_complaint', 'subscriber_complaint', 'return')",
)
@Check("author_is_known", "author IN ('vendor', 'distributor', 'subscriber')")
export class MessageEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("text")
  thread_type!: Message["thread_type"];

  /** A row of the table that `thread_type` names. Checked by `check_message_thread`. */
  @Column("uuid")
  thread_id!: string;

  @Column("text")
  author!: Message["author"];

  @Column("text")
  body!: string;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  sent_at!: Date;

  /** The back office's own key. */
  @Column({ type: "text", nullable: true })
  external_id!: string | null;

  /** Insertion order. */
  @Column({ type: "bigint", generated: "identity", insert: false, update: false })
  seq!: string;
}
