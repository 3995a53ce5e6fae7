import { WaitingWritesNotice } from "@/src/components/outbox/WaitingWritesNotice";
import { QueryFallback } from "@/src/components/requests/QueryFallback";
import { QueryOfflinePill } from "@/src/components/requests/QueryOfflinePill";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useDailyLog } from "@/src/hooks/record-day/use-daily-log";
import { useTodayRefresh } from "@/src/hooks/today/use-today-refresh";
import { useToday } from "@/src/hooks/use-clock";
import { useDebouncedValue } from "@/src/hooks/use-debounced-value";
import { selectIsOnline } from "@/src/store/connectivity";
import { useAppSelector } from "@/src/store/hooks";
import { selectNextEntry } from "@/src/store/outbox/slice";
import { FirstStepsCard } from "./FirstStepsCard";
import { LatestNews } from "./LatestNews";
import { SalesTodayCard } from "./SalesTodayCard";
import { StandLinks } from "./StandLinks";
import { SubscriberTiles } from "./SubscriberTiles";
import { TaskList } from "./TaskList";

/** A write that is answered sooner shows no notice. */
const WAITING_NOTICE_DELAY_MS = 2000;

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
        <DelayedWritesNotice />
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

/** While offline, the offline pill counts the waiting writes instead. */
function DelayedWritesNotice() {
  const isWaiting = useAppSelector(
    (state) => selectIsOnline(state) && selectNextEntry(state) !== undefined,
  );
  const isDelayed = useDebouncedValue(isWaiting, WAITING_NOTICE_DELAY_MS);
  return isWaiting && isDelayed ? <WaitingWritesNotice testID="today-waiting" /> : null;
}

/** Reports on today's log, or on the points of sale while no log is cached. */
function TodayOfflinePill() {
  const { pointOfSale, query: pointsOfSaleQuery } = useSelectedPointOfSale();
  const { query: logQuery } = useDailyLog(pointOfSale?.id, useToday());
  const query = logQuery.currentData ? logQuery : pointsOfSaleQuery;
  return <QueryOfflinePill query={{ ...query, error: logQuery.error ?? query.error }} />;
}
