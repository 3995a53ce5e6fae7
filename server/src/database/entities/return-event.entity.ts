import type { ReturnState } from "@dawnstand/contract";
import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { ReturnEntity } from "./return.entity.ts";

/** When a return reached a state. Written by `record_return_event`. */
@Entity("return_events")
export class ReturnEventEntity {
  @PrimaryColumn("uuid")
  return_id!: string;

  @PrimaryColumn("text")
  state!: ReturnState;

  @Column({ type: "timestamptz", precision: 3 })
  at!: Date;

  /** Insertion order. */
  @Column({ type: "bigint", generated: "identity", insert: false, update: false })
  seq!: string;

  @ManyToOne(() => ReturnEntity, (vendorReturn) => vendorReturn.events, { onDelete: "CASCADE" })
  @JoinColumn({ name: "return_id" })
  return!: ReturnEntity;
}
