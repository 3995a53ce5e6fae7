import { getWeekdayIndex } from "@dawnstand/contract";
import { runRecipe } from "../back-office/run-recipe.ts";
import { listDates } from "./load-context.ts";
import type { KioskTrade } from "./trade.ts";

/** The vendor pays the debt in fifties each Monday. */
export async function loadPayments({ context, vendor }: KioskTrade): Promise<void> {
  const { client, firstDate, today } = context;
  const mondays = listDates(firstDate, today).filter((date) => getWeekdayIndex(date) === 0);
  const concept = "Bank transfer";
  for (const date of mondays) {
    const { rows } = await client.query<{ credit: string }>(
      `SELECT floor(sum(debit - credit) / 50) * 50 AS credit
       FROM account_movements WHERE vendor_id = $1 AND date < $2
       HAVING sum(debit - credit) >= 50
         AND NOT EXISTS (SELECT FROM account_movements WHERE (vendor_id, date, concept) = ($1, $2, $3))`,
      [vendor.id, date, concept],
    );
    if (!rows[0]) continue;
    await runRecipe(client, "Post movements", [
      { vendor: vendor.email, reference: `bank-${date}`, date, concept, ...rows[0] },
    ]);
  }
}
