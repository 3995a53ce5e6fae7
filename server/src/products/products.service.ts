import {
  getToday,
  type Page,
  parseBarcode,
  parseSearchQuery,
  type Product,
  type ProductQuery,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import {
  mapProductRow,
  prepareQuery,
  PRODUCT_COLUMNS,
  type ProductRow,
} from "../database/index.ts";
import { NotFoundError, RuleError, type VendorScope } from "../http/index.ts";
import { listBarcodeEditions, listCatalog, listPublicationEditions } from "./edition-lists.ts";
import { searchByText } from "./text-search.ts";

// The subqueries of these two make the planner reuse one plan.
const selectProductsById = prepareQuery<{ ids: string[]; distributorId: string }, ProductRow>(`
  SELECT products.* FROM unnest((SELECT :ids::uuid[])) WITH ORDINALITY AS listed (id, position),
    LATERAL (SELECT ${PRODUCT_COLUMNS} FROM products WHERE id = listed.id OFFSET 0) AS products
  WHERE distributor_id = :distributorId ORDER BY position`);

// Hot path: every sale and delivery runs this.
const selectCatalogIds = prepareQuery<{ ids: string[]; distributorId: string }, { id: string }>(`
  SELECT id FROM unnest((SELECT :ids::uuid[])) AS listed (id)
  WHERE :distributorId = (SELECT distributor_id FROM products WHERE id = listed.id)`);

@Injectable()
export class ProductsService {
  constructor(private readonly manager: EntityManager) {}

  /**
   * Returns a page of products as JSON text. Uses the first of `ids`, `publication_id`, `barcode`
   * and `q` that is set. With none, lists the whole catalog.
   */
  async getProductPageJson(scope: VendorScope, query: ProductQuery): Promise<string> {
    if (query.ids) return this.serializeIdPage(scope, { items: query.ids, next: null });

    const idPage = await this.findIdPage(scope, query);
    if (idPage) return this.serializeIdPage(scope, idPage);

    const search = parseSearchQuery(query.q ?? "");
    if (search.words.length > 0 || query.editions === "featured") {
      return searchByText(this.manager, scope, search, query);
    }
    return this.serializeIdPage(scope, await listCatalog(this.manager, scope, query));
  }

  /** Loads products in the order of `productIds`. An id outside the vendor's catalog has no entry. */
  async loadProductsById(
    manager: EntityManager,
    scope: VendorScope,
    productIds: Iterable<string>,
  ): Promise<Map<string, Product>> {
    const ids = [...new Set(productIds)];
    if (ids.length === 0) return new Map();
    const rows = await selectProductsById(manager, { ids, distributorId: scope.distributorId });
    const today = getToday(scope);
    return new Map(rows.map((row) => [row.id, mapProductRow(row, today)]));
  }

  /** Returns the products that `lines` names and that are in the vendor's catalog. */
  async findCatalogIds(
    manager: EntityManager,
    { distributorId }: VendorScope,
    lines: readonly { product_id: string }[],
  ): Promise<Set<string>> {
    const ids = lines.map((line) => line.product_id);
    return new Set((await selectCatalogIds(manager, { ids, distributorId })).map(({ id }) => id));
  }

  /** Throws a 404 unless every product that `lines` names is in the vendor's catalog. */
  async assertProductsInCatalog(
    manager: EntityManager,
    scope: VendorScope,
    lines: readonly { product_id: string }[],
  ): Promise<void> {
    const catalogIds = await this.findCatalogIds(manager, scope, lines);
    if (!lines.every((line) => catalogIds.has(line.product_id))) throw new NotFoundError();
  }

  /** Returns null unless `query` names a publication or a barcode. */
  private async findIdPage(scope: VendorScope, query: ProductQuery): Promise<Page<string> | null> {
    if (query.publication_id) {
      return listPublicationEditions(this.manager, scope, query.publication_id, query);
    }
    if (query.barcode) {
      const barcode = parseBarcode(query.barcode);
      if (!barcode) throw new RuleError("invalid_input", { barcode: "invalid_barcode" });
      const page = await listBarcodeEditions(this.manager, scope, barcode, query);
      return page ?? { items: [], next: null };
    }
    // Text such as "1939-1945" also parses as a barcode, so an unknown one is searched as text.
    const barcode = parseBarcode(query.q ?? "");
    return barcode && listBarcodeEditions(this.manager, scope, barcode, query);
  }

  private async serializeIdPage(
    scope: VendorScope,
    { items, next }: Page<string>,
  ): Promise<string> {
    const productsById = await this.loadProductsById(this.manager, scope, items);
    return JSON.stringify({ items: [...productsById.values()], next });
  }
}
