import { QueryFallback } from "@/src/components/requests/QueryFallback";
import { QueryOfflinePill } from "@/src/components/requests/QueryOfflinePill";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useDailyLog } from "@/src/hooks/record-day/use-daily-log";
import { useTodayRefresh } from "@/src/hooks/today/use-today-refresh";
import { useToday } from "@/src/hooks/use-clock";
import { FirstStepsCard } from "./FirstStepsCard";
import { LatestNews } from "./LatestNews";
import { SalesTodayCard } from "./SalesTodayCard";
import { StandLinks } from "./StandLinks";
import { SubscriberTiles } from "./SubscriberTiles";
import { TaskList } from "./TaskList";

export function TodayContent() {
  const { pointOfSale, query } = useSelectedPointOfSale();
  const refreshToday = useTodayRefresh();

  if (!query.currentData) {
    return (
      <ScrollBody>
        <QueryFallback query={{ ...query, refetch: refreshToday }} shape="detail" />
      </ScrollBody>
    );
  }
  return (
    <>
      <TodayOfflinePill />
      <ScrollBody onRefresh={refreshToday}>
        {pointOfSale && <SalesTodayCard posId={pointOfSale.id} />}
        <FirstStepsCard posId={pointOfSale?.id} />
        <SubscriberTiles />
        <TaskList />
        <LatestNews />
        {pointOfSale && <StandLinks />}
      </ScrollBody>
    </>
  );
}

/** Reports on today's log, or on the points of sale while no log is cached. */
function TodayOfflinePill() {
  const { pointOfSale, query: pointsOfSaleQuery } = useSelectedPointOfSale();
  const { query: logQuery } = useDailyLog(pointOfSale?.id, useToday());
  const query = logQuery.currentData ? logQuery : pointsOfSaleQuery;
  return <QueryOfflinePill query={{ ...query, error: logQuery.error ?? query.error }} />;
}
