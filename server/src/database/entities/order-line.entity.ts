import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("order_lines")
export class OrderLineEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  order_id!: string;

  @Column("uuid")
  product_id!: string;

  @Column("integer")
  qty!: number;

  @Column("integer", { nullable: true })
  delivered_qty!: number | null;

  @Column("text", { nullable: true })
  note!: string | null;

  /** Insertion order. */
  @Column({ type: "bigint", insert: false, update: false })
  seq!: string;
}
