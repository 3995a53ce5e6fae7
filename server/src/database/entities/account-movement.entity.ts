import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("account_movements")
export class AccountMovementEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("date")
  date!: string;

  @Column("text")
  concept!: string;

  @Column("numeric")
  debit!: string;

  @Column("numeric")
  credit!: string;

  @Column("text", { nullable: true })
  receipt_path!: string | null;

  @Column("uuid", { nullable: true })
  order_id!: string | null;

  @Column("uuid", { nullable: true })
  return_id!: string | null;

  /** Insertion order. */
  @Column({ type: "bigint", insert: false, update: false })
  seq!: string;
}
