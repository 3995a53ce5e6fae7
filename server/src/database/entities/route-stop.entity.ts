import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("route_stops")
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

  @Column("uuid", { array: true })
  product_ids!: string[];

  @Column("boolean")
  delivered!: boolean;

  @Column("timestamptz", { nullable: true })
  delivered_at!: Date | null;

  @Column("uuid", { nullable: true })
  counted_pos_id!: string | null;

  @Column("uuid", { array: true })
  counted_product_ids!: string[];
}
