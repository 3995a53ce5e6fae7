import {
  Check,
  Column,
  Entity,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  Unique,
} from "typeorm";
import { VendorEntity } from "./vendor.entity.ts";

@Entity("subscribers")
@Unique(["vendor_id", "id"])
@Unique(["vendor_id", "external_id"])
@Check("lat_is_in_range", "lat BETWEEN -90 AND 90")
@Check("lng_is_in_range", "lng BETWEEN -180 AND 180")
export class SubscriberEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("text")
  name!: string;

  @Column({ type: "text", nullable: true })
  phone!: string | null;

  @Column("text")
  address!: string;

  @Column({ type: "double precision", nullable: true })
  lat!: number | null;

  @Column({ type: "double precision", nullable: true })
  lng!: number | null;

  @Column({ type: "text", nullable: true })
  note!: string | null;

  /** The back office's own key. */
  @Column({ type: "text", nullable: true })
  external_id!: string | null;

  @ManyToOne(() => VendorEntity)
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity;
}
