import { Column, Entity, Index, PrimaryColumn } from "typeorm";

/** Each distinct title of a publication. Written by `index_product_texts`. */
@Entity("publication_titles")
@Index("publication_titles_by_title", ["distributor_id", "compact_title", "publication_id"])
// GIN on (title_words gin_trgm_ops).
@Index("publication_titles_by_trigram", { synchronize: false })
export class PublicationTitleEntity {
  @PrimaryColumn("uuid")
  title_key!: string;

  @PrimaryColumn("uuid")
  publication_id!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column({ type: "text", collation: "C" })
  compact_title!: string;

  @Column("text")
  title_words!: string;
}
