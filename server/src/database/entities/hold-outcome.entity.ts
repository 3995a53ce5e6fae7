import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { ProductEntity } from "./product.entity.ts";
import { ReservationEntity } from "./reservation.entity.ts";

/** One edition of a reservation that was collected or released. */
@Entity("hold_outcomes")
@Index("hold_outcomes_by_product", ["product_id"])
export class HoldOutcomeEntity {
  @PrimaryColumn("uuid")
  reservation_id!: string;

  @PrimaryColumn("uuid")
  vendor_id!: string;

  @PrimaryColumn("uuid")
  product_id!: string;

  @Column("boolean")
  is_collected!: boolean;

  /** The `tap_id` of each collection that was not undone. Several phones can collect one hold. */
  @Column({ type: "uuid", array: true, default: "{}" })
  collection_ids!: string[];

  @Column({ type: "uuid", array: true, default: "{}" })
  release_ids!: string[];

  /** The date of the daily log that has the sale. */
  @Column({ type: "date", nullable: true })
  sale_date!: string | null;

  @ManyToOne(() => ReservationEntity, { onDelete: "CASCADE" })
  @JoinColumn([
    {
      name: "reservation_id",
      referencedColumnName: "id",
      foreignKeyConstraintName: "outcome_belongs_to_reservation",
    },
    { name: "vendor_id", referencedColumnName: "vendor_id" },
  ])
  reservation!: ReservationEntity;

  @ManyToOne(() => ProductEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
