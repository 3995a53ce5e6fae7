import { parseBarcode, type ProductQuery } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { RuleError, type VendorScope } from "../http/index.ts";
import { searchByBarcode } from "./barcode-search.ts";
import { loadProductsById } from "./product-rows.ts";
import { searchByText } from "./text-search.ts";

@Injectable()
export class ProductsService {
  constructor(private readonly manager: EntityManager) {}

  /**
   * Returns a page of products as JSON text. Uses the first of `ids`, `barcode` and `q` that is
   * set. With none, lists the whole catalog.
   */
  async getProductPageJson(scope: VendorScope, query: ProductQuery): Promise<string> {
    if (query.ids) {
      const productsById = await loadProductsById(this.manager, scope, query.ids);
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
}
