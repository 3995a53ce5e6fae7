import { getToday } from "@dawnstand/contract";
import { insertRows, withConnection } from "../postgres.ts";
import { generateCatalog } from "./catalog.ts";
import { generateFleet } from "./fleet.ts";
import { DETAILED_VENDORS, DISTRIBUTOR_ID } from "./sizes.ts";
import { generateTradeHistory } from "./trade-history.ts";

/** Fills a migrated, empty database with a seeded large distributor, dated around today. */
export async function generateLargeData(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    await client.query("SET TIME ZONE 'UTC'; SET jit = off; SELECT setseed(0.5)");
    await insertRows(client, "distributors", [
      { id: DISTRIBUTOR_ID, name: "National Press", time_zone: "UTC", currency: "EUR" },
    ]);
    await generateCatalog(client, getToday({ now: new Date(), timeZone: "UTC" }));
    await generateFleet(client);
    for (const vendor of DETAILED_VENDORS) await generateTradeHistory(client, vendor);
    await client.query("VACUUM ANALYZE");
  });
}
