import type { Order, OrderState, OrderType } from "@dawnstand/contract";
import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  OneToMany,
  OneToOne,
  PrimaryGeneratedColumn,
  Unique,
} from "typeorm";
import type { OrderComplaintEntity } from "./order-complaint.entity.ts";
import type { OrderEventEntity } from "./order-event.entity.ts";
import type { OrderLineEntity } from "./order-line.entity.ts";
import type { OrderTotalsEntity } from "./order-totals.entity.ts";
import { PointOfSaleEntity } from "./point-of-sale.entity.ts";
import { VendorEntity } from "./vendor.entity.ts";

@Entity("orders")
@Unique(["id", "vendor_id"])
@Unique(["vendor_id", "external_id"])
@Unique("order_number_is_unique", ["number", "vendor_id"])
@Index("orders_with_pos", ["id", "pos_id"], { unique: true })
// These four start with vendor_id and end with coalesce(submitted_at, created_at), number.
@Index("orders_by_date", { synchronize: false })
@Index("orders_by_state", { synchronize: false })
@Index("orders_by_type", { synchronize: false })
@Index("orders_placed_by_vendor", { synchronize: false })
@Index("orders_by_delivery", ["vendor_id", "delivered_at"], { where: "state = 'delivered'" })
@Check("type_is_known", "type IN ('store', 'replacement', 'future')")
@Check(
  "state_is_known",
  "state IN ('draft', 'submitted', 'accepted', 'dispatched', 'delivered', 'cancelled')",
)
@Check("origin_is_known", "origin IN ('vendor', 'allocation')")
@Check("delivery_date_is_in_range", "delivery_date BETWEEN '1900-01-01' AND '2999-12-31'")
export class OrderEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column({ type: "integer", default: () => "generate_order_number()" })
  number!: number;

  @Column("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  @Column({ type: "text", default: "store" })
  type!: OrderType;

  @Column({ type: "text", default: "draft" })
  state!: OrderState;

  @Column({ type: "text", default: "vendor" })
  origin!: Order["origin"];

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  created_at!: Date;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  submitted_at!: Date | null;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  delivered_at!: Date | null;

  /** The back office's own key. */
  @Column({ type: "text", nullable: true })
  external_id!: string | null;

  /** The day for which the back office has planned the delivery. */
  @Column({ type: "date", nullable: true })
  delivery_date!: string | null;

  /** False keeps the order out of `orders_to_bill`. */
  @Column({ type: "boolean", default: true })
  billable!: boolean;

  /** Raised by triggers. */
  @Column({ type: "integer", default: 1, insert: false, update: false })
  version!: number;

  @ManyToOne(() => VendorEntity)
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity;

  @ManyToOne(() => PointOfSaleEntity)
  @JoinColumn([
    {
      name: "vendor_id",
      referencedColumnName: "vendor_id",
      foreignKeyConstraintName: "point_of_sale_belongs_to_vendor",
    },
    { name: "pos_id", referencedColumnName: "id" },
  ])
  point_of_sale!: PointOfSaleEntity;

  @OneToMany<OrderLineEntity>("OrderLineEntity", (line) => line.order)
  lines!: OrderLineEntity[];

  @OneToMany<OrderEventEntity>("OrderEventEntity", (event) => event.order)
  events!: OrderEventEntity[];

  @OneToMany<OrderComplaintEntity>("OrderComplaintEntity", (complaint) => complaint.order)
  complaints!: OrderComplaintEntity[];

  /** Null until the order has had a line. */
  @OneToOne<OrderTotalsEntity>("OrderTotalsEntity", (totals) => totals.order)
  totals!: OrderTotalsEntity | null;
}
