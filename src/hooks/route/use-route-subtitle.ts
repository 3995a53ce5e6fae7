import { useTranslation } from "react-i18next";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";

/** Names the point of sale whose daily log the route's toggles change. */
export function useRouteSubtitle(): string {
  const { t } = useTranslation();
  const { pointOfSale, query } = useSelectedPointOfSale();
  if (pointOfSale) return t("route.countsToward", { name: pointOfSale.name });
  return query.isLoading ? t("common.loading") : t("route.noPointOfSale");
}
