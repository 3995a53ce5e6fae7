import { randomUUID } from "node:crypto";
import type { SqlClient } from "../postgres.ts";
import { queryFirstRow, type BackOfficeContext } from "./context.ts";
import { runRecipe } from "./run-recipe.ts";

/** Packs every line of the order, the first one `shortCount` copies short. */
export async function listPackedLines(client: SqlClient, orderId: string, shortCount: number) {
  const { rows } = await client.query<{ id: string; qty: number }>(
    "SELECT id, qty FROM order_lines WHERE order_id = $1 ORDER BY seq",
    [orderId],
  );
  return rows.map(({ id, qty }, index) => ({
    line_id: id,
    packed: index === 0 ? Math.max(qty - shortCount, 0) : qty,
  }));
}

async function deliverAndBill(client: SqlClient): Promise<void> {
  await runRecipe(client, "Deliver");
  await runRecipe(client, "Bill");
}

/** Runs the recipe that moves an order on. On delivery, its first line comes `short` copies short. */
export async function advanceOrder(
  { client, vendorId, today }: BackOfficeContext,
  options: { order?: string; short: string },
): Promise<string> {
  const { id, number, state } = await queryFirstRow<{ id: string; number: number; state: string }>(
    client,
    `SELECT id, number, state FROM orders
     WHERE vendor_id = $1 AND number = coalesce($2, number) AND coalesce(delivery_date, $3) <= $3
       AND state IN ('submitted', 'accepted', 'dispatched')
     ORDER BY number DESC LIMIT 1 FOR UPDATE`,
    [vendorId, options.order, today],
    "No submitted, accepted or dispatched order matches",
  );
  if (state === "submitted") {
    await runRecipe(client, "Pick");
    return `Order ${number} is accepted, with every other submitted order`;
  }
  if (state === "accepted") {
    await runRecipe(client, "Dispatch", await listPackedLines(client, id, 0));
    return `Order ${number} is dispatched`;
  }
  await runRecipe(client, "Dispatch", await listPackedLines(client, id, Number(options.short)));
  await deliverAndBill(client);
  return `Order ${number} is delivered, with every other dispatched order`;
}

export async function allocateCopies(
  { client, vendorId, vendorEmail, today }: BackOfficeContext,
  { title, copies }: { title: string; copies: string },
): Promise<string> {
  const stand = await queryFirstRow<{ stand: string }>(
    client,
    "SELECT code AS stand FROM points_of_sale WHERE vendor_id = $1 AND closed_at IS NULL ORDER BY name",
    [vendorId],
    "The vendor has no point of sale",
  );
  const edition = await queryFirstRow<{ publication: string; edition_date: string }>(
    client,
    `SELECT products.id AS publication, edition_date FROM products JOIN vendors USING (distributor_id)
     WHERE vendors.id = $1 AND lower(title) = lower($2) AND edition_date <= $3
     ORDER BY edition_date DESC LIMIT 1`,
    [vendorId, title, today],
    `No released edition has the title "${title}"`,
  );
  await runRecipe(client, "Allocate copies", [
    { date: today, extra_run: randomUUID(), vendor: vendorEmail, ...stand, ...edition, copies },
  ]);
  await deliverAndBill(client);
  return `Delivered ${copies} copies of ${title}, with every other dispatched order`;
}
