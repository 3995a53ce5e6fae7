import type { CalendarDate } from "@dawnstand/contract";
import { queryFirstRow } from "../back-office/context.ts";
import { runRecipe } from "../back-office/run-recipe.ts";
import { listDates } from "./load-context.ts";
import type { OrderTimeline } from "./order-timelines.ts";
import { loadStandingOrders } from "./standing-orders.ts";
import { countAllocatedCopies, isMainKiosk, type KioskTrade } from "./trade.ts";

/** Allocates, on its date, each edition that the kiosk has not been allocated yet. */
export async function loadAllocations(trade: KioskTrade): Promise<OrderTimeline[]> {
  const { context, vendor, kiosk } = trade;
  const { client } = context;
  if (isMainKiosk(trade)) await loadStandingOrders(trade);
  const { code, allocatedIds } = await queryFirstRow<{ code: string; allocatedIds: string[] }>(
    client,
    `SELECT code, ARRAY(
       SELECT product_id FROM orders JOIN order_lines ON order_id = orders.id
       WHERE pos_id = $1 AND origin = 'allocation'
       UNION SELECT product_id FROM standing_order_copies WHERE pos_id = $1) AS "allocatedIds"
     FROM points_of_sale WHERE id = $1`,
    [kiosk.id],
    `No point of sale has the id ${kiosk.id}`,
  );
  const rows = trade.editions
    .filter((edition) => !allocatedIds.includes(edition.id))
    .map((edition) => ({
      date: edition.date,
      vendor: vendor.email,
      stand: code,
      publication: edition.publication.title,
      edition_date: edition.date,
      copies: countAllocatedCopies(trade, edition),
    }));
  await runRecipe(client, "Allocate copies", rows);
  const days = listDates(context.firstDate, context.today).map((date) => ({
    distributor: context.distributor.name,
    date,
  }));
  await runRecipe(client, "Allocate standing orders", days);

  const { rows: allocations } = await client.query<{ id: string; date: CalendarDate }>(
    `SELECT id, delivery_date AS date FROM orders
     WHERE pos_id = $1 AND state = 'dispatched' AND delivery_date <= $2`,
    [kiosk.id, context.today],
  );
  return allocations.map(({ id, date }) => ({
    id,
    events: [
      { state: "dispatched", at: context.getPastInstant(date, 3.25) },
      { state: "delivered", at: context.getPastInstant(date, 4.2) },
    ],
  }));
}
