import { Column, Entity, Index, JoinColumn, ManyToOne, OneToOne, PrimaryColumn } from "typeorm";
import { OrderLineEntity } from "./order-line.entity.ts";
import { OrderEntity } from "./order.entity.ts";

/** Indexes order lines by vendor and product. Written by `index_order_line`. */
@Entity("vendor_order_lines")
@Index("vendor_order_lines_by_order", ["order_id"])
@Index("vendor_order_lines_by_product", ["vendor_id", "product_id"])
export class VendorOrderLineEntity {
  @PrimaryColumn("uuid")
  line_id!: string;

  @Column("uuid")
  order_id!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  @Column("uuid")
  product_id!: string;

  @OneToOne(() => OrderLineEntity, { onUpdate: "CASCADE", onDelete: "CASCADE" })
  @JoinColumn({ name: "line_id" })
  line!: OrderLineEntity;

  @ManyToOne(() => OrderEntity, { onUpdate: "CASCADE", onDelete: "CASCADE" })
  @JoinColumn([
    { name: "order_id", referencedColumnName: "id" },
    { name: "vendor_id", referencedColumnName: "vendor_id" },
    { name: "pos_id", referencedColumnName: "pos_id" },
  ])
  order!: OrderEntity;
}
