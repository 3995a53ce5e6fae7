import { router } from "expo-router";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { EmptyView, type EmptyViewProps } from "@/src/components/ui/EmptyView";

export function getNoPointOfSaleProps(t: TFunction): EmptyViewProps {
  return {
    icon: "storefront-outline",
    title: t("pointsOfSale.empty.title"),
    message: t("pointsOfSale.empty.message"),
    action: { label: t("pointsOfSale.add"), onPress: () => router.navigate("/points-of-sale/new") },
  };
}

export function NoPointOfSale() {
  const { t } = useTranslation();
  return <EmptyView {...getNoPointOfSaleProps(t)} />;
}
