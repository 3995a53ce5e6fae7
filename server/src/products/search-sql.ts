import { buildJsonPageColumns } from "../http/index.ts";
import { buildPublicationMatches, type MatchVariant } from "./publication-matches.ts";

/** Each combination is a statement of its own, whose plan holds only what the search needs. */
export interface SearchVariant extends MatchVariant {
  hasKind: boolean;
  hasCursor: boolean;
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

// The subquery hides `:limit` from the planner, which would otherwise plan each search anew.
// Planning takes longer than the search.
const PAGE_LIMIT = "LIMIT (SELECT :limit + 1)";

const OLDEST_FIRST = "ORDER BY edition_date, id DESC";

function selectEditions(condition: string, hasKind: boolean): string {
  return `SELECT id, edition_date FROM products
    WHERE publication_id = publication.publication_id AND ${condition}
      ${hasKind ? "AND get_displayed_kind(kind, edition_date, :today) = :kind" : ""}`;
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

function selectSection(section: Section, index: number, hasCursor: boolean): string {
  const publicationKey = `${index}, rank, compact_title, publication.publication_id`;
  const afterPublicationKey = ":afterSection, :afterRank, :afterTitle, :afterPublicationId";
  const dayOffset = section.isFeatured ? "edition_date - :today" : ":today - edition_date";
  const joinEditions = (editions: string) => `
    SELECT ${publicationKey}, ${dayOffset}, id
    FROM ${section.publications} AS publication, LATERAL (${editions}) AS edition`;
  const editions = `SELECT * FROM (${section.editions}) AS editions`;
  if (!hasCursor) return joinEditions(`${editions} ${PAGE_LIMIT}`);

  // Ids descend, so they change sides in the comparison with the cursor.
  const laterEditions = `${editions}
    WHERE (${publicationKey}, ${dayOffset}, :afterId) > (${afterPublicationKey}, :afterDayOffset, id)
    ${PAGE_LIMIT}`;
  return `${joinEditions(laterEditions)}
    WHERE ${index} >= :afterSection AND (${publicationKey}) >= (${afterPublicationKey})`;
}

/**
 * Builds the statement for one page of a text search. Its sections run in order, a publication at a
 * time, and stop when the page is full, so the outer query must not sort them.
 */
export function buildSearchSql(variant: SearchVariant): string {
  const { hasEdition, hasKind, hasCursor, isFeaturedOnly } = variant;
  const isInNumberSection = hasEdition ? "(has_number_match AND edition = :edition)" : "false";
  const titleEditions = selectEditions("title_key = ANY (keys)", hasKind);
  const textEditions = selectEditions(
    `text_key = ANY (keys) AND NOT ${isInNumberSection}`,
    hasKind,
  );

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
    return isSkipped ? [] : selectSection(section, index, hasCursor);
  });

  return `
    WITH ${buildPublicationMatches(variant)}
    SELECT ${buildJsonPageColumns(
      ":today::date, section, rank, compact_title, item.publication_id, day_offset, item.id",
    )}
    FROM (
      SELECT *, row_number() OVER () AS position
      FROM (${sectionQueries.join(" UNION ALL ")} ${PAGE_LIMIT})
        AS page (section, rank, compact_title, group_id, day_offset, product_id)
    ) AS matches, LATERAL (SELECT ${ITEM_COLUMNS} FROM products WHERE id = product_id LIMIT 1) AS item`;
}
