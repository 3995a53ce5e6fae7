import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from "typeorm";
import { PointOfSaleEntity } from "./point-of-sale.entity.ts";
import { SubscriberEntity } from "./subscriber.entity.ts";

@Entity("route_stops")
@Index("route_stops_by_date", ["vendor_id", "date", "seq", "id"])
export class RouteStopEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("date")
  date!: string;

  @Column("integer")
  seq!: number;

  @Column("uuid")
  subscriber_id!: string;

  @Column({ type: "uuid", array: true })
  product_ids!: string[];

  @Column({ type: "boolean", default: false })
  delivered!: boolean;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  delivered_at!: Date | null;

  @Column({ type: "uuid", nullable: true })
  counted_pos_id!: string | null;

  @Column({ type: "uuid", array: true, default: [] })
  counted_product_ids!: string[];

  @ManyToOne(() => SubscriberEntity)
  @JoinColumn([
    {
      name: "vendor_id",
      referencedColumnName: "vendor_id",
      foreignKeyConstraintName: "subscriber_belongs_to_vendor",
    },
    { name: "subscriber_id", referencedColumnName: "id" },
  ])
  subscriber!: SubscriberEntity;

  @ManyToOne(() => PointOfSaleEntity)
  @JoinColumn({ name: "counted_pos_id" })
  counted_point_of_sale!: PointOfSaleEntity | null;
}
