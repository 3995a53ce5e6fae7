import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from "typeorm";
import { SubscriberEntity } from "./subscriber.entity.ts";

@Entity("route_stops")
@Index("route_stops_by_date", ["vendor_id", "date", "seq", "id"])
@Index("route_stops_by_subscriber", ["subscriber_id", "date"])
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
}
