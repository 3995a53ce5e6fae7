import type { TFunction } from "i18next";

export function describeCopiesLeft(t: TFunction, copiesLeft: number): string {
  if (copiesLeft < 0) return t("stock.mismatch", { count: -copiesLeft });
  return copiesLeft === 0 ? t("stock.noneLeft") : t("stock.left", { count: copiesLeft });
}
