import { useTranslation } from "react-i18next";
import { useRoundPointOfSale } from "./use-round-point-of-sale";

/** Names the point of sale whose daily log the route's toggles change. */
export function useRouteSubtitle(): string {
  const { t } = useTranslation();
  const { posId, pointOfSale, query } = useRoundPointOfSale();
  if (pointOfSale) return t("route.countsToward", { name: pointOfSale.name });
  return query.isLoading || posId ? t("common.loading") : t("route.noPointOfSale");
}
