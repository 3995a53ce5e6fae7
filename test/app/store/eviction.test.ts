import { expect, test } from "vitest";
import { assortmentApi } from "@/src/api/assortment";
import { dailyLogsApi } from "@/src/store/outbox/log-query";
import { pointsOfSaleApi } from "@/src/api/points-of-sale";
import { routeStopsApi } from "@/src/store/outbox/route-query";
import {
  chooseRetained,
  MAX_CACHE_BYTES,
  MAX_HISTORY_BYTES,
} from "@/src/store/persistence/eviction";

const TODAY = "2027-01-07";
const NEEDS = { today: TODAY, offlineKeys: new Set() };

function createCandidate(endpointName, fulfilledTimeStamp, byteCount, originalArgs?) {
  const cacheKey = `${endpointName}(${fulfilledTimeStamp})`;
  return { query: { cacheKey, endpointName, fulfilledTimeStamp, originalArgs }, byteCount };
}

test("many newer searches do not evict another screen's older query", () => {
  const orders = createCandidate("getOrders", 0, 900_000);
  const searches = Array.from({ length: 500 }, (_, index) =>
    createCandidate("searchProducts", index + 1, 20_000),
  );
  expect(chooseRetained([...searches, orders], NEEDS)).toContain(orders);
});

test("one newer large query does not evict other screens' small ones", () => {
  const lists = ["getOrders", "getMovements"].map((name) => createCandidate(name, 1, 20_000));
  const longReturn = createCandidate("getReturn", 2, MAX_HISTORY_BYTES);
  expect(chooseRetained([longReturn, ...lists], NEEDS)).toEqual(new Set(lists));
});

test("an endpoint's oldest query goes when the cache is full", () => {
  const [oldest, ...newer] = [1, 2, 3].map((time) =>
    createCandidate("getOrder", time, MAX_HISTORY_BYTES / 2),
  );
  expect(chooseRetained([oldest, ...newer], NEEDS)).toEqual(new Set(newer));
});

test("a delivery to check in is kept when newer orders fill the space for past visits", () => {
  const delivery = createCandidate("getOrder", 1, 200_000);
  const newerOrder = createCandidate("getOrder", 2, MAX_HISTORY_BYTES);
  const needs = { ...NEEDS, offlineKeys: new Set([delivery.query.cacheKey]) };
  expect([...chooseRetained([delivery, newerOrder], needs)]).toEqual([delivery, newerOrder]);
});

test("a large round takes none of the space for past visits", () => {
  const route = createCandidate("getRoute", 1, MAX_HISTORY_BYTES, TODAY);
  const movements = createCandidate("getMovements", 2, MAX_HISTORY_BYTES);
  expect([...chooseRetained([route, movements], NEEDS)]).toEqual([route, movements]);
});

test.each([
  [pointsOfSaleApi.endpoints.getPointsOfSale.name, undefined],
  [routeStopsApi.endpoints.getRoute.name, TODAY],
  [dailyLogsApi.endpoints.getDailyLog.name, { date: TODAY }],
  [assortmentApi.endpoints.getAssortment.name, { date: TODAY }],
])("%s of today's round is kept before any newer query", (endpointName, argument) => {
  const round = createCandidate(endpointName, 1, MAX_CACHE_BYTES, argument);
  const returnForm = createCandidate("getReturnForm", 2, MAX_HISTORY_BYTES);
  expect([...chooseRetained([returnForm, round], NEEDS)]).toEqual([round]);
});

test("routes are kept in the order today, tomorrow, yesterday", () => {
  const routes = [TODAY, "2027-01-08", "2027-01-06"].map((date, index) =>
    createCandidate("getRoute", index, 1000, date),
  );
  expect([...chooseRetained(routes, NEEDS)]).toEqual(routes);
});
