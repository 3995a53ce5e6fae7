import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetPointsOfSaleQuery } from "@/src/api/points-of-sale";
import { PointOfSaleForm } from "@/src/components/points-of-sale/PointOfSaleForm";
import { QueryFallback } from "@/src/components/requests/QueryFallback";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";

export default function EditPointOfSaleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetPointsOfSaleQuery();
  const pointOfSale = query.data?.find((item) => item.id === id);
  const title = t("pointsOfSale.editTitle");

  if (pointOfSale) {
    return <PointOfSaleForm key={id} title={title} pointOfSale={pointOfSale} query={query} />;
  }
  if (query.isSuccess && !query.isFetching) return <Redirect href="/points-of-sale" />;
  return (
    <ScreenFrame title={title}>
      <ScrollBody>
        <QueryFallback query={query} shape="detail" />
      </ScrollBody>
    </ScreenFrame>
  );
}
