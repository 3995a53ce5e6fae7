import { getToday, parseBarcode, type Product, type ProductQuery } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import {
  mapProductRow,
  prepareQuery,
  PRODUCT_COLUMNS,
  type ProductRow,
} from "../database/index.ts";
import { NotFoundError, RuleError, type VendorScope } from "../http/index.ts";
import { searchByBarcode } from "./barcode-search.ts";
import { searchByText } from "./text-search.ts";

const selectProducts = prepareQuery<{ productIds: string[]; distributorId: string }, ProductRow>(`
  SELECT ${PRODUCT_COLUMNS}
  FROM unnest(:productIds::uuid[]) WITH ORDINALITY AS requested (id, index) JOIN products USING (id)
  WHERE distributor_id = :distributorId ORDER BY requested.index`);

@Injectable()
export class ProductsService {
  constructor(private readonly manager: EntityManager) {}

  /**
   * Returns a page of products as JSON text. Uses the first of `ids`, `barcode` and `q` that is
   * set. With none, lists the whole catalog.
   */
  async getProductPageJson(scope: VendorScope, query: ProductQuery): Promise<string> {
    if (query.ids) {
      const productsById = await this.loadProductsById(this.manager, scope, query.ids);
      return JSON.stringify({ items: [...productsById.values()], next: null });
    }

    if (query.barcode) {
      const barcode = parseBarcode(query.barcode);
      if (!barcode) throw new RuleError("invalid_input", { barcode: "invalid_barcode" });
      const page = await searchByBarcode(this.manager, scope, barcode, query);
      return JSON.stringify(page ?? { items: [], next: null });
    }

    // Text such as "1939-1945" also parses as a barcode, so an unknown one is searched as text.
    const barcode = parseBarcode(query.q ?? "");
    const page = barcode && (await searchByBarcode(this.manager, scope, barcode, query));
    return page ? JSON.stringify(page) : searchByText(this.manager, scope, query);
  }

  /** Loads products in the order of `productIds`. An id outside the vendor's catalog has no entry. */
  async loadProductsById(
    manager: EntityManager,
    scope: VendorScope,
    productIds: Iterable<string>,
  ): Promise<Map<string, Product>> {
    const distinctIds = [...new Set(productIds)];
    if (distinctIds.length === 0) return new Map();
    const rows = await selectProducts(manager, {
      productIds: distinctIds,
      distributorId: scope.distributorId,
    });
    const today = getToday(scope);
    return new Map(rows.map((row) => [row.id, mapProductRow(row, today)]));
  }

  /** Adds `product` to each of `rows`, and omits a row whose product is not in the catalog. */
  async attachProducts<Row extends { product_id: string }>(
    manager: EntityManager,
    scope: VendorScope,
    rows: readonly Row[],
  ): Promise<(Row & { product: Product })[]> {
    const productIds = rows.map((row) => row.product_id);
    const products = await this.loadProductsById(manager, scope, productIds);
    return rows.flatMap((row) => {
      const product = products.get(row.product_id);
      return product ? [{ ...row, product }] : [];
    });
  }

  /** Throws a 404 unless every product that `lines` names is in the vendor's catalog. */
  async assertProductsInCatalog(
    manager: EntityManager,
    scope: VendorScope,
    lines: readonly { product_id: string }[],
  ): Promise<void> {
    const productIds = new Set(lines.map((line) => line.product_id));
    const products = await this.loadProductsById(manager, scope, productIds);
    if (products.size < productIds.size) throw new NotFoundError();
  }
}
