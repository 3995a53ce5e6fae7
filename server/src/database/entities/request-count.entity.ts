import { Column, Entity, PrimaryColumn } from "typeorm";

/** A session's requests in the current rate-limit window. The table is unlogged. */
@Entity("request_counts")
export class RequestCountEntity {
  @PrimaryColumn("uuid")
  session_id!: string;

  @Column("integer")
  request_count!: number;

  @Column("timestamptz")
  window_ends_at!: Date;
}
