import type { Product } from "@dawnstand/contract";
import type { TFunction } from "i18next";

/** `product` is undefined when the form is not loaded, or no longer lists it. */
export function describeReturnRow(
  t: TFunction,
  product: Product | undefined,
  standName: string | undefined,
): string {
  const productNames = product
    ? [product.title, t("common.edition", { edition: product.edition })]
    : [t("returns.detail.unlistedEdition")];
  return [...productNames, standName].filter(Boolean).join(" · ");
}
