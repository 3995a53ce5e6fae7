import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  Unique,
} from "typeorm";
import { OrderEntity } from "./order.entity.ts";
import { ReturnEntity } from "./return.entity.ts";
import { VendorEntity } from "./vendor.entity.ts";

@Entity("account_movements")
@Unique(["vendor_id", "external_id"])
@Index("account_movements_by_date", ["vendor_id", "date", "seq"])
@Index("account_movements_by_order", ["order_id"], { where: "order_id IS NOT NULL" })
@Index("account_movements_by_return", ["return_id"], { where: "return_id IS NOT NULL" })
// On (vendor_id, coalesce(due_date, date), seq).
@Index("debits_by_due_date", { synchronize: false })
@Check("date_is_in_range", "date BETWEEN '1900-01-01' AND '2999-12-31'")
@Check("due_date_is_in_range", "due_date BETWEEN '1900-01-01' AND '2999-12-31'")
@Check("debit_is_not_negative", "debit >= 0 AND debit <> 'NaN'")
@Check("credit_is_not_negative", "credit >= 0 AND credit <> 'NaN'")
export class AccountMovementEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("date")
  date!: string;

  @Column("text")
  concept!: string;

  @Column({ type: "text", nullable: true, select: false, insert: false, update: false })
  search_concept!: string;

  @Column({ type: "numeric", precision: 18, scale: 2, default: 0 })
  debit!: string;

  @Column({ type: "numeric", precision: 18, scale: 2, default: 0 })
  credit!: string;

  @Column({ type: "text", nullable: true })
  receipt_path!: string | null;

  @Column({ type: "uuid", nullable: true })
  order_id!: string | null;

  @Column({ type: "uuid", nullable: true })
  return_id!: string | null;

  /** The back office's own key. */
  @Column({ type: "text", nullable: true })
  external_id!: string | null;

  @Column({ type: "date", nullable: true })
  due_date!: string | null;

  /** Insertion order. */
  @Column({ type: "bigint", generated: "identity", insert: false, update: false })
  seq!: string;

  @ManyToOne(() => VendorEntity)
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity;

  @ManyToOne(() => OrderEntity, { onDelete: "SET NULL" })
  @JoinColumn([
    {
      name: "order_id",
      referencedColumnName: "id",
      foreignKeyConstraintName: "order_belongs_to_vendor",
    },
    { name: "vendor_id", referencedColumnName: "vendor_id" },
  ])
  order!: OrderEntity | null;

  @ManyToOne(() => ReturnEntity, (vendorReturn) => vendorReturn.movements)
  @JoinColumn([
    {
      name: "return_id",
      referencedColumnName: "id",
      foreignKeyConstraintName: "return_belongs_to_vendor",
    },
    { name: "vendor_id", referencedColumnName: "vendor_id" },
  ])
  return!: ReturnEntity | null;
}
