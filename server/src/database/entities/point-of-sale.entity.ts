import type { WeeklyHours } from "@dawnstand/contract";
import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("points_of_sale")
export class PointOfSaleEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("text")
  name!: string;

  @Column("text")
  phone!: string;

  @Column("text", { nullable: true })
  email!: string | null;

  @Column("text")
  address!: string;

  @Column("double precision")
  lat!: number;

  @Column("double precision")
  lng!: number;

  @Column("jsonb")
  hours!: Partial<WeeklyHours>;

  @Column("timestamptz")
  updated_at!: Date;
}
