import type { SqlClient } from "../postgres.ts";
import type { BackOfficeContext } from "./context.ts";

/** The share of the cover price that the sample distributor charges and refunds. */
const WHOLESALE_RATE = "0.75";

/** Debits each delivered order and credits each credited return that has no movement yet. */
export async function postMissingMovements(client: SqlClient, vendorId: string): Promise<void> {
  await client.query(
    `WITH due AS (
       SELECT delivered_at AS at, id AS order_id, NULL::uuid AS return_id, 'Order ' || number AS concept,
              (SELECT sum(coalesce(delivered_qty, qty) * price) FROM order_lines
               JOIN products ON products.id = product_id WHERE order_id = orders.id) AS debit,
              0 AS credit
       FROM orders WHERE vendor_id = $1 AND state = 'delivered'
         AND NOT EXISTS (SELECT FROM account_movements WHERE order_id = orders.id)
       UNION ALL
       SELECT at, NULL, returns.id, 'Returns, week ' || extract(week FROM period_end), 0,
              (SELECT sum(qty * price) FROM jsonb_to_recordset(lines) AS (product_id uuid, qty int)
               JOIN products ON products.id = product_id)
       FROM returns
       JOIN return_forms ON return_forms.id = form_id
       JOIN return_events ON return_id = returns.id AND return_events.state = 'credited'
       WHERE vendor_id = $1
         AND NOT EXISTS (SELECT FROM account_movements WHERE return_id = returns.id)
     )
     INSERT INTO account_movements (vendor_id, date, concept, debit, credit, order_id, return_id)
     SELECT $1, (at AT TIME ZONE time_zone)::date, concept,
            coalesce(debit, 0) * $2, coalesce(credit, 0) * $2, order_id, return_id
     FROM due, vendors JOIN distributors ON distributors.id = distributor_id
     WHERE vendors.id = $1 ORDER BY at, concept`,
    [vendorId, WHOLESALE_RATE],
  );
}

export async function postMovement(
  { client, vendorId, today }: BackOfficeContext,
  movement: { concept: string; debit: string; credit: string },
): Promise<string> {
  await client.query(
    "INSERT INTO account_movements (vendor_id, date, concept, debit, credit) VALUES ($1, $2, $3, $4, $5)",
    [vendorId, today, movement.concept, movement.debit, movement.credit],
  );
  return `Posted "${movement.concept}": debit ${movement.debit}, credit ${movement.credit}`;
}
