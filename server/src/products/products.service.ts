import { type Page, parseBarcode, type Product, type ProductQuery } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { RuleError, type VendorScope } from "../http/index.ts";
import { searchByBarcode } from "./barcode-search.ts";
import { loadProductsById } from "./product-rows.ts";
import { searchByText } from "./text-search.ts";

@Injectable()
export class ProductsService {
  constructor(private readonly manager: EntityManager) {}

  /** Uses the first of `ids`, `barcode` and `q` that is set. With none, lists the whole catalog. */
  async searchProducts(scope: VendorScope, query: ProductQuery): Promise<Page<Product>> {
    if (query.ids) {
      const productsById = await loadProductsById(this.manager, scope, query.ids);
      return { items: [...productsById.values()], next: null };
    }

    if (query.barcode) {
      const barcode = parseBarcode(query.barcode);
      if (!barcode) throw new RuleError("invalid_input", { barcode: "invalid_barcode" });
      const page = await searchByBarcode(this.manager, scope, barcode, query);
      return page ?? { items: [], next: null };
    }

    // Text such as "1939-1945" also parses as a barcode, so an unknown one is searched as text.
    const barcode = parseBarcode(query.q ?? "");
    const page = barcode && (await searchByBarcode(this.manager, scope, barcode, query));
    return page ?? searchByText(this.manager, scope, query);
  }
}
