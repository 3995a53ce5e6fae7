import { addDays, getWeekdayIndex } from "@dawnstand/contract";
import type { SampleVendor } from "./accounts.ts";
import type { Edition } from "./editions.ts";
import { listDates, type LoadContext } from "./load-context.ts";
import { getSeededId } from "./seeded-random.ts";

// Days after a form's period ends. Last week's form is therefore always still to be filled in.
const SUBMISSION_DAY_OFFSET = 7;
const BACK_OFFICE_STEPS = [
  { previousState: "submitted", state: "checked", dayOffset: 10 },
  { previousState: "checked", state: "credited", dayOffset: 15 },
];

export type SampleReturnForm = ReturnType<typeof listReturnForms>[number];

/** Returns one form a week, for the editions that went off sale in that week. */
export function listReturnForms(context: LoadContext, editions: Edition[]) {
  const sundays = listDates(addDays(context.firstDate, 6), addDays(context.today, -1)).filter(
    (date) => getWeekdayIndex(date) === 6,
  );
  return sundays.map((periodEnd) => {
    const periodStart = addDays(periodEnd, -6);
    return {
      id: getSeededId(context.distributor.id, "form", periodEnd),
      distributor_id: context.distributor.id,
      period_start: periodStart,
      period_end: periodEnd,
      product_ids: editions
        .filter(({ lastSaleDate }) => lastSaleDate >= periodStart && lastSaleDate <= periodEnd)
        .map((edition) => edition.id),
      deadline: context.getInstant(addDays(periodEnd, SUBMISSION_DAY_OFFSET + 1), 12),
    };
  });
}

export async function loadReturn(
  context: LoadContext,
  vendor: SampleVendor,
  form: SampleReturnForm,
): Promise<void> {
  const { client, today } = context;
  const submissionDate = addDays(form.period_end, SUBMISSION_DAY_OFFSET);
  if (submissionDate >= today) return;

  const id = getSeededId(vendor.id, "return", form.id);
  const { rows: lines } = await client.query(
    "SELECT product_id, on_hand AS qty FROM get_stock_levels($1, NULL, $2) WHERE on_hand > 0",
    [vendor.id, form.product_ids],
  );
  await context.insertNewRows("returns", [
    {
      id,
      lines,
      form_id: form.id,
      vendor_id: vendor.id,
      state: "submitted",
      created_at: context.getInstant(submissionDate, 13),
      submitted_at: context.getInstant(submissionDate, 13),
    },
  ]);

  for (const { previousState, state, dayOffset } of BACK_OFFICE_STEPS) {
    const date = addDays(form.period_end, dayOffset);
    if (date >= today) return;
    await client.query("UPDATE returns SET state = $2 WHERE id = $1 AND state = $3", [
      id,
      state,
      previousState,
    ]);
    await client.query("UPDATE return_events SET at = $3 WHERE return_id = $1 AND state = $2", [
      id,
      state,
      context.getInstant(date, 11),
    ]);
  }
}
