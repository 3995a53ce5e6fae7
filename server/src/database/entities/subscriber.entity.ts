import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("subscribers")
export class SubscriberEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("text")
  name!: string;

  @Column("text", { nullable: true })
  phone!: string | null;

  @Column("text")
  address!: string;

  @Column("double precision", { nullable: true })
  lat!: number | null;

  @Column("double precision", { nullable: true })
  lng!: number | null;

  @Column("text", { nullable: true })
  note!: string | null;
}
