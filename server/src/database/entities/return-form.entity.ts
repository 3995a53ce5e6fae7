import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  OneToMany,
  PrimaryGeneratedColumn,
} from "typeorm";
import { DistributorEntity } from "./distributor.entity.ts";
import type { ReturnEntity } from "./return.entity.ts";

@Entity("return_forms")
@Index("return_forms_by_deadline", ["distributor_id", "deadline", "id"])
@Check("deadline_is_finite", "isfinite(deadline)")
@Check("period_is_in_range", "period_start >= '1900-01-01' AND period_end <= '2999-12-31'")
@Check("period_end_is_not_before_start", "period_end >= period_start")
export class ReturnFormEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column("date")
  period_start!: string;

  @Column("date")
  period_end!: string;

  @Column({ type: "uuid", array: true })
  product_ids!: string[];

  @Column({ type: "timestamptz", precision: 3 })
  deadline!: Date;

  @ManyToOne(() => DistributorEntity)
  @JoinColumn({ name: "distributor_id" })
  distributor!: DistributorEntity;

  @OneToMany<ReturnEntity>("ReturnEntity", (vendorReturn) => vendorReturn.form)
  returns!: ReturnEntity[];
}
