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
  firstPattern: string;
  secondPattern: string;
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
  const key = Object.values(variant).join();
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

const hasTrigram = (word: string) => TRIGRAM.test(word);

/** Puts first the words that an index can look up, and of those the longest, as likelier to be rare. */
function sortForLookup(words: string[]): string[] {
  return words.toSorted(
    (a, b) => Number(hasTrigram(b)) - Number(hasTrigram(a)) || b.length - a.length,
  );
}

const createPrefixPattern = (word: string) => createLikePattern(` ${word}`);

/** Returns, as JSON text, a page of the products that match `search`, in the order of `searchProducts`. */
export async function searchByText(
  manager: EntityManager,
  scope: VendorScope,
  { words, edition }: SearchQuery,
  query: ProductQuery,
): Promise<string> {
  const [firstPattern = "%", secondPattern = "%", ...otherPatterns] =
    sortForLookup(words).map(createLikePattern);
  const titleWords = edition?.titleWords ?? [];
  const selectPage = getStatement({
    wordCount: Math.min(words.length, 2),
    indexableCount: Math.min(words.filter(hasTrigram).length, 2),
    hasEdition: edition !== null,
    hasKind: query.kind !== undefined,
    hasCursor: query.after !== undefined,
    isFeaturedOnly: query.editions === "featured",
  });
  const rows = await selectPage(manager, {
    distributorId: scope.distributorId,
    firstPattern,
    secondPattern,
    otherPatterns,
    queryPrefixes: words.map(createPrefixPattern),
    queryCompact: getCompactTitle(words.join("")),
    titleInfixes: titleWords.map(createLikePattern),
    titlePrefixes: titleWords.map(createPrefixPattern),
    titleCompact: getCompactTitle(titleWords.join("")),
    edition: edition?.number ?? null,
    kind: query.kind ?? null,
    limit: query.limit,
    ...buildCursorParameters(query.after, getToday(scope)),
  });
  return serializeJsonPage(rows);
}
