import { Column, Entity, Index, PrimaryColumn } from "typeorm";

/** Each distinct title and description of a catalog. Written by `index_product_texts`. */
@Entity("product_texts")
// GIN on (search_text gin_trgm_ops).
@Index("product_texts_by_trigram", { synchronize: false })
export class ProductTextEntity {
  @PrimaryColumn("uuid")
  text_key!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column("text")
  search_title!: string;

  @Column("text")
  search_text!: string;
}
