import {
  type CalendarDate,
  dateSchema,
  getSearchWords,
  getToday,
  idSchema,
  type ProductKind,
  type ProductQuery,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { z } from "zod";
import { createLikePattern, prepareQuery } from "../database/index.ts";
import {
  buildJsonPageColumns,
  decodeCursor,
  type JsonPageRow,
  serializeJsonPage,
  type VendorScope,
} from "../http/index.ts";

const sortKeySchema = z.tuple([z.literal([0, 1]), dateSchema, idSchema]);
const FIRST_PAGE_KEY = [0, "infinity", "ffffffff-ffff-ffff-ffff-ffffffffffff"] as const;

const TRIGRAM = /[\p{L}\p{N}]{3}/u;

interface SearchParameters {
  distributorId: string;
  patterns: string[];
  trigramPattern: string | null;
  kind: ProductKind | null;
  today: CalendarDate;
  afterRank: number;
  afterDate: CalendarDate;
  afterId: string;
  limit: number;
}

const selectMatches = prepareQuery<SearchParameters, JsonPageRow>(`
  SELECT ${buildJsonPageColumns("rank, item.edition_date, item.id")}
  FROM search_products(:distributorId, :patterns, :trigramPattern, :kind, :today,
      :afterRank, :afterDate, :afterId, :limit + 1)
    WITH ORDINALITY AS matches (product_id, rank, position),
  LATERAL (
    SELECT id, distributor_id, publication_id, barcode, title, description, edition, edition_date,
      price::text, cover_url, get_displayed_kind(kind, edition_date, :today) AS kind, orderable
    FROM products WHERE id = product_id
  ) AS item`);

/** Returns the longest word that a trigram index can look up, as the likeliest to be rare. */
function findIndexableWord(words: string[]): string | undefined {
  return words.filter((word) => TRIGRAM.test(word)).sort((a, b) => b.length - a.length)[0];
}

/**
 * Returns, as JSON text, a page of the products that contain every word of `query.q`: title
 * matches first, then newest.
 */
export async function searchByText(
  manager: EntityManager,
  scope: VendorScope,
  query: ProductQuery,
): Promise<string> {
  const words = getSearchWords(query.q ?? "");
  const indexableWord = findIndexableWord(words);
  const [afterRank, afterDate, afterId] =
    decodeCursor(query.after, sortKeySchema) ?? FIRST_PAGE_KEY;
  const rows = await selectMatches(manager, {
    distributorId: scope.distributorId,
    patterns: words.map(createLikePattern),
    trigramPattern: indexableWord ? createLikePattern(indexableWord) : null,
    kind: query.kind ?? null,
    today: getToday(scope),
    afterRank,
    afterDate,
    afterId,
    limit: query.limit,
  });
  return serializeJsonPage(rows);
}
