import { Column, Entity, Index, PrimaryColumn } from "typeorm";

/** Each distinct title and description of a publication. Written by `index_product_texts`. */
@Entity("publication_texts")
// GIN on (full_text gin_trgm_ops).
@Index("publication_texts_by_trigram", { synchronize: false })
export class PublicationTextEntity {
  @PrimaryColumn("uuid")
  text_key!: string;

  @PrimaryColumn("uuid")
  publication_id!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column({ type: "text", collation: "C" })
  compact_title!: string;

  @Column("text")
  title_words!: string;

  @Column("text")
  full_text!: string;
}
