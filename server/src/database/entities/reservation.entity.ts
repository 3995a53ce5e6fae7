import { Check, Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { PointOfSaleEntity } from "./point-of-sale.entity.ts";
import { ProductEntity } from "./product.entity.ts";

/** A counter customer's claim on one edition, or on it and every later one. */
@Entity("reservations")
@Index("reservations_by_product", ["product_id"])
@Index("open_reservations_by_vendor", ["vendor_id"], { where: "ended_at IS NULL" })
@Index("reservations_to_erase", ["ended_at"], { where: "customer <> '—'" })
@Check("qty_is_positive", "qty > 0")
export class ReservationEntity {
  @PrimaryColumn("uuid")
  id!: string;

  @PrimaryColumn("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  @Column("uuid")
  product_id!: string;

  @Column("text")
  customer!: string;

  @Column({ type: "text", nullable: true })
  phone!: string | null;

  @Column({ type: "integer", default: 1 })
  qty!: number;

  @Column({ type: "boolean", default: false })
  every_edition!: boolean;

  @Column("date")
  start_date!: string;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  created_at!: Date;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  ended_at!: Date | null;

  @ManyToOne(() => PointOfSaleEntity)
  @JoinColumn({ name: "pos_id" })
  point_of_sale!: PointOfSaleEntity;

  @ManyToOne(() => ProductEntity)
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
