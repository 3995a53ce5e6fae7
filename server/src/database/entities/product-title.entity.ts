import { Column, Entity, Index, PrimaryColumn } from "typeorm";

/** Each distinct title of a catalog. Written by `index_product_texts`. */
@Entity("product_titles")
// On (distributor_id, collapse_spaces(search_title)).
@Index("product_titles_by_text", { synchronize: false })
export class ProductTitleEntity {
  @PrimaryColumn("uuid")
  title_key!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column("text")
  search_title!: string;
}
