import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { StandingOrderEditor } from "@/src/components/standing-orders/StandingOrderEditor";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useStandingOrder } from "@/src/hooks/standing-orders/use-standing-order";

/** `id` is any edition of the publication. */
export default function StandingOrderScreen() {
  const { t } = useTranslation();
  const { id, pos_id } = useLocalSearchParams<{ id: string; pos_id: string }>();
  const query = useStandingOrder(pos_id, id);

  if (query.currentData) {
    return <StandingOrderEditor key={`${pos_id}/${id}`} order={query.currentData} query={query} />;
  }
  return (
    <ScreenFrame title={t("standingOrders.editorTitle")}>
      <QueryDetail query={query}>{() => null}</QueryDetail>
    </ScreenFrame>
  );
}
