import { addDays, type CalendarDate } from "@dawnstand/contract";
import { runRecipe } from "../back-office/run-recipe.ts";
import { loadDeliveryMarks, type SampleStop } from "./delivery-marks.ts";
import type { Edition } from "./editions.ts";
import { listDates } from "./load-context.ts";
import { isSubscribed, listServedSubscribers } from "./subscribers.ts";
import type { KioskTrade } from "./trade.ts";

function listRouteRows({ context, subscribers }: KioskTrade, { publication, date }: Edition) {
  return subscribers
    .map(({ row, titles }, index) => ({
      date,
      vendor: row.vendor,
      seq: index + 1,
      subscriber: row.subscriber,
      publication: publication.title,
      edition_date: date,
      copies: titles.includes(publication.title) ? 1 : 0,
    }))
    .filter((row, index) => row.copies > 0 && isSubscribed(index, date, context.today));
}

async function markServedStops(trade: KioskTrade, dates: CalendarDate[]): Promise<void> {
  const { context, vendor, kiosk, subscribers } = trade;
  const { rows: stops } = await context.client.query<SampleStop>(
    "SELECT * FROM route_stops WHERE vendor_id = $1 AND date = ANY ($2)",
    [vendor.id, dates],
  );
  const isServed = ({ date, seq }: SampleStop) =>
    listServedSubscribers(subscribers, date, context.today).some(
      (served) => served === subscribers[seq - 1],
    );
  const markedStops = stops.map((stop) => ({ ...stop, delivered: isServed(stop) }));
  await loadDeliveryMarks(context, kiosk, markedStops);
}

/** A day that has a log was either loaded before or entered in the app, and is left as it is. */
export async function loadRoutes(trade: KioskTrade, editions: Edition[]): Promise<void> {
  const { client, firstDate, today } = trade.context;
  const { rows: logs } = await client.query<{ date: CalendarDate }>(
    "SELECT DISTINCT date FROM daily_logs WHERE vendor_id = $1",
    [trade.vendor.id],
  );
  const dates = listDates(firstDate, addDays(today, 1)).filter(
    (date) => !logs.some((log) => log.date === date),
  );
  const subscriberRows = trade.subscribers.map(({ row }) => row);
  const routeRows = editions
    .filter((edition) => dates.includes(edition.date))
    .flatMap((edition) => listRouteRows(trade, edition));
  await runRecipe(client, "Add or update subscribers", subscriberRows);
  await runRecipe(client, "Publish routes", routeRows);
  await markServedStops(trade, dates);
}
