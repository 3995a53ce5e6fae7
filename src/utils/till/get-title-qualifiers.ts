import { getPublicationKey, normalizeSearchText, type Product } from "@dawnstand/contract";

/**
 * Maps the id of each product whose title another publication in `products` shares to a text that
 * tells them apart: its description, or its barcode if they share that too.
 */
export function getTitleQualifiers(products: readonly Product[]): Map<string, string> {
  const productsByTitle = new Map<string, Product[]>();
  for (const product of products) {
    const title = normalizeSearchText(product.title);
    productsByTitle.set(title, [...(productsByTitle.get(title) ?? []), product]);
  }

  const qualifiers = new Map<string, string>();
  for (const group of productsByTitle.values()) {
    for (const product of group) {
      const others = group.filter(
        (other) => getPublicationKey(other) !== getPublicationKey(product),
      );
      if (others.length === 0) continue;
      const { id, description, barcode } = product;
      const isDistinct =
        description !== "" && others.every((other) => other.description !== description);
      qualifiers.set(id, isDistinct ? description : barcode);
    }
  }
  return qualifiers;
}
