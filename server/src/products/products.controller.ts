import {
  createPageSchema,
  type Page,
  type Product,
  type ProductQuery,
  productQuerySchema,
  productSchema,
} from "@dawnstand/contract";
import { Controller, Get, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { ProductsService } from "./products.service.ts";

@Controller("products")
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Get()
  @RespondsWith(createPageSchema(productSchema))
  searchProducts(
    @Scope() scope: VendorScope,
    @Query({ schema: productQuerySchema }) query: ProductQuery,
  ): Promise<Page<Product>> {
    return this.products.searchProducts(scope, query);
  }
}
