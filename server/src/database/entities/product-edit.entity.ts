import { Column, Entity, Index, JoinColumn, OneToOne, PrimaryColumn } from "typeorm";
import { ProductEntity } from "./product.entity.ts";

/** The transaction that last updated a product. Written by `record_product_edits`. */
@Entity("product_edits")
@Index("product_edits_by_transaction", ["distributor_id", "transaction_id"])
export class ProductEditEntity {
  @PrimaryColumn("uuid")
  product_id!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column("bigint")
  transaction_id!: string;

  @OneToOne(() => ProductEntity, { onUpdate: "CASCADE", onDelete: "CASCADE" })
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}
