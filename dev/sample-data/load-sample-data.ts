import { withTransaction } from "../postgres.ts";
import { loadAccounts, MAIN_DISTRIBUTOR, SAMPLE_VENDORS, SECOND_DISTRIBUTOR } from "./accounts.ts";
import { listEditions, loadEditions } from "./editions.ts";
import { createLoadContext, type LoadContext } from "./load-context.ts";
import { loadPayments } from "./movements.ts";
import { loadNews } from "./news.ts";
import { loadOrderComplaint, loadOrders } from "./orders.ts";
import { loadReservations } from "./reservations.ts";
import { loadReturnForms, loadReturns } from "./returns.ts";
import { loadRoutes } from "./routes.ts";
import { loadAdjustments, loadDeliveryCounts } from "./stock-changes.ts";
import { loadSubscriberComplaints } from "./subscriber-complaints.ts";
import { listSubscribers } from "./subscribers.ts";
import { isMainKiosk, loadDailyLogs, type KioskTrade } from "./trade.ts";

interface SampleDataOptions {
  databaseUrl: string;
  /** The address of the dev gateway, which draws the covers. */
  coverOrigin: string;
  now: Date;
}

/** Loads what one distributor publishes, and returns the kiosks that it supplies. */
async function loadDistributor(context: LoadContext, coverOrigin: string): Promise<KioskTrade[]> {
  const editions = listEditions(context);
  const stocked = editions.filter(
    ({ publication, date }) => publication.demand > 0 && date <= context.today,
  );
  const vendors = SAMPLE_VENDORS.filter((vendor) => vendor.distributor === context.distributor);
  const trades = vendors.flatMap((vendor) =>
    vendor.kiosks.map((kiosk, index) => ({
      context,
      vendor,
      kiosk,
      editions: stocked,
      subscribers: index === 0 ? listSubscribers(vendor, kiosk) : [],
    })),
  );
  await loadEditions(context, editions, coverOrigin);
  await loadNews(context);
  await loadReturnForms(context);
  for (const trade of trades.filter(isMainKiosk)) await loadRoutes(trade, editions);
  return trades;
}

/**
 * Adds the sample rows that are missing up to `now`, and keeps what was entered in the app.
 * The back office's part is done by the recipes of docs/back-office.md.
 */
export async function loadSampleData({
  databaseUrl,
  coverOrigin,
  now,
}: SampleDataOptions): Promise<void> {
  await withTransaction(databaseUrl, async (client) => {
    await loadAccounts(client);
    const trades: KioskTrade[] = [];
    for (const distributor of [MAIN_DISTRIBUTOR, SECOND_DISTRIBUTOR]) {
      const context = createLoadContext(client, distributor, now);
      trades.push(...(await loadDistributor(context, coverOrigin)));
    }
    const mainTrades = trades.filter(isMainKiosk);

    await loadOrders(client, trades);
    for (const trade of trades) await loadDailyLogs(trade);
    for (const trade of trades) await loadDeliveryCounts(trade);
    await loadReturns(client, mainTrades);
    for (const trade of mainTrades) {
      await loadAdjustments(trade);
      await loadOrderComplaint(trade);
      await loadSubscriberComplaints(trade);
      await loadReservations(trade);
      await loadPayments(trade);
    }
    await client.query("ANALYZE");
  });
}
