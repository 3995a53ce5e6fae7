import { postMissingMovements } from "./account.ts";
import { queryFirstRow, type BackOfficeContext } from "./context.ts";

/** Moves an order to its next state. On delivery, its first line comes `short` copies short. */
export async function advanceOrder(
  { client, vendorId }: BackOfficeContext,
  options: { order?: string; short: string },
): Promise<string> {
  const order = await queryFirstRow<{ id: string; number: number; state: string }>(
    client,
    `UPDATE orders SET state = CASE state
       WHEN 'submitted' THEN 'accepted' WHEN 'accepted' THEN 'dispatched' ELSE 'delivered' END
     WHERE id = (SELECT id FROM orders
                 WHERE vendor_id = $1 AND number = coalesce($2, number)
                   AND state IN ('submitted', 'accepted', 'dispatched')
                 ORDER BY number DESC LIMIT 1 FOR UPDATE)
     RETURNING id, number, state`,
    [vendorId, options.order],
    "No submitted, accepted or dispatched order matches",
  );
  if (order.state === "delivered") {
    await client.query(
      `UPDATE order_lines SET delivered_qty = greatest(qty - $2, 0)
       WHERE id = (SELECT id FROM order_lines WHERE order_id = $1 ORDER BY seq LIMIT 1)`,
      [order.id, options.short],
    );
    await postMissingMovements(client, vendorId);
  }
  return `Order ${order.number} is ${order.state}`;
}

export async function allocateCopies(
  { client, vendorId, distributorId, today }: BackOfficeContext,
  options: { title: string; copies: string },
): Promise<string> {
  const order = await queryFirstRow<{ id: string; number: number }>(
    client,
    `INSERT INTO orders (vendor_id, pos_id, origin, state)
     SELECT vendor_id, id, 'allocation', 'delivered' FROM points_of_sale
     WHERE vendor_id = $1 ORDER BY name LIMIT 1
     RETURNING id, number`,
    [vendorId],
    "The vendor has no point of sale",
  );
  await queryFirstRow(
    client,
    `INSERT INTO order_lines (order_id, product_id, qty)
     SELECT $1, id, $2 FROM products
     WHERE distributor_id = $3 AND lower(title) = lower($4) AND edition_date <= $5
     ORDER BY edition_date DESC LIMIT 1
     RETURNING id`,
    [order.id, options.copies, distributorId, options.title, today],
    `No released edition has the title "${options.title}"`,
  );
  await postMissingMovements(client, vendorId);
  return `Order ${order.number} delivered ${options.copies} copies of ${options.title}`;
}
