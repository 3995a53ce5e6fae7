import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { PointOfSaleEntity } from "./point-of-sale.entity.ts";

/** The point of sale that a vendor's round leaves from. */
@Entity("rounds")
export class RoundEntity {
  @PrimaryColumn("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  @ManyToOne(() => PointOfSaleEntity, { onDelete: "CASCADE" })
  @JoinColumn([
    {
      name: "vendor_id",
      referencedColumnName: "vendor_id",
      foreignKeyConstraintName: "point_of_sale_belongs_to_vendor",
    },
    { name: "pos_id", referencedColumnName: "id" },
  ])
  point_of_sale!: PointOfSaleEntity;
}
