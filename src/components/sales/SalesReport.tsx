import type { SalesDayCount } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetSellThroughQuery } from "@/src/api/sales";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { useSalesSeries } from "@/src/hooks/sales/use-sales-series";
import { sumSalesTotals } from "@/src/utils/sales/sales-series";
import { SchemeComparison } from "./SchemeComparison";
import { SellThroughRanking } from "./SellThroughRanking";
import { TakingsChart } from "./TakingsChart";

type Props = { posId: string | undefined; dayCount: SalesDayCount };

export function SalesReport({ posId, dayCount }: Props) {
  const { t } = useTranslation();
  const { series, query } = useSalesSeries(posId, dayCount);
  const sellThroughQuery = useGetSellThroughQuery({ days: dayCount, pos_id: posId });
  const totals = sumSalesTotals(series);
  const refetch = () => Promise.all([query.refetch(), sellThroughQuery.refetch()]);

  function renderReport() {
    if (totals.counter_sold + totals.subscription_delivered === 0) {
      return (
        <EmptyView
          icon="bar-chart-outline"
          title={t("sales.empty.title")}
          message={t("sales.empty.message")}
          action={{
            label: t("dailyLogs.recordDay.title"),
            onPress: () => router.navigate("/record-day"),
          }}
        />
      );
    }
    return (
      <>
        <TakingsChart key={dayCount} series={series} />
        <SchemeComparison totals={totals} />
        <SellThroughRanking query={sellThroughQuery} posId={posId} />
      </>
    );
  }

  return <QueryDetail query={{ ...query, refetch }}>{renderReport}</QueryDetail>;
}
