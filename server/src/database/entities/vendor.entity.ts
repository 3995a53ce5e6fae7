import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("vendors")
export class VendorEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("text")
  auth_subject!: string;

  @Column("text")
  name!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column("text")
  phone!: string;

  @Column("boolean")
  active!: boolean;
}
