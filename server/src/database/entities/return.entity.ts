import type { ReturnCount, ReturnLine, ReturnState } from "@dawnstand/contract";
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
@Index("returns_with_unread_check", ["vendor_id"], { where: "is_check_unread" })
@Check("lines_is_json_array", "jsonb_typeof(lines) = 'array'")
@Check("state_is_known", "state IN ('draft', 'submitted', 'checked', 'credited')")
export class ReturnEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  form_id!: string;

  @Column("uuid")
  vendor_id!: string;

  /** After submission, the back office's count. */
  @Column({ type: "jsonb", default: [] })
  lines!: ReturnLine[];

  /** PostgreSQL derives it from `lines`. */
  @Column({ type: "integer", insert: false, update: false })
  copy_count!: number;

  /** The vendor's figures behind `lines`. */
  @Column({ type: "jsonb", default: [] })
  counts!: ReturnCount[];

  /** Null on a draft. `freeze_submitted_lines` sets it once. */
  @Column({ type: "jsonb", nullable: true })
  submitted_lines!: ReturnLine[] | null;

  /** PostgreSQL derives it from `submitted_lines`. */
  @Column({ type: "integer", insert: false, update: false })
  submitted_copy_count!: number;

  @Column({ type: "text", nullable: true })
  check_note!: string | null;

  /** Set when the back office checks the return, or later changes its count or its note. */
  @Column({ type: "boolean", default: false })
  is_check_unread!: boolean;

  @Column({ type: "text", default: "draft" })
  state!: ReturnState;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  submitted_at!: Date | null;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  created_at!: Date;

  /** Raised by triggers. */
  @Column({ type: "integer", default: 1, insert: false, update: false })
  version!: number;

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
