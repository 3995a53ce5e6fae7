import { addDays, getWeekdayIndex, type CalendarDate } from "@dawnstand/contract";
import { runRecipe } from "../back-office/run-recipe.ts";
import type { SqlClient } from "../postgres.ts";
import { listDates, type LoadContext } from "./load-context.ts";
import { getSeededId } from "./seeded-random.ts";
import type { KioskTrade } from "./trade.ts";

// Days after a form's period ends. Last week's form is therefore always still to be filled in.
const DAY_OFFSETS = { submitted: 7, checked: 10, credited: 15 };

interface SampleReturn {
  id: string;
  trade: KioskTrade;
  periodEnd: CalendarDate;
}

function listPeriodEnds({ firstDate, today }: LoadContext): CalendarDate[] {
  return listDates(addDays(firstDate, 6), addDays(today, -1)).filter(
    (date) => getWeekdayIndex(date) === 6,
  );
}

export async function loadReturnForms(context: LoadContext): Promise<void> {
  const rows = listPeriodEnds(context).map((periodEnd) => ({
    distributor: context.distributor.name,
    period_start: addDays(periodEnd, -6),
    period_end: periodEnd,
    deadline: `${addDays(periodEnd, DAY_OFFSETS.submitted + 1)} 12:00`,
  }));
  await runRecipe(context.client, "Publish return forms", rows);
}

function isDue({ trade, periodEnd }: SampleReturn, state: keyof typeof DAY_OFFSETS): boolean {
  return addDays(periodEnd, DAY_OFFSETS[state]) < trade.context.today;
}

async function submitReturn({ id, trade, periodEnd }: SampleReturn): Promise<void> {
  const { context, vendor } = trade;
  await context.client.query(
    `INSERT INTO returns (id, vendor_id, form_id, state, created_at, submitted_at, lines)
     SELECT $1, vendors.id, form.id, 'submitted', $4, $4, (
       SELECT coalesce(jsonb_agg(jsonb_build_object('product_id', product_id, 'qty', on_hand)), '[]')
       FROM get_stock_levels(vendors.id, NULL, product_ids) WHERE on_hand > 0)
     FROM return_forms AS form JOIN vendors USING (distributor_id)
     WHERE vendors.id = $2 AND period_end = $3
     ON CONFLICT DO NOTHING`,
    [id, vendor.id, periodEnd, context.getInstant(addDays(periodEnd, DAY_OFFSETS.submitted), 13)],
  );
}

/** Counts one copy fewer than was sent of each return's first line. */
async function checkReturns(client: SqlClient, returns: SampleReturn[]): Promise<void> {
  const lines = await runRecipe<{ return_id: string; title: string; sent: number }>(
    client,
    "List returns to count",
  );
  const countedLines = returns.flatMap(({ id }) => {
    const [first, ...others] = lines.filter((line) => line.return_id === id);
    if (!first) return [];
    const note = `One copy of ${first.title} came without its cover.`;
    return [{ ...first, counted: first.sent - 1, note }, ...others];
  });
  await runRecipe(client, "Check returns", countedLines);
}

/** The recipes stamp the time of this transaction. This replaces it with the day of each step. */
async function backdateReturn({ id, trade, periodEnd }: SampleReturn): Promise<void> {
  const { client, getInstant } = trade.context;
  for (const state of ["checked", "credited"] as const) {
    await client.query("UPDATE return_events SET at = $3 WHERE return_id = $1 AND state = $2", [
      id,
      state,
      getInstant(addDays(periodEnd, DAY_OFFSETS[state]), 11),
    ]);
  }
  await client.query("UPDATE account_movements SET date = $2 WHERE return_id = $1", [
    id,
    addDays(periodEnd, DAY_OFFSETS.credited),
  ]);
  await client.query(
    "UPDATE returns SET is_check_unread = false WHERE id = $1 AND state = 'credited'",
    [id],
  );
}

/** `trades` has one kiosk of each vendor. */
export async function loadReturns(client: SqlClient, trades: KioskTrade[]): Promise<void> {
  const { rows: credited } = await client.query<{ id: string }>(
    "SELECT id FROM returns WHERE state = 'credited'",
  );
  const returns = trades
    .flatMap((trade) =>
      listPeriodEnds(trade.context).map((periodEnd) => ({
        id: getSeededId(trade.vendor.id, "return", periodEnd),
        trade,
        periodEnd,
      })),
    )
    .filter((sample) => isDue(sample, "submitted") && !credited.some(({ id }) => id === sample.id));
  for (const sample of returns) await submitReturn(sample);

  // Crediting covers every checked return, so those that stay checked are counted afterwards.
  const toCredit = returns.filter((sample) => isDue(sample, "credited"));
  const toCheck = returns.filter((sample) => isDue(sample, "checked"));
  if (toCredit.length > 0) {
    await checkReturns(client, toCredit);
    await runRecipe(client, "Credit returns");
  }
  await checkReturns(client, toCheck);
  for (const sample of toCheck) await backdateReturn(sample);
}
