import { buildJsonPageColumns } from "../http/index.ts";

/** Each combination is a statement of its own, whose plan holds only what the search needs. */
export interface SearchVariant {
  hasTrigram: boolean;
  hasEdition: boolean;
  isFeaturedOnly: boolean;
}

interface Section {
  /** A common table expression of publications, in rank order. */
  publications: string;
  /** Selects `id` and `edition_date` for the row `publication`, in the order of the results. */
  editions: string;
  isFeatured: boolean;
}

const ITEM_COLUMNS = `
  id, distributor_id, publication_id, barcode, title, description, edition, edition_date,
  price::text, cover_url, get_displayed_kind(kind, edition_date, :today) AS kind, orderable`;

const OLDEST_FIRST = "ORDER BY edition_date, id DESC";

const HAS_KIND = `(:kind::text IS NULL OR :kind = get_displayed_kind(kind, edition_date, :today))`;

/** `terms` is the prefix of the parameters to use; see `SearchParameters`. */
function rankTitle(terms: "query" | "title"): string {
  return `CASE WHEN compact_title = :${terms}Compact THEN 0
    WHEN title_words LIKE ALL (:${terms}Prefixes::text[]) THEN 1 ELSE 2 END`;
}

function selectPublications(
  table: string,
  rank: string,
  columns: string,
  condition: string,
): string {
  return `
    SELECT ${rank} AS rank, compact_title, publication_id, ${columns}
    FROM ${table} WHERE distributor_id = :distributorId AND ${condition}
    GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`;
}

function selectEditions(condition: string): string {
  return `SELECT id, edition_date FROM products
    WHERE publication_id = publication.publication_id AND ${condition} AND ${HAS_KIND}`;
}

/** Returns the section of the editions on sale and next, and the section of the rest. */
function splitSections(publications: string, editions: string, hasEdition: boolean): Section[] {
  const onSaleAndNext = `
    (${editions} AND edition_date <= :today ORDER BY edition_date DESC, id DESC LIMIT 1)
    UNION ALL (${editions} AND edition_date > :today ORDER BY edition_date, id LIMIT 1)`;
  const featured = hasEdition
    ? `${onSaleAndNext} UNION ${editions} AND edition = :edition ${OLDEST_FIRST}`
    : onSaleAndNext;
  const rest = `${editions} AND id <> ALL (ARRAY(SELECT id FROM (${featured}) AS featured))
    ORDER BY edition_date DESC, id DESC`;
  return [
    { publications, editions: featured, isFeatured: true },
    { publications, editions: rest, isFeatured: false },
  ];
}

/** Ids descend, so they change sides in the comparison with the cursor. */
function selectSection({ publications, editions, isFeatured }: Section, index: number): string {
  const publicationKey = `${index}, rank, compact_title, publication.publication_id`;
  const afterPublicationKey = ":afterSection, :afterRank, :afterTitle, :afterPublicationId";
  const dayOffset = isFeatured ? "edition_date - :today" : ":today - edition_date";
  return `
    SELECT ${publicationKey}, ${dayOffset}, id
    FROM ${publications} AS publication, LATERAL (
      SELECT * FROM (${editions}) AS editions
      WHERE (${publicationKey}, ${dayOffset}, :afterId) > (${afterPublicationKey}, :afterDayOffset, id)
      LIMIT :limit + 1
    ) AS edition
    WHERE ${index} >= :afterSection AND (${publicationKey}) >= (${afterPublicationKey})`;
}

/**
 * Builds the statement for one page of a text search. Its sections run in order, a publication at a
 * time, and stop when the page is full, so the outer query must not sort them.
 */
export function buildSearchSql({ hasTrigram, hasEdition, isFeaturedOnly }: SearchVariant): string {
  const matchWords = (column: string) =>
    `(${hasTrigram ? `${column} LIKE :trigramPattern AND` : ""} ${column} LIKE ALL (:otherPatterns::text[]))`;
  const isTitleMatch = matchWords("title_words");
  const titleKeys = "array_agg(title_key) AS keys";
  const isNumberMatch = hasEdition ? "title_words LIKE ALL (:titleInfixes::text[])" : "false";
  const isInNumberSection = hasEdition ? "(has_number_match AND edition = :edition)" : "false";
  const titleEditions = selectEditions("title_key = ANY (keys)");
  const textEditions = selectEditions(`text_key = ANY (keys) AND NOT ${isInNumberSection}`);

  const sections = [
    ...splitSections("by_title", titleEditions, hasEdition),
    {
      publications: "by_number",
      editions: `${titleEditions} AND edition = :edition ${OLDEST_FIRST}`,
      isFeatured: true,
    },
    ...splitSections("by_text", textEditions, hasEdition),
  ];
  const sectionQueries = sections.flatMap((section, index) => {
    const isSkipped =
      (isFeaturedOnly && !section.isFeatured) ||
      (!hasEdition && section.publications === "by_number");
    return isSkipped ? [] : selectSection(section, index);
  });

  return `
    WITH by_title AS (${selectPublications(
      "publication_titles",
      rankTitle("query"),
      titleKeys,
      isTitleMatch,
    )}), by_number AS (${selectPublications(
      "publication_titles",
      rankTitle("title"),
      titleKeys,
      `${isNumberMatch} AND NOT ${isTitleMatch}`,
    )}), by_text AS (${selectPublications(
      "publication_texts",
      "0",
      `array_agg(text_key) AS keys, bool_or(${isNumberMatch}) AS has_number_match`,
      `${matchWords("full_text")} AND NOT ${isTitleMatch}`,
    )})
    SELECT ${buildJsonPageColumns(
      ":today::date, section, rank, compact_title, item.publication_id, day_offset, item.id",
    )}
    FROM (
      SELECT *, row_number() OVER () AS position
      FROM (${sectionQueries.join(" UNION ALL ")} LIMIT :limit + 1)
        AS page (section, rank, compact_title, group_id, day_offset, product_id)
    ) AS matches, LATERAL (SELECT ${ITEM_COLUMNS} FROM products WHERE id = product_id LIMIT 1) AS item`;
}
