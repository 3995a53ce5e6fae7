import { Index, ViewColumn, ViewEntity } from "typeorm";

/** The texts of a publication that hold a word. `index_search_words` adds a row for each statement. */
@ViewEntity("publication_words", { synchronize: false })
@Index("publication_words_by_key", { synchronize: false })
export class PublicationWordEntity {
  @ViewColumn()
  word_key!: string;

  @ViewColumn()
  publication_id!: string;

  @ViewColumn()
  distributor_id!: string;

  @ViewColumn()
  compact_title!: string;

  @ViewColumn()
  title_words!: string;

  @ViewColumn()
  text_keys!: string[];
}
