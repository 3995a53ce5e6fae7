import { Index, ViewColumn, ViewEntity } from "typeorm";

/** A word of a distributor's titles and descriptions. Written by `index_search_words`. */
@ViewEntity("search_words", { synchronize: false })
@Index("search_words_by_key", { synchronize: false })
// GIN on (word gin_trgm_ops).
@Index("search_words_by_trigram", { synchronize: false })
export class SearchWordEntity {
  /** A hash of `distributor_id` and `word`. */
  @ViewColumn()
  word_key!: string;

  @ViewColumn()
  distributor_id!: string;

  @ViewColumn()
  word!: string;
}
