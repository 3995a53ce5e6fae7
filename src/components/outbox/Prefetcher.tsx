import { addDays, type CalendarDate, type DailyLogKey } from "@dawnstand/contract";
import { Fragment } from "react";
import { assortmentApi } from "@/src/api/assortment";
import { newsApi } from "@/src/api/news";
import { ordersApi } from "@/src/api/orders";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useToday } from "@/src/hooks/use-clock";
import { dailyLogsApi } from "@/src/store/outbox/log-query";
import { routeStopsApi } from "@/src/store/outbox/route-query";
import { OrderPrefetcher } from "../orders/OrderPrefetcher";
import { ReturnFormPrefetcher } from "../returns/ReturnFormPrefetcher";

// A vendor unlocks the phone and regains a signal at every stop, so recent data is not refetched.
const MAX_AGE_SECONDS = 5 * 60;
const SUBSCRIPTION_OPTIONS = {
  refetchOnFocus: MAX_AGE_SECONDS,
  refetchOnReconnect: MAX_AGE_SECONDS,
  pollingInterval: MAX_AGE_SECONDS * 1000,
  skipPollingIfUnfocused: true,
};

/** Keeps what today's and tomorrow's rounds need in the cache, so that both can start offline. */
export function Prefetcher() {
  const today = useToday();
  const { pointOfSale, pointsOfSale } = useSelectedPointOfSale();
  const roundDates = [today, addDays(today, 1)];
  const logDates = [addDays(today, -1), ...roundDates];
  ordersApi.endpoints.getOrders.useInfiniteQuerySubscription({}, SUBSCRIPTION_OPTIONS);
  newsApi.endpoints.getNews.useInfiniteQuerySubscription(
    { topic: "delivery" },
    SUBSCRIPTION_OPTIONS,
  );

  // The key resubscribes, and so refetches, everything when the date changes.
  return (
    <Fragment key={today}>
      {roundDates.map((date) => (
        <Fragment key={date}>
          <RouteSubscription date={date} />
          {pointOfSale && <AssortmentSubscription pos_id={pointOfSale.id} date={date} />}
        </Fragment>
      ))}
      {pointsOfSale.flatMap(({ id }) =>
        logDates.map((date) => <LogSubscription key={`${id}/${date}`} pos_id={id} date={date} />),
      )}
      <OrderPrefetcher />
      <ReturnFormPrefetcher />
    </Fragment>
  );
}

function RouteSubscription({ date }: { date: CalendarDate }) {
  routeStopsApi.endpoints.getRoute.useQuerySubscription(date, SUBSCRIPTION_OPTIONS);
  return null;
}

function AssortmentSubscription({ pos_id, date }: DailyLogKey) {
  assortmentApi.endpoints.getAssortment.useQuerySubscription(
    { pos_id, date },
    SUBSCRIPTION_OPTIONS,
  );
  return null;
}

function LogSubscription({ pos_id, date }: DailyLogKey) {
  dailyLogsApi.endpoints.getDailyLog.useQuerySubscription({ pos_id, date }, SUBSCRIPTION_OPTIONS);
  return null;
}
