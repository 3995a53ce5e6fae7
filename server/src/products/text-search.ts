import {
  dateSchema,
  getSearchWords,
  getToday,
  idSchema,
  type Page,
  type Product,
  type ProductQuery,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { z } from "zod";
import { prepareStatement } from "../database/index.ts";
import { createPage, decodeCursor, type VendorScope } from "../http/index.ts";
import { mapProductRow, PRODUCT_COLUMNS, type ProductRow } from "./product-rows.ts";

const sortKeySchema = z.tuple([z.literal([0, 1]), dateSchema, idSchema]);
const FIRST_PAGE_KEY = [0, "infinity", "ffffffff-ffff-ffff-ffff-ffffffffffff"];

const TRIGRAM = /[\p{L}\p{N}]{3}/u;

const selectMatches = prepareStatement<ProductRow & { rank: number }>(`
  SELECT ${PRODUCT_COLUMNS}, rank
  FROM search_products($1, $2, $3, $4, $5, $6, $7, $8, $9) JOIN products ON id = product_id
  ORDER BY rank, edition_date DESC, id DESC`);

function createLikePattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, "\\$&")}%`;
}

/** Returns the longest word that a trigram index can look up, as the likeliest to be rare. */
function findIndexableWord(words: string[]): string | undefined {
  return words.filter((word) => TRIGRAM.test(word)).sort((a, b) => b.length - a.length)[0];
}

/** Lists the products that contain every word of `query.q`: title matches first, then newest. */
export async function searchByText(
  manager: EntityManager,
  scope: VendorScope,
  query: ProductQuery,
): Promise<Page<Product>> {
  const today = getToday(scope);
  const words = getSearchWords(query.q ?? "");
  const indexableWord = findIndexableWord(words);
  const rows = await selectMatches(manager, [
    scope.distributorId,
    words.map(createLikePattern),
    indexableWord ? createLikePattern(indexableWord) : null,
    query.kind ?? null,
    today,
    ...(decodeCursor(query.after, sortKeySchema) ?? FIRST_PAGE_KEY),
    query.limit + 1,
  ]);
  return createPage(
    rows,
    query.limit,
    (row) => [row.rank, row.edition_date, row.id],
    (row) => mapProductRow(row, today),
  );
}
