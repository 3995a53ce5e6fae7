import { getWeekdayIndex } from "@dawnstand/contract";
import { postMissingMovements } from "../back-office/account.ts";
import type { SampleVendor } from "./accounts.ts";
import { listDates, type LoadContext } from "./load-context.ts";
import { getSeededId } from "./seeded-random.ts";

/** Bills deliveries, credits returns, and has the vendor pay the debt in fifties each Monday. */
export async function loadMovements(context: LoadContext, vendor: SampleVendor): Promise<void> {
  const { client } = context;
  await postMissingMovements(client, vendor.id);
  const mondays = listDates(context.firstDate, context.today).filter(
    (date) => getWeekdayIndex(date) === 0,
  );
  for (const date of mondays) {
    await client.query(
      `INSERT INTO account_movements (id, vendor_id, date, concept, credit)
       SELECT $1, $2, $3, 'Bank transfer', floor(sum(debit - credit) / 50) * 50
       FROM account_movements WHERE vendor_id = $2 AND date < $3
       HAVING sum(debit - credit) >= 50
       ON CONFLICT DO NOTHING`,
      [getSeededId(vendor.id, "transfer", date), vendor.id, date],
    );
  }
}
