import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("daily_logs")
export class DailyLogEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  @Column("date")
  date!: string;

  @Column("uuid")
  product_id!: string;

  @Column("integer")
  counter_sold!: number;

  @Column("integer")
  subscription_delivered!: number;

  @Column("timestamptz")
  updated_at!: Date;
}
