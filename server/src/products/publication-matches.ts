/** The words are `:firstPattern`, `:secondPattern` and `:otherPatterns`. */
export interface MatchVariant {
  /** At most 2, which stands for any more too. */
  wordCount: number;
  /** How many of the first two words have a trigram. */
  indexableCount: number;
  hasEdition: boolean;
}

/** `LIKE ALL` cannot use a trigram index, which a pattern without a trigram would read whole. */
function matchWord(column: string, wordIndex: 0 | 1, { indexableCount }: MatchVariant): string {
  const pattern = wordIndex === 0 ? ":firstPattern" : ":secondPattern";
  return `${column} LIKE ${wordIndex < indexableCount ? pattern : `ALL (ARRAY[${pattern}])`}`;
}

function matchAllWords(column: string, variant: MatchVariant): string {
  if (variant.wordCount === 0) return "true";
  if (variant.wordCount === 1) return matchWord(column, 0, variant);
  return `(${matchWord(column, 0, variant)} AND ${matchWord(column, 1, variant)}
    AND ${column} LIKE ALL (:otherPatterns::text[]))`;
}

/** `terms` is the prefix of the parameters to use; see `SearchParameters`. */
function rankTitle(terms: "query" | "title"): string {
  return `CASE WHEN compact_title = :${terms}Compact THEN 0
    WHEN title_words LIKE ALL (:${terms}Prefixes::text[]) THEN 1 ELSE 2 END`;
}

function selectTitleMatches(rank: string, condition: string): string {
  return `
    SELECT ${rank} AS rank, compact_title, publication_id, array_agg(title_key) AS keys
    FROM publication_titles WHERE distributor_id = :distributorId AND ${condition}
    GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`;
}

/** Reads every text that holds the words. */
function selectTextMatches(variant: MatchVariant, columns: string): string {
  return `
    SELECT 0 AS rank, compact_title, publication_id, ${columns} FROM publication_texts
    WHERE distributor_id = :distributorId AND ${matchAllWords("full_text", variant)}
      AND NOT ${matchAllWords("title_words", variant)}
    GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`;
}

/**
 * As `selectTextMatches`, for one word, which thousands of texts can hold. It reads a publication's
 * texts only when the page reaches it, which saves two fifths of a search's time.
 */
function selectWordMatches(variant: MatchVariant, columns: string): string {
  return `
    SELECT 0 AS rank, compact_title, publication_id, texts.*
    FROM (
      SELECT compact_title, publication_id, array_agg(word_key) AS word_keys FROM publication_words
      WHERE word_key = ANY (ARRAY(
        SELECT word_key FROM search_words
        WHERE distributor_id = :distributorId AND ${matchAllWords("word", variant)}))
      GROUP BY 1, 2 ORDER BY 1, 2
    ) AS candidate, LATERAL (
      SELECT ${columns} FROM publication_words, unnest(text_keys) AS text_key
      WHERE word_key = ANY (word_keys) AND distributor_id = :distributorId
        AND (publication_id, compact_title) = (candidate.publication_id, candidate.compact_title)
        AND NOT ${matchAllWords("title_words", variant)}
      HAVING count(*) > 0
    ) AS texts`;
}

/**
 * Builds the common table expressions `by_title`, `by_number` and `by_text`. Each lists publications
 * in rank order, with the `keys` of their titles or texts that match.
 */
export function buildPublicationMatches(variant: MatchVariant): string {
  const isTitleMatch = matchAllWords("title_words", variant);
  const isNumberMatch = variant.hasEdition
    ? "title_words LIKE ALL (:titleInfixes::text[])"
    : "false";
  const titleRank = variant.wordCount > 0 ? rankTitle("query") : "0";
  const selectMatches = variant.wordCount === 1 ? selectWordMatches : selectTextMatches;
  const textColumns = `array_agg(text_key) AS keys, bool_or(${isNumberMatch}) AS has_number_match`;
  return `
    by_title AS (${selectTitleMatches(titleRank, isTitleMatch)}),
    by_number AS (${selectTitleMatches(rankTitle("title"), `${isNumberMatch} AND NOT ${isTitleMatch}`)}),
    by_text AS (${selectMatches(variant, textColumns)})`;
}
