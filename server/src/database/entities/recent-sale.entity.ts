import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from "typeorm";
import { DailyLogEntity } from "./daily-log.entity.ts";

/** When a sale was tapped. A shelf count that arrives late keeps the sales made after it. */
@Entity("recent_sales")
@Index("recent_sales_by_log", ["log_id"])
@Index("recent_sales_by_age", ["tapped_at"])
export class RecentSaleEntity {
  @PrimaryGeneratedColumn("identity", { type: "bigint" })
  id!: string;

  @Column("uuid")
  log_id!: string;

  /** Negative for an undone sale. */
  @Column("integer")
  qty!: number;

  @Column({ type: "timestamptz", precision: 3 })
  tapped_at!: Date;

  @ManyToOne(() => DailyLogEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "log_id" })
  log!: DailyLogEntity;
}
