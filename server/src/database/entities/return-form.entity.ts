import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("return_forms")
export class ReturnFormEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column("date")
  period_start!: string;

  @Column("date")
  period_end!: string;

  @Column("uuid", { array: true })
  product_ids!: string[];

  @Column("timestamptz")
  deadline!: Date;
}
