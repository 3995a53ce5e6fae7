import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("distributors")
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
