import type { Product } from "./schemas.ts";

/** Returns the value that the editions of one publication share. Two publications can share a title. */
export function getPublicationKey(product: Pick<Product, "publication_id" | "title">): string {
  return product.publication_id ?? product.title;
}
