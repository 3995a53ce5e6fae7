import {
  addDays,
  checkReturnEditable,
  orderSummarySchema,
  type CalendarDate,
  type OrderSummary,
} from "@dawnstand/contract";
import { assortmentApi } from "@/src/api/assortment";
import { messagesApi } from "@/src/api/messages";
import { newsApi } from "@/src/api/news";
import { ordersApi } from "@/src/api/orders";
import { pointsOfSaleApi } from "@/src/api/points-of-sale";
import { returnFormsApi } from "@/src/api/return-forms";
import { returnsApi } from "@/src/api/returns";
import { salesApi } from "@/src/api/sales";
import { stockApi } from "@/src/api/stock";
import { selectUnreadSubjects } from "../alerts/unread-alerts";
import { selectSentCheckIns } from "../check-in/counted-orders";
import { dailyLogsApi } from "../outbox/log-query";
import { reservationsApi } from "../outbox/reservation-query";
import { routeStopsApi } from "../outbox/route-query";
import type { RootState } from "../types";
import { referToQuery, type QueryReference } from "./query-requests";

// What the phone keeps cached without a screen asking for it, so that today and tomorrow morning
// can be worked offline at every open point of sale.

const LATEST_ORDER_COUNT = 6;
const MAX_ORDER_COUNT = 12;
const MAX_FORM_COUNT = 3;
const MAX_RETURN_COUNT = 3;

const { getAssortment } = assortmentApi.endpoints;
const { getOrder, getOrders } = ordersApi.endpoints;
const { getPointsOfSale } = pointsOfSaleApi.endpoints;
const { getReturnForm, getReturnForms } = returnFormsApi.endpoints;

function listPosIds(state: RootState): string[] {
  return (
    getPointsOfSale
      .select()(state)
      .data?.filter(({ closed_at }) => !closed_at)
      .map(({ id }) => id) ?? []
  );
}

function listLogKeys(state: RootState, today: CalendarDate, dayOffsets: number[]) {
  return dayOffsets.flatMap((offset) =>
    listPosIds(state).map((pos_id) => ({ pos_id, date: addDays(today, offset) })),
  );
}

export function listLightQueries(state: RootState, today: CalendarDate): QueryReference[] {
  return [
    referToQuery(getPointsOfSale, undefined),
    referToQuery(routeStopsApi.endpoints.getRoute, today),
    referToQuery(routeStopsApi.endpoints.getRoute, addDays(today, 1)),
    ...listLogKeys(state, today, [0, -1, 1]).map((key) =>
      referToQuery(dailyLogsApi.endpoints.getDailyLog, key),
    ),
    referToQuery(reservationsApi.endpoints.getReservations, undefined),
    referToQuery(newsApi.endpoints.getNews, { topic: "delivery" }),
    referToQuery(getOrders, {}),
    ...listDeliveryQueries(state),
    ...listCountedOrderQueries(state),
    referToQuery(getReturnForms, undefined),
  ];
}

/** These are large, and slow for the server to compute. */
export function listHeavyQueries(state: RootState, today: CalendarDate): QueryReference[] {
  const posIds = listPosIds(state);
  const forms = getReturnForms.select()(state).data?.pages[0]?.items ?? [];
  return [
    // Each includes tomorrow's list.
    ...listLogKeys(state, today, [0]).map((key) => referToQuery(getAssortment, key)),
    ...(posIds.length > 1 ? [...posIds, undefined] : posIds).map((posId) =>
      referToQuery(stockApi.endpoints.getStock, { posId }),
    ),
    ...forms
      .filter((form) => form.unsold_count > 0 && checkReturnEditable(form.return_state) === null)
      .slice(0, MAX_FORM_COUNT)
      .map((form) => referToQuery(getReturnForm, form.id)),
    ...listUnreadReturnQueries(state),
  ];
}

/** Today links to a return whose check or answer is unread. */
function listUnreadReturnQueries(state: RootState): QueryReference[] {
  return selectUnreadSubjects(state)
    .filter(({ kind }) => kind === "checked_return" || kind === "return")
    .slice(0, MAX_RETURN_COUNT)
    .flatMap(({ subject_id: id }) => [
      referToQuery(returnsApi.endpoints.getReturn, id),
      referToQuery(messagesApi.endpoints.getMessages, { thread_type: "return", thread_id: id }),
    ]);
}

/** The orders to check in. One that was placed weeks ago is not on the list's first page. */
function listDeliveryQueries(state: RootState): QueryReference[] {
  const deliveries = salesApi.endpoints.getTasks.select()(state).data?.deliveries ?? [];
  return deliveries.slice(-MAX_ORDER_COUNT).map(({ order_id }) => referToQuery(getOrder, order_id));
}

/** A counted order that the list does not show at its point of sale may have been moved or deleted. */
function listCountedOrderQueries(state: RootState): QueryReference[] {
  const summaries = getOrders.select({})(state).data?.pages[0]?.items ?? [];
  return selectSentCheckIns(state)
    .filter(
      ({ orderId, checkIn }) =>
        summaries.find(({ id }) => id === orderId)?.pos_id !== checkIn.posId,
    )
    .map(({ orderId }) => referToQuery(getOrder, orderId));
}

/** Today links to the orders that have a shortage. */
function isNeededOffline(order: OrderSummary, index: number): boolean {
  return index < LATEST_ORDER_COUNT || order.state === "dispatched" || order.short_count > 0;
}

function listOfflineOrders(state: RootState): OrderSummary[] {
  const summaries = getOrders.select({})(state).data?.pages[0]?.items ?? [];
  return summaries.filter(isNeededOffline).slice(0, MAX_ORDER_COUNT);
}

const serializeSummary = (order: OrderSummary) => JSON.stringify(orderSummarySchema.parse(order));

/** A poll does not say which order changed, so this compares each with its row in the list. */
export function listChangedOrderQueries(state: RootState): QueryReference[] {
  return listOfflineOrders(state)
    .filter((summary) => {
      const order = getOrder.select(summary.id)(state).data;
      return !order || serializeSummary(order) !== serializeSummary(summary);
    })
    .map(({ id }) => referToQuery(getOrder, id));
}

/** Yesterday's assortment holds today's list until that is fetched. */
function listPreviousAssortmentQueries(state: RootState, today: CalendarDate): QueryReference[] {
  return listLogKeys(state, today, [-1])
    .filter(({ pos_id }) => !getAssortment.select({ pos_id, date: today })(state).data)
    .map((key) => referToQuery(getAssortment, key));
}

export function listOfflineQueries(state: RootState, today: CalendarDate): QueryReference[] {
  return [
    ...listLightQueries(state, today),
    ...listHeavyQueries(state, today),
    ...listPreviousAssortmentQueries(state, today),
    ...listOfflineOrders(state).map(({ id }) => referToQuery(getOrder, id)),
  ];
}
