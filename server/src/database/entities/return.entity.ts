import type { ReturnLine, ReturnState } from "@dawnstand/contract";
import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("returns")
export class ReturnEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  form_id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("jsonb")
  lines!: ReturnLine[];

  @Column({ type: "integer", insert: false, update: false })
  copy_count!: number;

  @Column("text")
  state!: ReturnState;

  @Column("timestamptz", { nullable: true })
  submitted_at!: Date | null;

  @Column("timestamptz")
  created_at!: Date;
}
