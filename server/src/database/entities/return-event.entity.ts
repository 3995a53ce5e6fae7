import type { ReturnState } from "@dawnstand/contract";
import { Column, Entity, PrimaryColumn } from "typeorm";

@Entity("return_events")
export class ReturnEventEntity {
  @PrimaryColumn("uuid")
  return_id!: string;

  @PrimaryColumn("text")
  state!: ReturnState;

  @Column("timestamptz")
  at!: Date;

  /** Insertion order. */
  @Column({ type: "bigint", insert: false, update: false })
  seq!: string;
}
