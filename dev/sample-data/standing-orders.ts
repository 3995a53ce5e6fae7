import { addDays, getWeekday, type Weekday, WEEKDAYS } from "@dawnstand/contract";
import { runRecipe } from "../back-office/run-recipe.ts";
import { getSeededId } from "./seeded-random.ts";
import { countAllocatedCopies, type KioskTrade } from "./trade.ts";

interface SampleRequest {
  title: string;
  /** Dates are days from today. */
  startOffset: number;
  pauseOffsets?: [from: number, to: number];
  /** Copies above the usual allocation, on `weekday` or else on all. */
  extraCopies?: number;
  weekday?: Weekday;
  answer?: "confirmed" | "declined";
  note?: string;
}

const SAMPLE_REQUESTS: SampleRequest[] = [
  { title: "Harbour Gazette", startOffset: -14, answer: "confirmed" },
  { title: "Puzzle Week", startOffset: -2, pauseOffsets: [21, 34], answer: "confirmed" },
  { title: "Sports Daily", startOffset: 1, extraCopies: 4, weekday: "mon" },
  {
    title: "Garden Life",
    startOffset: -1,
    extraCopies: 10,
    answer: "declined",
    note: "The publisher has capped the print run. Please ask again next month.",
  },
];

function createRequestRow(trade: KioskTrade, request: SampleRequest) {
  const { context, vendor, kiosk } = trade;
  const { title, startOffset, pauseOffsets, extraCopies = 0 } = request;
  const editions = trade.editions.filter(({ publication }) => publication.title === title);
  const latestEdition = editions.at(-1);
  if (!latestEdition) throw new Error(`No released edition has the title "${title}"`);

  return {
    id: getSeededId(kiosk.id, "standing order", title),
    vendor_id: vendor.id,
    pos_id: kiosk.id,
    product_id: latestEdition.id,
    from_date: addDays(context.today, startOffset),
    quantities: WEEKDAYS.map((weekday) => {
      const edition =
        editions.findLast(({ date }) => getWeekday(date) === weekday) ?? latestEdition;
      const isChanged = (request.weekday ?? weekday) === weekday;
      return countAllocatedCopies(trade, edition) + (isChanged ? extraCopies : 0);
    }),
    pause_from: pauseOffsets ? addDays(context.today, pauseOffsets[0]) : null,
    pause_to: pauseOffsets ? addDays(context.today, pauseOffsets[1]) : null,
    requested_at: context.getPastInstant(addDays(context.today, startOffset - 1), 6),
  };
}

/** Adds a request in each state, once. */
export async function loadStandingOrders(trade: KioskTrade): Promise<void> {
  const { client, insertNewRows } = trade.context;
  for (const request of SAMPLE_REQUESTS) {
    const [row] = await insertNewRows("standing_orders", [createRequestRow(trade, request)]);
    if (!row) continue;
    const listed = await runRecipe<{ request_id: string }>(client, "List standing orders");
    const decisions = listed
      .filter(({ request_id }) => request_id === row.id)
      .map((listedRow) => ({ ...listedRow, answer: request.answer, note: request.note }));
    await runRecipe(client, "Confirm or decline standing orders", decisions);
  }
}
