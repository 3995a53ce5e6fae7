import { withTransaction } from "../postgres.ts";
import {
  loadAccounts,
  MAIN_DISTRIBUTOR,
  SAMPLE_VENDORS,
  SECOND_DISTRIBUTOR,
  type SampleVendor,
} from "./accounts.ts";
import { listEditions, loadEditions, type Edition } from "./editions.ts";
import { createLoadContext, type LoadContext } from "./load-context.ts";
import { loadMovements } from "./movements.ts";
import { loadNews } from "./news.ts";
import { loadOrderComplaint, loadOrders } from "./orders.ts";
import { listReturnForms, loadReturn, type SampleReturnForm } from "./returns.ts";
import { loadSubscriberComplaints } from "./subscriber-complaints.ts";
import { listSubscribers, loadRoutes } from "./subscribers.ts";
import { loadDailyLogs } from "./trade.ts";

interface SampleDataOptions {
  databaseUrl: string;
  /** The address of the dev gateway, which draws the covers. */
  coverOrigin: string;
  now: Date;
}

async function loadVendorHistory(
  context: LoadContext,
  vendor: SampleVendor,
  editions: Edition[],
  forms: SampleReturnForm[],
): Promise<void> {
  const stocked = editions.filter(
    ({ publication, date }) => publication.demand > 0 && date <= context.today,
  );
  const trades = vendor.kiosks.map((kiosk, index) => ({
    vendor,
    kiosk,
    editions: stocked,
    subscribers: index === 0 ? listSubscribers(vendor, kiosk) : [],
  }));
  const [mainTrade] = trades;
  if (!mainTrade) return;

  await loadRoutes(context, mainTrade.kiosk, mainTrade.subscribers, editions);
  await loadOrders(context, trades);
  for (const trade of trades) await loadDailyLogs(context, trade);
  await loadOrderComplaint(context, mainTrade);
  await loadSubscriberComplaints(context, mainTrade);
  for (const form of forms) await loadReturn(context, vendor, form);
  await loadMovements(context, vendor);
}

/** Adds the sample rows that are missing up to `now`, and keeps what was entered in the app. */
export async function loadSampleData({
  databaseUrl,
  coverOrigin,
  now,
}: SampleDataOptions): Promise<void> {
  await withTransaction(databaseUrl, async (client) => {
    await loadAccounts(client);
    for (const distributor of [MAIN_DISTRIBUTOR, SECOND_DISTRIBUTOR]) {
      const context = createLoadContext(client, distributor, now);
      const editions = listEditions(context);
      const forms = listReturnForms(context, editions);
      await loadEditions(context, editions, coverOrigin);
      await loadNews(context);
      await context.insertNewRows("return_forms", forms);
      for (const vendor of SAMPLE_VENDORS.filter((sample) => sample.distributor === distributor)) {
        await loadVendorHistory(context, vendor, editions, forms);
      }
    }
    await client.query("ANALYZE");
  });
}
