import {
  type Barcode,
  type CalendarDate,
  dateSchema,
  getIssnCode,
  getToday,
  type Page,
  type ProductQuery,
} from "@dawnstand/contract";
import { Any, type EntityManager, Like } from "typeorm";
import { z } from "zod";
import { ProductEntity } from "../database/entities/product.entity.ts";
import { loadPage, sortAscending, sortDescending } from "../database/index.ts";
import { decodeCursor, type VendorScope } from "../http/index.ts";

const NEWEST_FIRST = [
  sortDescending("product.edition_date", "date"),
  sortDescending("product.id", "uuid"),
];

/** The coming editions from the nearest, and then the released ones from the latest. */
const COMING_FIRST = [
  sortAscending("product.edition_date <= :today", "boolean"),
  sortAscending("abs(product.edition_date - :today)", "integer"),
  sortDescending("product.id", "uuid"),
];

const FEATURED_FIRST = [
  // Carries the first page's date in the cursor, so that midnight reorders nothing.
  sortAscending("CAST(:today AS date)", "date"),
  sortAscending(
    "array_position(CAST(:featuredIds AS uuid[]) || product.id, product.id)",
    "integer",
  ),
];

const sortDateSchema = z.tuple([dateSchema], z.unknown()).transform(([sortDate]) => sortDate);

type Edition = Pick<ProductEntity, "id" | "publication_id" | "edition_date">;

function createEditionQuery(
  manager: EntityManager,
  scope: VendorScope,
  { kind }: ProductQuery,
  today: CalendarDate,
) {
  const editions = manager
    .createQueryBuilder(ProductEntity, "product")
    .select("product.id")
    .where({ distributor_id: scope.distributorId })
    .setParameters({ today });
  if (!kind) return editions;
  return editions.andWhere(
    "get_displayed_kind(product.kind, product.edition_date, :today) = :kind",
    { kind },
  );
}

type EditionQuery = ReturnType<typeof createEditionQuery>;

/** Returns each publication's edition on sale among `editions`, and then each one's next. */
async function listFeaturedEditions(editions: EditionQuery, today: CalendarDate) {
  const featured: Edition[] = await editions
    .clone()
    .addSelect(["product.publication_id", "product.edition_date"])
    .distinctOn(["product.publication_id", "product.edition_date > :today"])
    .orderBy("product.publication_id")
    .addOrderBy("product.edition_date > :today")
    .addOrderBy("abs(product.edition_date - :today)")
    .addOrderBy("product.id", "DESC")
    .getMany();
  featured.sort((a, b) => a.edition_date.localeCompare(b.edition_date));
  return {
    onSale: featured.filter(({ edition_date }) => edition_date <= today).reverse(),
    next: featured.filter(({ edition_date }) => edition_date > today),
  };
}

/** Returns a page of ids: `featured`, and then the other `editions` unless `query` leaves them out. */
function loadFeaturedFirst(
  editions: EditionQuery,
  featured: { id: string }[],
  otherOrder: typeof NEWEST_FIRST,
  query: ProductQuery,
): Promise<Page<string>> {
  const isFeatured = "product.id = ANY(:featuredIds)";
  const parameters = { featuredIds: featured.map(({ id }) => id) };
  if (query.editions === "featured") editions.where(isFeatured);
  const order = [...FEATURED_FIRST, ...otherOrder];
  return loadPage(editions.setParameters(parameters), order, query, ({ id }) => id);
}

/** Returns a page of the ids of the whole catalog, newest first. */
export function listCatalog(
  manager: EntityManager,
  scope: VendorScope,
  query: ProductQuery,
): Promise<Page<string>> {
  const editions = createEditionQuery(manager, scope, query, getToday(scope));
  return loadPage(editions, NEWEST_FIRST, query, ({ id }) => id);
}

export async function listPublicationEditions(
  manager: EntityManager,
  scope: VendorScope,
  publicationId: string,
  query: ProductQuery,
): Promise<Page<string>> {
  const today = decodeCursor(query.after, sortDateSchema) ?? getToday(scope);
  const editions = createEditionQuery(manager, scope, query, today).andWhere({
    publication_id: publicationId,
  });
  const { onSale, next } = await listFeaturedEditions(editions, today);
  return loadFeaturedFirst(editions, [...onSale, ...next], COMING_FIRST, query);
}

/** Matches the main code if the catalog has it, else the ISSN if the catalog has that. */
async function findBarcodeFilter(manager: EntityManager, scope: VendorScope, barcode: Barcode) {
  const prefixes = [barcode.mainCode, getIssnCode(barcode)].filter((prefix) => prefix !== null);
  for (const prefix of prefixes) {
    const filter = { distributor_id: scope.distributorId, barcode_main_code: Like(`${prefix}%`) };
    if (await manager.existsBy(ProductEntity, filter)) return filter;
  }
  return null;
}

/** Returns a page of the ids of a barcode's editions, or null for an unknown barcode. */
export async function listBarcodeEditions(
  manager: EntityManager,
  scope: VendorScope,
  barcode: Barcode,
  query: ProductQuery,
): Promise<Page<string> | null> {
  const filter = await findBarcodeFilter(manager, scope, barcode);
  if (!filter) return null;

  const today = decodeCursor(query.after, sortDateSchema) ?? getToday(scope);
  const catalog = createEditionQuery(manager, scope, query, today);
  const editions = catalog.clone().andWhere(filter);
  const scanned = await listFeaturedEditions(editions, today);
  const featured = [...scanned.onSale, ...scanned.next];

  if (query.editions === "featured") {
    // Tomorrow's edition can have another code, such as a weekend price's, or none yet.
    const publicationIds = featured.map((edition) => edition.publication_id);
    const { onSale, next } = await listFeaturedEditions(
      catalog.andWhere({ publication_id: Any(publicationIds) }),
      today,
    );
    featured.splice(scanned.onSale.length, 0, ...onSale, ...next);
  }
  if (barcode.addOn) {
    // A weekly's add-on recurs each year, and a daily's each week.
    const { onSale, next } = await listFeaturedEditions(
      editions.clone().andWhere({ barcode_add_on: barcode.addOn }),
      today,
    );
    featured.unshift(...(onSale.length > 0 ? onSale : next));
  }
  return loadFeaturedFirst(editions, featured, NEWEST_FIRST, query);
}
