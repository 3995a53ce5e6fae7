import type { Message } from "@dawnstand/contract";
import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("messages")
export class MessageEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("text")
  thread_type!: Message["thread_type"];

  @Column("uuid")
  thread_id!: string;

  @Column("text")
  author!: Message["author"];

  @Column("text")
  body!: string;

  @Column("timestamptz")
  sent_at!: Date;

  /** Insertion order. */
  @Column({ type: "bigint", insert: false, update: false })
  seq!: string;
}
