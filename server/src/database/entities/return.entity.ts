import type { ReturnLine, ReturnState } from "@dawnstand/contract";
import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  OneToMany,
  PrimaryGeneratedColumn,
  Unique,
} from "typeorm";
import type { AccountMovementEntity } from "./account-movement.entity.ts";
import type { ReturnEventEntity } from "./return-event.entity.ts";
import { ReturnFormEntity } from "./return-form.entity.ts";
import { VendorEntity } from "./vendor.entity.ts";

@Entity("returns")
@Unique(["id", "vendor_id"])
@Unique("one_return_per_vendor_and_form", ["vendor_id", "form_id"])
@Index("returns_by_creation", ["vendor_id", "created_at", "id"])
@Check("lines_is_json_array", "jsonb_typeof(lines) = 'array'")
@Check("state_is_known", "state IN ('draft', 'submitted', 'checked', 'credited')")
export class ReturnEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  form_id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column({ type: "jsonb", default: [] })
  lines!: ReturnLine[];

  /** PostgreSQL derives it from `lines`. */
  @Column({ type: "integer", insert: false, update: false })
  copy_count!: number;

  @Column({ type: "text", default: "draft" })
  state!: ReturnState;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  submitted_at!: Date | null;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  created_at!: Date;

  @ManyToOne(() => ReturnFormEntity, (form) => form.returns)
  @JoinColumn({ name: "form_id" })
  form!: ReturnFormEntity;

  @ManyToOne(() => VendorEntity)
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity;

  @OneToMany<ReturnEventEntity>("ReturnEventEntity", (event) => event.return)
  events!: ReturnEventEntity[];

  @OneToMany<AccountMovementEntity>("AccountMovementEntity", (movement) => movement.return)
  movements!: AccountMovementEntity[];
}
