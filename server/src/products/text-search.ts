import {
  type CalendarDate,
  dateSchema,
  getCompactTitle,
  getToday,
  idSchema,
  isStorableText,
  type ProductKind,
  type ProductQuery,
  type SearchQuery,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { z } from "zod";
import { createLikePattern } from "../database/index.ts";
import { type PreparedQuery, prepareQuery } from "../database/prepare-query.ts";
import {
  decodeCursor,
  type JsonPageRow,
  serializeJsonPage,
  type VendorScope,
} from "../http/index.ts";
import { buildSearchSql, type SearchVariant } from "./search-sql.ts";

const TRIGRAM = /[\p{L}\p{N}]{3}/u;
const NIL_ID = "00000000-0000-0000-0000-000000000000";

/** Starts with the first page's date, so that midnight reorders nothing. */
const sortKeySchema = z.tuple([
  dateSchema,
  z.int32(),
  z.int32(),
  z.string().refine(isStorableText),
  idSchema,
  z.int32(),
  idSchema,
]);

interface SearchParameters extends ReturnType<typeof buildCursorParameters> {
  distributorId: string;
  trigramPattern: string | null;
  otherPatterns: string[];
  /** The `query` parameters hold every word, and the `title` ones all but the edition number. */
  queryPrefixes: string[];
  queryCompact: string;
  titleInfixes: string[];
  titlePrefixes: string[];
  titleCompact: string;
  edition: number | null;
  kind: ProductKind | null;
  limit: number;
}

const statementsByVariant = new Map<string, PreparedQuery<SearchParameters, JsonPageRow>>();

function getStatement(variant: SearchVariant): PreparedQuery<SearchParameters, JsonPageRow> {
  const key = JSON.stringify(variant);
  const statement =
    statementsByVariant.get(key) ??
    prepareQuery<SearchParameters, JsonPageRow>(buildSearchSql(variant));
  statementsByVariant.set(key, statement);
  return statement;
}

function buildCursorParameters(cursor: string | undefined, currentDate: CalendarDate) {
  const [today, afterSection, afterRank, afterTitle, afterPublicationId, afterDayOffset, afterId] =
    decodeCursor(cursor, sortKeySchema) ?? [currentDate, -1, 0, "", NIL_ID, 0, NIL_ID];
  return {
    today,
    afterSection,
    afterRank,
    afterTitle,
    afterPublicationId,
    afterDayOffset,
    afterId,
  };
}

/** Returns the longest word that a trigram index can look up, as the likeliest to be rare. */
function findIndexableWord(words: string[]): string | undefined {
  return words.filter((word) => TRIGRAM.test(word)).sort((a, b) => b.length - a.length)[0];
}

const createPrefixPattern = (word: string) => createLikePattern(` ${word}`);

/** Returns, as JSON text, a page of the products that match `search`, in the order of `searchProducts`. */
export async function searchByText(
  manager: EntityManager,
  scope: VendorScope,
  { words, edition }: SearchQuery,
  query: ProductQuery,
): Promise<string> {
  const indexableWord = findIndexableWord(words);
  const titleWords = edition?.titleWords ?? [];
  const selectPage = getStatement({
    hasTrigram: indexableWord !== undefined,
    hasEdition: edition !== null,
    isFeaturedOnly: query.editions === "featured",
  });
  const rows = await selectPage(manager, {
    ...buildCursorParameters(query.after, getToday(scope)),
    distributorId: scope.distributorId,
    trigramPattern: indexableWord ? createLikePattern(indexableWord) : null,
    otherPatterns: words.filter((word) => word !== indexableWord).map(createLikePattern),
    queryPrefixes: words.map(createPrefixPattern),
    queryCompact: getCompactTitle(words.join("")),
    titleInfixes: titleWords.map(createLikePattern),
    titlePrefixes: titleWords.map(createPrefixPattern),
    titleCompact: getCompactTitle(titleWords.join("")),
    edition: edition?.number ?? null,
    kind: query.kind ?? null,
    limit: query.limit,
  });
  return serializeJsonPage(rows);
}
