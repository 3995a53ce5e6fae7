import type { OrderSummary, Product } from "@dawnstand/contract";
import type { TFunction } from "i18next";

export function describeEdition(t: TFunction, { title, edition }: Product): string {
  return t("products.editionName", { title, edition });
}

export function describeOrderType(t: TFunction, order: OrderSummary): string {
  return order.origin === "allocation"
    ? t("orders.allocation")
    : t(`orders.typeTitles.${order.type}`);
}

/** Lists `firstTitles`, followed by how many of `totalCount` they leave out. */
export function describeTitles(t: TFunction, firstTitles: string[], totalCount: number): string {
  const titles = firstTitles.join(", ");
  const count = totalCount - firstTitles.length;
  return count > 0 ? t("orders.moreTitles", { titles, count }) : titles;
}
