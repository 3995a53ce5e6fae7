import { Check, Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("distributors")
@Check("currency_is_iso_4217_code", "currency ~ '^[A-Z]{3}$'")
export class DistributorEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("text")
  name!: string;

  @Column("text")
  time_zone!: string;

  @Column("text")
  currency!: string;
}
