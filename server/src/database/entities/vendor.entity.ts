import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  OneToMany,
  OneToOne,
  PrimaryGeneratedColumn,
} from "typeorm";
import { DistributorEntity } from "./distributor.entity.ts";
import type { PointOfSaleEntity } from "./point-of-sale.entity.ts";
import type { VendorPreferencesEntity } from "./vendor-preferences.entity.ts";

@Entity("vendors")
@Check("auth_subject_is_email_address", "auth_subject LIKE '%_@_%'")
@Check("discount_percent_is_in_range", "discount_percent BETWEEN 0 AND 100")
// Unique on (normalize_email(auth_subject)).
@Index("auth_subject_is_unique", { synchronize: false })
export class VendorEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("text")
  auth_subject!: string;

  @Column("text")
  name!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column({ type: "text", default: "" })
  phone!: string;

  @Column({ type: "boolean", default: true })
  active!: boolean;

  @Column({ type: "numeric", nullable: true })
  discount_percent!: string | null;

  @ManyToOne(() => DistributorEntity)
  @JoinColumn({ name: "distributor_id" })
  distributor!: DistributorEntity;

  @OneToMany<PointOfSaleEntity>("PointOfSaleEntity", (pointOfSale) => pointOfSale.vendor)
  points_of_sale!: PointOfSaleEntity[];

  @OneToOne<VendorPreferencesEntity>("VendorPreferencesEntity", (preferences) => preferences.vendor)
  preferences!: VendorPreferencesEntity | null;
}
