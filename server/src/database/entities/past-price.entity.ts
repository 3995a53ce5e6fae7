import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from "typeorm";
import { ProductEntity } from "./product.entity.ts";

/** A superseded price and the dates on which it held. Written by `record_past_price`. */
@Entity("past_prices")
export class PastPriceEntity {
  @PrimaryColumn("uuid")
  product_id!: string;

  /** `-infinity` for a product's first price. */
  @Column("date")
  first_date!: string;

  @PrimaryColumn("date")
  last_date!: string;

  @Column({ type: "numeric", precision: 10, scale: 2 })
  price!: string;

  @ManyToOne(() => ProductEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
