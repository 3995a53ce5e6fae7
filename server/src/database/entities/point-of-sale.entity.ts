import type { WeeklyHours } from "@dawnstand/contract";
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

@Entity("points_of_sale")
@Unique(["vendor_id", "id"])
@Unique("stand_code_is_unique", ["vendor_id", "code"])
@Check("lat_is_in_range", "lat BETWEEN -90 AND 90")
@Check("lng_is_in_range", "lng BETWEEN -180 AND 180")
@Check("hours_is_json_object", "jsonb_typeof(hours) = 'object'")
export class PointOfSaleEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  /** The back office's name for the stand, which the vendor cannot edit. */
  @Column({ type: "text", default: () => "generate_stand_code()" })
  code!: string;

  @Column("text")
  name!: string;

  @Column("text")
  phone!: string;

  @Column({ type: "text", nullable: true })
  email!: string | null;

  @Column("text")
  address!: string;

  @Column("double precision")
  lat!: number;

  @Column("double precision")
  lng!: number;

  @Column({ type: "jsonb", default: {} })
  hours!: Partial<WeeklyHours>;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  updated_at!: Date;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  closed_at!: Date | null;

  /** Raised by triggers. */
  @Column({ type: "integer", default: 1, insert: false, update: false })
  version!: number;

  @ManyToOne(() => VendorEntity, (vendor) => vendor.points_of_sale)
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity;
}
