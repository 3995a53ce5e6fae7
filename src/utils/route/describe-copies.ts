import { countCopiesById, type Product } from "@dawnstand/contract";
import type { TFunction } from "i18next";

export function describeCopyCount(t: TFunction, title: string, count: number): string {
  return count === 1 ? title : t("route.stop.productCopies", { count, title });
}

export function describeEdition(t: TFunction, product: Pick<Product, "title" | "edition">): string {
  return `${product.title} ${t("common.edition", { edition: product.edition })}`;
}

/** Lists copies by title, with the edition number where `products` has that title twice. */
export function describeCopies(
  t: TFunction,
  productIds: readonly string[],
  products: readonly Product[],
): string {
  const labels = [...countCopiesById(productIds)].flatMap(([productId, count]) => {
    const product = products.find(({ id }) => id === productId);
    if (!product) return [];
    const isAmbiguous = products.some(
      (other) => other !== product && other.title === product.title,
    );
    return describeCopyCount(t, isAmbiguous ? describeEdition(t, product) : product.title, count);
  });
  return labels.join(", ");
}
