import {
  createPageSchema,
  type ProductQuery,
  productQuerySchema,
  productSchema,
} from "@dawnstand/contract";
import { Controller, Get, Query } from "@nestjs/common";
import { RespondsWithJsonText, Scope, type VendorScope } from "../http/index.ts";
import { ProductsService } from "./products.service.ts";

@Controller("products")
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Get()
  @RespondsWithJsonText(createPageSchema(productSchema))
  searchProducts(
    @Scope() scope: VendorScope,
    @Query({ schema: productQuerySchema }) query: ProductQuery,
  ): Promise<string> {
    return this.products.getProductPageJson(scope, query);
  }
}
